import { useTranslation } from 'react-i18next';
import { usePurchase } from '../../api/purchases';
import {
  DetailScreen,
  Header,
  ListGroup,
  RowListSkeleton,
} from '../../components';
import { PurchaseSummary } from '../../components/money/PurchaseSummary';
import { openPurchaseSource } from '../../utils/purchases';
import { PurchaseRow } from './PurchaseRow';

export function ReceiptScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <DetailScreen
      query={usePurchase(route.params.purchaseId)}
      header={<Header title={t('purchase.receipt')} />}
      skeleton={<RowListSkeleton />}
      renderContent={purchase => (
        <>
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
