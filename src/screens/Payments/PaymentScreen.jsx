import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateQueryKeys } from '../../api/hooks';
import { usePurchase, usePurchaseUpdates } from '../../api/purchases';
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

function PurchasePayment({
  purchaseId,
  invalidatedKeys,
  header,
  continueLabel,
  onContinue,
}) {
  const queryClient = useQueryClient();
  const query = usePurchase(purchaseId);
  const checkout = useCheckout(purchaseId);
  const isFinal = query.data !== undefined && query.data.status !== 'unpaid';
  usePurchaseUpdates(purchaseId);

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
          <Button label={continueLabel} onPress={onContinue} />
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
          onSkip={onContinue}
        />
      </ActionBar>
    );
  }

  return (
    <DetailScreen
      query={query}
      header={header}
      skeleton={<HeroSkeleton />}
      renderContent={renderContent}
      renderFooter={renderFooter}
    />
  );
}

/** Pays each of `purchaseIds` in turn, then opens `nextRoute` or goes back. */
export function PaymentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { purchaseIds, invalidatedKeys, nextRoute } = route.params;
  const [index, setIndex] = useState(0);
  const total = purchaseIds.length;
  const isLast = index === total - 1;

  function closeScreen() {
    if (nextRoute) {
      navigation.replace(nextRoute.name, nextRoute.params);
    } else {
      navigation.goBack();
    }
  }

  const title =
    total === 1
      ? t('payment.title')
      : t('payment.numberedTitle', { number: index + 1, total });
  return (
    <PurchasePayment
      key={purchaseIds[index]}
      purchaseId={purchaseIds[index]}
      invalidatedKeys={invalidatedKeys}
      header={<Header title={title} onBack={closeScreen} />}
      continueLabel={isLast ? t('common.done') : t('payment.next')}
      onContinue={isLast ? closeScreen : () => setIndex(index + 1)}
    />
  );
}
