import { StyleSheet, View } from 'react-native';

export function Column({
  gap = 0,
  rowGap,
  flex,
  align,
  justify,
  style,
  ...props
}) {
  return (
    <View
      style={[
        { gap, rowGap, flex, alignItems: align, justifyContent: justify },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ gap = 8, align = 'center', canWrap, style, ...props }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, canWrap && styles.wrapping, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
