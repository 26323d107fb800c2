import {
  REPORT_DETAILS_LENGTH,
  REPORT_REASONS,
  reportSchema,
} from '@dandali/common/reports.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCreateReport } from '../../api/safety';
import { RadioRow } from '../controls/RadioRow';
import { Form, FormError, SubmitButton } from '../forms/Form';
import { TextField } from '../forms/TextField';
import { useApiForm } from '../forms/useApiForm';
import { Column } from '../layout/Flex';
import { Sheet } from '../overlays/Sheet';
import { showToast } from '../overlays/toast';
import { OfflineBanner } from '../states/OfflineBanner';

const REASON_ICONS = {
  scam: 'cash-remove',
  spam: 'bullhorn-outline',
  harassment: 'account-alert-outline',
  inappropriate: 'eye-off-outline',
  impersonation: 'account-question-outline',
  other: 'dots-horizontal',
};

export function ReportSheet({ sheet, targetType, targetId }) {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const form = useApiForm({
    schema: reportSchema,
    defaultValues: { reason: null, details: '' },
    onSubmit: values =>
      createReport.mutateAsync({ targetType, targetId, ...values }),
    async onSuccess() {
      showToast(t('safety.report.done'));
      await sheet.close();
      form.methods.reset();
    },
  });
  const { field: reasonField } = useController({
    name: 'reason',
    control: form.methods.control,
  });

  const footer = (
    <Form form={form}>
      <OfflineBanner isInline />
      <FormError message={form.errorMessage} />
      <SubmitButton
        label={t('safety.report.submit')}
        isDisabled={!reasonField.value}
      />
    </Form>
  );
  return (
    <Sheet
      sheet={sheet}
      title={t('safety.report.title')}
      subtitle={t('safety.report.privacy')}
      footer={footer}
    >
      <Column
        style={styles.reasons}
        role="radiogroup"
        aria-label={t('safety.report.title')}
      >
        {REPORT_REASONS.map(reason => (
          <RadioRow
            key={reason}
            icon={REASON_ICONS[reason]}
            tone={reason === reasonField.value ? 'primary' : 'neutral'}
            title={t(`safety.reasons.${reason}.title`)}
            subtitle={t(`safety.reasons.${reason}.hint`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </Column>
      <Form form={form}>
        <TextField
          name="details"
          label={t('safety.report.details')}
          length={REPORT_DETAILS_LENGTH}
          isOptional
          multiline
          style={styles.details}
        />
      </Form>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { marginHorizontal: -14 },
  details: { flex: 1, minHeight: 72 },
});
