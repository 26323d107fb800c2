import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import {
  Card,
  Column,
  ListGroup,
  Row,
  Text,
  Touchable,
} from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { formatNumber } from '../../utils/format';

function QuestionTile({ number, isAnswered, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tileColors = isAnswered
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <Touchable
      aria-label={
        isAnswered
          ? t('assessments.review.answeredLabel', { number })
          : t('assessments.review.unansweredLabel', { number })
      }
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.tile, tileColors]}>
        <Text variant="bodyStrong" color={isAnswered ? 'onPrimary' : 'text'}>
          {formatNumber(number)}
        </Text>
      </View>
    </Touchable>
  );
}

/** Shows every answer before submitting. `onSelect` receives the index of the question to open. */
export function AnswerReview({ questions, answers, onSelect }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Column gap={2}>
          <Text variant="header" role="heading">
            {t('assessments.review.title')}
          </Text>
          <Text variant="secondary">
            {t('assessments.review.summary', {
              answeredCount: answers.filter(answer => answer !== null).length,
              total: answers.length,
            })}
          </Text>
        </Column>
        <Row gap={0} canWrap style={styles.grid}>
          {answers.map((answer, index) => (
            <QuestionTile
              key={index}
              number={index + 1}
              isAnswered={answer !== null}
              onPress={() => onSelect(index)}
            />
          ))}
        </Row>
      </Card>
      <ListGroup>
        {questions.map(({ prompt, options }, index) => (
          <Touchable
            key={prompt}
            onPress={() => onSelect(index)}
            style={styles.answer}
          >
            <Text variant="secondary" numberOfLines={2}>
              {t('assessments.review.numberedPrompt', {
                number: index + 1,
                prompt,
              })}
            </Text>
            <Text
              variant="label"
              color={answers[index] === null ? 'warning' : 'text'}
            >
              {options[answers[index]] ?? t('assessments.review.unanswered')}
            </Text>
          </Touchable>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -4 },
  cell: { width: '20%', padding: 4 },
  tile: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  answer: { gap: 2, paddingVertical: 12, paddingHorizontal: 14 },
});
