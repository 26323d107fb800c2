import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateQueryKeys } from '../../api/invalidation';
import { usePurchase, useRefetchPurchaseOnConnect } from '../../api/purchases';
import {
  ActionBar,
  Button,
  DetailScreen,
  FormError,
  Header,
} from '../../components';
import { HeroSkeleton } from '../../components/states/Skeleton';
import { HostedCheckout } from './HostedCheckout';
import { PaymentActions } from './PaymentActions';
import { PaymentOutcome } from './PaymentOutcome';
import { PaymentReview } from './PaymentReview';
import { getPaymentStage } from './paymentStages';
import { useCheckout } from './useCheckout';

function PurchasePayment({ purchaseId, invalidatedKeys, onClose }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = usePurchase(purchaseId);
  const checkout = useCheckout(purchaseId);
  const isFinal = query.data !== undefined && query.data.status !== 'unpaid';
  useRefetchPurchaseOnConnect(purchaseId);

  useEffect(() => {
    if (isFinal && invalidatedKeys) {
      invalidateQueryKeys(queryClient, invalidatedKeys);
    }
  }, [isFinal, invalidatedKeys, queryClient]);

  if (checkout.payment && !isFinal) {
    return (
      <HostedCheckout
        payment={checkout.payment}
        onClose={checkout.closeCheckout}
      />
    );
  }

  function renderContent(purchase) {
    const stage =
      checkout.isVerifying && !isFinal
        ? 'verifying'
        : getPaymentStage(purchase);
    return stage === 'review' ? (
      <PaymentReview purchase={purchase} />
    ) : (
      <PaymentOutcome purchase={purchase} stage={stage} />
    );
  }

  function renderFooter(purchase) {
    if (isFinal) {
      return (
        <ActionBar>
          <Button label={t('common.done')} onPress={onClose} />
        </ActionBar>
      );
    }
    return (
      <ActionBar>
        <FormError message={checkout.errorMessage} />
        <PaymentActions
          purchase={purchase}
          stage={getPaymentStage(purchase)}
          checkout={checkout}
          onSkip={onClose}
        />
      </ActionBar>
    );
  }

  return (
    <DetailScreen
      query={query}
      header={<Header title={t('payment.title')} onBack={onClose} />}
      skeleton={<HeroSkeleton />}
      renderContent={renderContent}
      renderFooter={renderFooter}
    />
  );
}

/** Pays the purchase with `purchaseId`, then opens `nextRoute` or goes back. */
export function PaymentScreen({ navigation, route }) {
  const { purchaseId, invalidatedKeys, nextRoute } = route.params;

  function closeScreen() {
    if (nextRoute) {
      navigation.replace(nextRoute.name, nextRoute.params);
    } else {
      navigation.goBack();
    }
  }

  return (
    <PurchasePayment
      key={purchaseId}
      purchaseId={purchaseId}
      invalidatedKeys={invalidatedKeys}
      onClose={closeScreen}
    />
  );
}
