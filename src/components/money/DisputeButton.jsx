import {
  DISPUTE_TEXT_LENGTH,
  disputeSchema,
} from '@dandali/common/purchases.js';
import { useTranslation } from 'react-i18next';
import { useOpenDispute } from '../../api/purchases';
import { Notice } from '../content/Notice';
import { Button } from '../controls/Button';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { useApiForm } from '../forms/useApiForm';
import { useSheet } from '../overlays/Sheet';
import { showToast } from '../overlays/toast';

/** Opens the dispute of `purchase`. The button shows only to the buyer of a paid, undisputed purchase; other props go to it. */
export function DisputeButton({ purchase, invalidatedKeys, ...props }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const form = useApiForm({
    schema: disputeSchema,
    defaultValues: { reason: '' },
    onSubmit: useOpenDispute(purchase.id, invalidatedKeys).mutateAsync,
    async onSuccess() {
      await sheet.close();
      showToast(t('dispute.opened'));
    },
  });
  const canDispute =
    purchase.isBuyer && purchase.status === 'paid' && !purchase.dispute;
  return (
    <>
      {canDispute ? (
        <Button
          variant="text"
          icon="scale-balance"
          label={t('dispute.open')}
          requiresNetwork
          onPress={sheet.open}
          {...props}
        />
      ) : null}
      <FormSheet
        sheet={sheet}
        form={form}
        title={t('dispute.open')}
        subtitle={purchase.title}
        submitLabel={t('dispute.send')}
      >
        <Notice
          icon="shield-check-outline"
          message={t('dispute.explanation', {
            name: purchase.counterparty.name,
          })}
        />
        <TextField
          name="reason"
          label={t('dispute.reasonLabel')}
          placeholder={t('dispute.reasonPlaceholder')}
          length={DISPUTE_TEXT_LENGTH}
          multiline
        />
      </FormSheet>
    </>
  );
}
