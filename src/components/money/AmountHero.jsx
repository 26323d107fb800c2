import { StyleSheet } from 'react-native';
import { Hero } from '../content/Hero';
import { Text } from '../content/Text';
import { Column } from '../layout/Flex';

/** The amount that a screen is about, as formatted text between a `label` and an optional `caption`. */
export function AmountHero({ label, amount, caption, children }) {
  return (
    <Hero style={styles.hero}>
      <Column gap={4}>
        <Text color="onHero" isCentered>
          {label}
        </Text>
        <Text
          variant="display"
          color="onHero"
          isCentered
          maxFontSizeMultiplier={1.2}
        >
          {amount}
        </Text>
        {caption ? (
          <Text variant="secondary" color="onHero" isCentered>
            {caption}
          </Text>
        ) : null}
      </Column>
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({ hero: { paddingVertical: 22 } });
