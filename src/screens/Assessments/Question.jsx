import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Row, Text } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';

function AnswerOption({ text, isSelected, onPress }) {
  const { colors } = useTheme();
  const selectedStyle = {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  };
  return (
    <Card
      role="radio"
      aria-label={text}
      aria-checked={isSelected}
      padding={16}
      requiresNetwork
      onPress={onPress}
      style={[styles.option, isSelected && selectedStyle]}
    >
      <Row gap={12}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'outline'}
        />
        <Text variant="label" color={isSelected ? 'primary' : 'text'}>
          {text}
        </Text>
      </Row>
    </Card>
  );
}

/** `answer` is the index of the chosen option, or null. */
export function Question({ question, answer, onAnswer }) {
  return (
    <Column gap={20}>
      <Text variant="header" role="heading" aria-live="polite">
        {question.prompt}
      </Text>
      <Column role="radiogroup" gap={10}>
        {question.options.map((text, index) => (
          <AnswerOption
            key={text}
            text={text}
            isSelected={index === answer}
            onPress={() => onAnswer(index)}
          />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ option: { borderWidth: 1.5 } });
