import {
  REPORT_DETAILS_LENGTH,
  REPORT_REASONS,
  reportSchema,
} from '@dandali/common/reports.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCreateReport } from '../../api/safety';
import { TOUCH_TARGET } from '../../assets/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Form, FormError, SubmitButton } from '../forms/Form';
import { TextField } from '../forms/TextField';
import { useApiForm } from '../forms/useApiForm';
import { Column } from '../layout/Flex';
import { Sheet } from '../overlays/Sheet';
import { showToast } from '../overlays/toast';
import { OfflineBanner } from '../states/OfflineBanner';

function ReasonOption({ reason, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'outline'}
      />
      <Column flex={1}>
        <Text variant="label">{t(`safety.reasons.${reason}.title`)}</Text>
        <Text variant="secondary">{t(`safety.reasons.${reason}.hint`)}</Text>
      </Column>
    </Touchable>
  );
}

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
      <Column role="radiogroup" aria-label={t('safety.report.title')}>
        {REPORT_REASONS.map(reason => (
          <ReasonOption
            key={reason}
            reason={reason}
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
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: TOUCH_TARGET,
    paddingVertical: 7,
  },
  details: { flex: 1, minHeight: 72 },
});
