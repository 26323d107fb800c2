import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import {
  Avatar,
  Column,
  describeMember,
  Icon,
  Row,
  Text,
} from '../../components';
import { useTheme } from '../../providers/ThemeProvider';

/** A member's photo and name, for use inside a Touchable on a Hero. */
export function HeroIdentity({ member, subtitle = describeMember(member) }) {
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
        <Text color="onHero">{subtitle}</Text>
      </Column>
      <Icon name="chevron-right" color="onHero" />
    </Row>
  );
}

const styles = StyleSheet.create({
  avatarRing: { borderWidth: 2, borderRadius: RADIUS.pill },
});
