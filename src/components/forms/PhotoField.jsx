import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Flex';
import { PhotoPicker } from './PhotoPicker';

/** A PhotoPicker with a thumbnail beside its label. `renderPreview` receives the current URL or null. */
export function PhotoField({ hint, renderPreview, ...pickerProps }) {
  const { colors } = useTheme();
  const badgeColors = {
    backgroundColor: colors.primary,
    borderColor: colors.surface,
  };

  function renderButton(url, label) {
    return (
      <Row gap={16}>
        <View>
          {renderPreview(url)}
          <View style={[styles.badge, badgeColors]}>
            <Icon name="camera" size={14} color="onPrimary" />
          </View>
        </View>
        <Column flex={1} gap={2}>
          <Text variant="bodyStrong" color="primary">
            {label}
          </Text>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </Column>
      </Row>
    );
  }

  return <PhotoPicker renderButton={renderButton} {...pickerProps} />;
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 5,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
