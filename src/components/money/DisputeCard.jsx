import {
  DISPUTE_TEXT_LENGTH,
  disputeResponseSchema,
} from '@dandali/common/purchases.js';
import { useTranslation } from 'react-i18next';
import { useRespondToDispute } from '../../api/purchases';
import { Card } from '../content/Card';
import { IconCircle } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { useApiForm } from '../forms/useApiForm';
import { Column, Row } from '../layout/Flex';
import { useSheet } from '../overlays/Sheet';
import { showToast } from '../overlays/toast';
import { DisputeStatement } from './DisputeStatement';

function ResponseButton({ purchase }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { response } = purchase.dispute;
  const form = useApiForm({
    schema: disputeResponseSchema,
    defaultValues: { response: response ?? '' },
    onSubmit: useRespondToDispute(purchase.id).mutateAsync,
    async onSuccess() {
      await sheet.close();
      showToast(t('dispute.responseSent'));
    },
  });
  return (
    <>
      <Button
        variant="tonal"
        isCompact
        label={response ? t('dispute.editResponse') : t('dispute.respond')}
        requiresNetwork
        onPress={sheet.open}
      />
      <FormSheet
        sheet={sheet}
        form={form}
        title={t('dispute.respond')}
        submitLabel={t('dispute.send')}
      >
        <TextField
          name="response"
          label={t('dispute.responseLabel')}
          hint={t('dispute.responseHint')}
          length={DISPUTE_TEXT_LENGTH}
          multiline
        />
      </FormSheet>
    </>
  );
}

export function DisputeCard({ purchase }) {
  const { t } = useTranslation();
  const { dispute, isBuyer, counterparty } = purchase;
  const isOpen = dispute.status === 'open';
  const ownLabel = t('dispute.youWrote');
  const otherLabel = t('dispute.memberWrote', { name: counterparty.name });
  return (
    <Card>
      <Row gap={12}>
        <IconCircle
          name="scale-balance"
          tone={isOpen ? 'warning' : 'primary'}
        />
        <Column flex={1}>
          <Text variant="heading" role="heading">
            {isOpen ? t('dispute.openTitle') : t('dispute.resolvedTitle')}
          </Text>
          <Text variant="secondary">
            {t(`dispute.outcomes.${dispute.status}`)}
          </Text>
        </Column>
      </Row>
      <DisputeStatement
        label={isBuyer ? ownLabel : otherLabel}
        text={dispute.reason}
      />
      {dispute.response ? (
        <DisputeStatement
          label={isBuyer ? otherLabel : ownLabel}
          text={dispute.response}
        />
      ) : null}
      {dispute.note ? (
        <DisputeStatement label={t('dispute.staffWrote')} text={dispute.note} />
      ) : null}
      {isOpen && !isBuyer ? <ResponseButton purchase={purchase} /> : null}
    </Card>
  );
}
