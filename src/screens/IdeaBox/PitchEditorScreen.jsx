import {
  getDeadlineRange,
  PITCH_SUMMARY_LENGTH,
  pitchSchema,
} from '@dandali/common/pitches.js';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreatePitch, usePitch, useUpdatePitch } from '../../api/pitches';
import { usePricing } from '../../api/pricing';
import {
  CoverField,
  DateField,
  EditorLoader,
  FormScreen,
  FormSection,
  Notice,
  showToast,
  TextField,
  useApiForm,
  useCloseWithToast,
} from '../../components';
import { DraftNotice } from '../../components/forms/DraftNotice';
import { useDraft } from '../../components/forms/useDraft';
import { CurrencyField } from '../../components/money/CurrencyField';
import { MoneyField } from '../../components/money/MoneyField';
import { formatIsoDate } from '../../utils/dates';
import { formatClosingTime } from '../../utils/deadlines';
import { formatMoney } from '../../utils/money';
import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { FounderGate } from './FounderGate';

const DEFAULT_DURATION_DAYS = 30;

function TermFields() {
  const { t } = useTranslation();
  const deadline = useWatch({ name: 'deadline' });
  const { earliestDeadline, latestDeadline } = getDeadlineRange(new Date());
  return (
    <>
      <CurrencyField />
      <MoneyField
        name="goalMinor"
        label={t('pitches.editor.goal')}
        hint={t('pitches.editor.goalHint')}
      />
      <DateField
        name="deadline"
        label={t('pitches.editor.deadline')}
        hint={t('pitches.editor.deadlineHint', {
          closingTime: formatClosingTime(deadline),
        })}
        minimumDate={earliestDeadline}
        maximumDate={latestDeadline}
      />
    </>
  );
}

function FrozenTermsNotice({ pitch }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="lock-outline"
      message={t('pitches.editor.frozenTerms', {
        goal: formatMoney(pitch.goalMinor, pitch.currency),
        closingTime: formatClosingTime(pitch.deadline),
      })}
    />
  );
}

function PitchForm({ pitch, mutation, onSaved, ...screenProps }) {
  const { t } = useTranslation();
  const apiForm = useApiForm({
    schema: pitchSchema,
    defaultValues: pitch,
    onSubmit: mutation.mutateAsync,
    onSuccess: onSaved,
  });
  const form = useDraft(apiForm, pitch.id ? null : 'pitch');
  return (
    <FormScreen form={form} {...screenProps}>
      <DraftNotice form={form} />
      <FormSection icon="lightbulb-on-outline" title={t('pitches.editor.idea')}>
        <CoverField name="coverUrl" />
        <TextField
          name="title"
          label={t('pitches.editor.title')}
          placeholder={t('pitches.editor.titlePlaceholder')}
          nextField="summary"
        />
        <TextField
          name="summary"
          label={t('pitches.editor.summary')}
          placeholder={t('pitches.editor.summaryPlaceholder')}
          length={PITCH_SUMMARY_LENGTH}
          multiline
        />
      </FormSection>
      <FormSection
        icon="flag-checkered"
        title={t('pitches.editor.funding')}
        description={t('pitches.editor.fundingDescription')}
      >
        {pitch.status === 'draft' ? (
          <TermFields />
        ) : (
          <FrozenTermsNotice pitch={pitch} />
        )}
      </FormSection>
    </FormScreen>
  );
}

function NewPitchEditor() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { priceCurrency } = usePricing();
  const createPitch = useCreatePitch();
  const emptyDraft = {
    status: 'draft',
    coverUrl: null,
    title: '',
    summary: '',
    currency: priceCurrency,
    goalMinor: null,
    deadline: formatIsoDate(dayjs().add(DEFAULT_DURATION_DAYS, 'day')),
  };

  function handleSaved(pitch) {
    navigation.replace(PITCH_ROUTES.detail, { pitchId: pitch.id });
    showToast(t('pitches.editor.draftSaved'));
  }

  return (
    <PitchForm
      pitch={emptyDraft}
      mutation={createPitch}
      title={t('pitches.newPitch')}
      submitLabel={t('pitches.editor.saveDraft')}
      onSaved={handleSaved}
    />
  );
}

function ExistingPitchEditor({ pitchId }) {
  const { t } = useTranslation();
  const query = usePitch(pitchId);
  const updatePitch = useUpdatePitch(pitchId);
  const handleSaved = useCloseWithToast(t('common.changesSaved'));
  const title = t('pitches.editPitch');
  return (
    <EditorLoader
      query={query}
      title={title}
      renderEditor={pitch => (
        <PitchForm
          pitch={pitch}
          mutation={updatePitch}
          title={title}
          submitLabel={t('common.save')}
          onSaved={handleSaved}
        />
      )}
    />
  );
}

export function PitchEditorScreen({ route }) {
  const pitchId = route.params?.pitchId;
  return (
    <FounderGate>
      {pitchId ? <ExistingPitchEditor pitchId={pitchId} /> : <NewPitchEditor />}
    </FounderGate>
  );
}
