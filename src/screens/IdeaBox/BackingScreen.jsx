import { useTranslation } from 'react-i18next';
import { PITCHES_KEY, useBacking } from '../../api/pitches';
import {
  ActionBar,
  Button,
  Card,
  DetailScreen,
  Header,
  Notice,
} from '../../components';
import { PurchaseSummary } from '../../components/money/PurchaseSummary';
import { PAYMENT_ROUTES } from '../../utils/routes/payments';
import { BackingAmount, UnavailablePitchNotice } from './BackingSummary';
import { FundingNotice } from './FundingNotice';
import { PitchCard } from './PitchCard';
import { PitchListSkeleton } from './PitchSkeletons';

function BackingDetails({ backing }) {
  const { t } = useTranslation();
  const { pitch, status } = backing;
  const isActive = status === 'pending' || status === 'succeeded';
  return (
    <>
      {pitch ? <PitchCard pitch={pitch} /> : <UnavailablePitchNotice />}
      <Card>
        <BackingAmount backing={backing} />
      </Card>
      {status === 'pending' ? (
        <Notice
          tone="warning"
          icon="clock-outline"
          message={t('backings.pendingNotice')}
        />
      ) : null}
      <PurchaseSummary purchase={backing.purchase} />
      {pitch && isActive ? <FundingNotice pitch={pitch} /> : null}
    </>
  );
}

export function BackingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { backingId } = route.params;
  const query = useBacking(backingId);

  function handlePay() {
    navigation.navigate(PAYMENT_ROUTES.payment, {
      purchaseIds: [backingId],
      invalidatedKeys: [PITCHES_KEY],
    });
  }

  function renderFooter(backing) {
    return backing.status === 'pending' ? (
      <ActionBar>
        <Button label={t('backings.pay')} requiresNetwork onPress={handlePay} />
      </ActionBar>
    ) : null;
  }

  return (
    <DetailScreen
      query={query}
      header={<Header title={t('backings.detailTitle')} />}
      skeleton={<PitchListSkeleton />}
      renderContent={backing => <BackingDetails backing={backing} />}
      renderFooter={renderFooter}
    />
  );
}
