import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Row } from '../layout/Flex';
import { Hero } from './Hero';
import { Icon } from './Icon';
import { Text } from './Text';

/** The opening sentence of a screen that has no data of its own. */
export function IntroductionHero({ icon, message }) {
  const { colors } = useTheme();
  return (
    <Hero>
      <Row gap={14}>
        <View style={[styles.icon, { backgroundColor: colors.heroHighlight }]}>
          <Icon name={icon} size={28} color="onHero" />
        </View>
        <Text variant="label" color="onHero">
          {message}
        </Text>
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  icon: { padding: 12, borderRadius: RADIUS.pill },
});
