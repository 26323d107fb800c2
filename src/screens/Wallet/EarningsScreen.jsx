import { useTranslation } from 'react-i18next';
import { useUnreleasedEarnings } from '../../api/wallet';
import {
  Button,
  EmptyState,
  GroupedItem,
  Header,
  PagedList,
  RowListSkeleton,
  Screen,
} from '../../components';
import { IntroductionHero } from '../../components/content/IntroductionHero';
import { WALLET_ROUTES } from '../../utils/routes/wallet';
import { EarningRow } from './EarningRow';

export function EarningsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useUnreleasedEarnings();
  return (
    <Screen header={<Header title={t('earnings.title')} />} query={query}>
      <PagedList
        query={query}
        gap={0}
        header={
          query.firstPage?.items.length > 0 ? (
            <IntroductionHero
              icon="shield-check-outline"
              message={t('earnings.explanation')}
            />
          ) : null
        }
        renderItem={(earning, position) => (
          <GroupedItem {...position}>
            <EarningRow earning={earning} />
          </GroupedItem>
        )}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            icon="clock-check-outline"
            title={t('earnings.empty.title')}
            message={t('earnings.empty.message')}
            action={
              <Button
                label={t('earnings.empty.action')}
                onPress={() => navigation.popTo(WALLET_ROUTES.wallet)}
              />
            }
          />
        }
      />
    </Screen>
  );
}
