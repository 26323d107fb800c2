import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveAnswers, useSubmitAttempt } from '../../api/assessments';
import {
  ActionBar,
  Button,
  Column,
  Header,
  Notice,
  ProgressBar,
  Row,
  Screen,
  ScrollContent,
  showErrorToast,
  Text,
  useConfirm,
} from '../../components';
import { AnswerReview } from './AnswerReview';
import { Countdown } from './Countdown';
import { Question } from './Question';
import { getTrackName } from './tracks';

function useLeaveConfirmation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('assessments.leave.title'),
      message: t('assessments.leave.message'),
      confirmLabel: t('assessments.leave.confirm'),
      cancelLabel: t('assessments.leave.cancel'),
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}

function SubmitAnswersButton({ attemptId, answers }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const submitAttempt = useSubmitAttempt(attemptId);

  async function handleSubmit() {
    const isConfirmed = await requestConfirmation({
      title: t('assessments.submit.title'),
      message: t('assessments.submit.message', {
        count: answers.filter(answer => answer === null).length,
      }),
      confirmLabel: t('assessments.submit.confirm'),
    });
    if (isConfirmed) {
      submitAttempt.mutate(answers, { onError: showErrorToast });
    }
  }

  return (
    <Button
      flex={1}
      label={t('assessments.submit.action')}
      requiresNetwork
      isLoading={submitAttempt.isPending}
      onPress={handleSubmit}
    />
  );
}

function SaveFailureNotice({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      icon="cloud-alert-outline"
      message={t('assessments.test.saveFailed')}
      action={
        <Button
          variant="text"
          isCompact
          label={t('common.retry')}
          requiresNetwork
          onPress={onRetry}
        />
      }
    />
  );
}

function QuestionProgress({ questionIndex, questionCount, onReview }) {
  const { t } = useTranslation();
  const label = t('assessments.test.position', {
    number: questionIndex + 1,
    total: questionCount,
  });
  return (
    <Column>
      <ProgressBar
        label={label}
        progress={(questionIndex + 1) / questionCount}
      />
      <Row justify="space-between">
        <Text variant="secondaryStrong" color="textSecondary">
          {label}
        </Text>
        <Button
          variant="text"
          isCompact
          icon="view-grid-outline"
          label={t('assessments.test.overview')}
          onPress={onReview}
        />
      </Row>
    </Column>
  );
}

/** The timed test: one page for each question, then a review page. */
export function RunningAttempt({ attempt, deadlineMs, onTimeout }) {
  const { t } = useTranslation();
  const saveAnswers = useSaveAnswers(attempt.id);
  const reviewIndex = attempt.questions.length;
  const [answers, setAnswers] = useState(attempt.answers);
  const [pageIndex, setPageIndex] = useState(
    answers.includes(null) ? answers.indexOf(null) : reviewIndex,
  );
  const isReviewing = pageIndex === reviewIndex;
  useLeaveConfirmation();

  function handleAnswer(optionIndex) {
    const nextAnswers = answers.map((answer, index) =>
      index === pageIndex ? optionIndex : answer,
    );
    setAnswers(nextAnswers);
    saveAnswers.mutate(nextAnswers);
  }

  const header = (
    <Header
      title={getTrackName(attempt.track)}
      actions={<Countdown deadlineMs={deadlineMs} onTimeout={onTimeout} />}
    />
  );
  const footer = (
    <ActionBar>
      {saveAnswers.isError ? (
        <SaveFailureNotice onRetry={() => saveAnswers.mutate(answers)} />
      ) : null}
      <Row>
        <Button
          variant="tonal"
          label={t('assessments.test.previous')}
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
        {isReviewing ? (
          <SubmitAnswersButton attemptId={attempt.id} answers={answers} />
        ) : (
          <Button
            flex={1}
            label={
              pageIndex === reviewIndex - 1
                ? t('assessments.test.review')
                : t('assessments.test.next')
            }
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        )}
      </Row>
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent key={pageIndex}>
        {isReviewing ? (
          <AnswerReview
            questions={attempt.questions}
            answers={answers}
            onSelect={setPageIndex}
          />
        ) : (
          <>
            <QuestionProgress
              questionIndex={pageIndex}
              questionCount={attempt.questions.length}
              onReview={() => setPageIndex(reviewIndex)}
            />
            <Question
              question={attempt.questions[pageIndex]}
              answer={answers[pageIndex]}
              onAnswer={handleAnswer}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
