import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { Avatar, Column, describeMember, Row, Text } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';

/** A member's photo, name and headline, for use inside a Hero. */
export function HeroIdentity({ member, trailing }) {
  const { colors } = useTheme();
  return (
    <Row gap={14}>
      <View style={[styles.avatarRing, { borderColor: colors.onHero }]}>
        <Avatar name={member.name} url={member.avatarUrl} size={56} />
      </View>
      <Column flex={1} gap={2}>
        <Text variant="header" color="onHero">
          {member.name}
        </Text>
        <Text color="onHero">{describeMember(member)}</Text>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  avatarRing: { borderWidth: 2, borderRadius: RADIUS.pill },
});
