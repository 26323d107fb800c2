import {
  shipmentSchema,
  TRACKING_NOTE_LENGTH,
} from '@dandali/common/orders.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ORDER_DEPENDENT_KEYS,
  useCancelOrder,
  useConfirmReceipt,
  useShipOrder,
} from '../../api/orders';
import {
  ActionBar,
  Button,
  FormSheet,
  showErrorToast,
  showToast,
  TextField,
  useApiForm,
  useConfirm,
  useSheet,
} from '../../components';
import { PAYMENT_ROUTES } from '../../utils/routes/payments';

/** Runs `mutation` once the member accepts `dialog`. Other props go to Button. */
function ConfirmedActionButton({ mutation, dialog, successMessage, ...props }) {
  const requestConfirmation = useConfirm();

  async function handlePress() {
    if (await requestConfirmation(dialog)) {
      await mutation
        .mutateAsync()
        .then(() => showToast(successMessage), showErrorToast);
    }
  }

  return (
    <Button
      requiresNetwork
      isLoading={mutation.isPending}
      onPress={handlePress}
      {...props}
    />
  );
}

function PayButton({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFailed = order.purchase?.paymentStatus === 'failed';
  return (
    <Button
      icon="lock-outline"
      label={
        hasFailed ? t('orders.retryPayment') : t('checkout.continueToPayment')
      }
      requiresNetwork
      onPress={() =>
        navigation.navigate(PAYMENT_ROUTES.payment, {
          purchaseId: order.id,
          invalidatedKeys: ORDER_DEPENDENT_KEYS,
        })
      }
    />
  );
}

function ConfirmReceiptButton({ order }) {
  const { t } = useTranslation();
  const { name } = order.counterparty;
  return (
    <ConfirmedActionButton
      mutation={useConfirmReceipt(order.id)}
      label={t('orders.receipt.action')}
      dialog={{
        title: t('orders.receipt.title'),
        message:
          order.totalMinor === 0
            ? t('orders.receipt.freeMessage')
            : t('orders.receipt.message', { name }),
        confirmLabel: t('orders.receipt.confirm'),
        cancelLabel: t('orders.notYet'),
      }}
      successMessage={t('orders.receipt.done')}
    />
  );
}

function HandOverButton({ order }) {
  const { t } = useTranslation();
  return (
    <ConfirmedActionButton
      mutation={useShipOrder(order.id)}
      icon="handshake-outline"
      label={t('orders.handOver.action')}
      dialog={{
        title: t('orders.handOver.title'),
        message: t('orders.handOver.message', {
          name: order.counterparty.name,
        }),
        confirmLabel: t('orders.handOver.confirm'),
        cancelLabel: t('orders.notYet'),
      }}
      successMessage={t('orders.ship.done')}
    />
  );
}

/** Ships a paid order, or edits the tracking note of a shipped one. */
function ShipButton({ order }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isShipped = order.status === 'shipped';
  const label = isShipped ? t('orders.ship.editNote') : t('orders.ship.action');
  const form = useApiForm({
    schema: shipmentSchema,
    defaultValues: { trackingNote: order.trackingNote },
    onSubmit: useShipOrder(order.id).mutateAsync,
    async onSuccess() {
      await sheet.close();
      showToast(isShipped ? t('common.changesSaved') : t('orders.ship.done'));
    },
  });
  return (
    <>
      <Button
        variant={isShipped ? 'tonal' : 'primary'}
        icon="truck-outline"
        label={label}
        requiresNetwork
        onPress={sheet.open}
      />
      <FormSheet
        sheet={sheet}
        form={form}
        title={label}
        subtitle={t('orders.forBuyer', { name: order.counterparty.name })}
        submitLabel={isShipped ? t('common.save') : t('orders.ship.confirm')}
      >
        <TextField
          name="trackingNote"
          label={t('orders.trackingNote')}
          placeholder={t('orders.ship.notePlaceholder')}
          hint={t('orders.ship.noteHint')}
          length={TRACKING_NOTE_LENGTH}
          isOptional
          multiline
        />
      </FormSheet>
    </>
  );
}

export function CancelOrderButton({ order }) {
  const { t } = useTranslation();
  const { name } = order.counterparty;

  function describeConsequence() {
    if (order.status === 'pending_payment') {
      return t('orders.cancel.unpaidMessage');
    }
    return order.totalMinor === 0
      ? t('orders.cancel.freeMessage', { name })
      : t(`orders.cancel.paidMessages.${order.role}`, { name });
  }

  return (
    <ConfirmedActionButton
      mutation={useCancelOrder(order.id)}
      variant="danger"
      label={t('orders.cancel.action')}
      dialog={{
        title: t('orders.cancel.title'),
        message: describeConsequence(),
        confirmLabel: t('orders.cancel.confirm'),
        cancelLabel: t('orders.cancel.keep'),
        isDestructive: true,
      }}
      successMessage={t('orders.cancel.done')}
    />
  );
}

function getMainAction({ role, status, fulfilment, isDisputed }) {
  if (role === 'buyer') {
    if (status === 'pending_payment') {
      return PayButton;
    }
    return status === 'shipped' && !isDisputed ? ConfirmReceiptButton : null;
  }
  if (fulfilment === 'pickup') {
    return status === 'paid' ? HandOverButton : null;
  }
  return status === 'paid' || status === 'shipped' ? ShipButton : null;
}

/** Returns the bar with the viewer's next step, or null, for which Screen pads for the system navigation bar. */
export function renderOrderFooter(order) {
  const MainAction = getMainAction(order);
  return MainAction ? (
    <ActionBar>
      <MainAction key={order.id} order={order} />
    </ActionBar>
  ) : null;
}
