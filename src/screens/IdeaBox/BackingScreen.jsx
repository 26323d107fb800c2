import { useTranslation } from 'react-i18next';
import { PITCHES_KEY, useBacking } from '../../api/pitches';
import {
  ActionBar,
  Button,
  Column,
  DetailScreen,
  Header,
  Hero,
  Notice,
  Text,
} from '../../components';
import { PurchaseSummary } from '../../components/money/PurchaseSummary';
import { formatMoney } from '../../utils/money';
import { PAYMENT_ROUTES } from '../../utils/routes/payments';
import { FundingNotice } from './FundingNotice';
import { PitchCard } from './PitchCard';
import { PitchListSkeleton } from './PitchSkeletons';
import { UnavailablePitchNotice } from './UnavailablePitchNotice';

function BackingDetails({ backing }) {
  const { t } = useTranslation();
  const { pitch, status } = backing;
  const isActive = status === 'pending' || status === 'succeeded';
  return (
    <>
      <Hero>
        <Column>
          <Text color="onHero">{t('backings.towardsGoal')}</Text>
          <Text variant="display" color="onHero">
            {formatMoney(backing.amountMinor, backing.currency)}
          </Text>
        </Column>
      </Hero>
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
