import { useTranslation } from 'react-i18next';
import { usePurchase } from '../../api/purchases';
import { DetailScreen, Header, ListGroup } from '../../components';
import { AmountHero } from '../../components/money/AmountHero';
import { PurchaseSummary } from '../../components/money/PurchaseSummary';
import { HeroSkeleton } from '../../components/states/Skeleton';
import { formatLongDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { openPurchaseSource } from '../../utils/purchases';
import { PurchaseRow } from './PurchaseRow';

export function ReceiptScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <DetailScreen
      query={usePurchase(route.params.purchaseId)}
      header={<Header title={t('purchase.receipt')} />}
      skeleton={<HeroSkeleton />}
      renderContent={purchase => (
        <>
          <AmountHero
            label={t(`purchase.types.${purchase.type}`)}
            amount={formatMoney(
              purchase.price.amountMinor,
              purchase.price.currency,
            )}
            caption={purchase.paidAt && formatLongDate(purchase.paidAt)}
          />
          <ListGroup>
            <PurchaseRow
              purchase={purchase}
              onPress={() => openPurchaseSource(navigation, purchase)}
            />
          </ListGroup>
          <PurchaseSummary purchase={purchase} />
        </>
      )}
    />
  );
}
