import { useTranslation } from 'react-i18next';
import { PITCHES_KEY, useBacking } from '../../api/pitches';
import {
  ActionBar,
  Button,
  DetailScreen,
  Header,
  Notice,
} from '../../components';
import { AmountHero } from '../../components/money/AmountHero';
import { PurchaseSummary } from '../../components/money/PurchaseSummary';
import { HeroSkeleton } from '../../components/states/Skeleton';
import { formatMoney } from '../../utils/money';
import { PAYMENT_ROUTES } from '../../utils/routes/payments';
import { FundingNotice } from './FundingNotice';
import { PitchCard } from './PitchCard';
import { UnavailablePitchNotice } from './UnavailablePitchNotice';

function BackingDetails({ backing }) {
  const { t } = useTranslation();
  const { pitch, status } = backing;
  const isActive = status === 'pending' || status === 'succeeded';
  return (
    <>
      <AmountHero
        label={t('backings.towardsGoal')}
        amount={formatMoney(backing.amountMinor, backing.currency)}
      />
      {pitch ? <PitchCard pitch={pitch} /> : <UnavailablePitchNotice />}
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
      purchaseId: backingId,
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
      skeleton={<HeroSkeleton />}
      renderContent={backing => <BackingDetails backing={backing} />}
      renderFooter={renderFooter}
    />
  );
}
