import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useExchangeRates } from '../../api/finance';
import {
  Button,
  Column,
  EmptyState,
  GroupedItem,
  Header,
  IconButton,
  ListRow,
  PagedList,
  RowListSkeleton,
  Screen,
  Tag,
  Text,
} from '../../components';
import { formatDay } from '../../utils/dates';
import { formatRate, getCurrencyName } from '../../utils/money';
import { RateSheet } from './RateSheet';
import { useItemSheet } from './useItemSheet';

const STATUS_TONES = {
  current: 'primary',
  expiring: 'warning',
  expired: 'error',
};

function RateRow({
  rate: { currency, rateMicros, status, expiresAt },
  onPress,
}) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <Column align="flex-start" style={styles.code}>
          <Tag label={currency} tone={STATUS_TONES[status]} />
        </Column>
      }
      title={getCurrencyName(currency)}
      subtitle={t(`finance.rates.statuses.${status}`, {
        day: formatDay(expiresAt),
      })}
      trailing={<Text variant="heading">{formatRate(rateMicros)}</Text>}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

export function ExchangeRatesScreen() {
  const { t } = useTranslation();
  const query = useExchangeRates();
  const { sheet, item, openSheet } = useItemSheet();
  const addProps = {
    label: t('finance.rates.add'),
    onPress: () => openSheet({}),
  };
  const header = (
    <Header
      title={t('finance.rates.title')}
      subtitle={t('finance.rates.label')}
      actions={<IconButton icon="plus" {...addProps} />}
    />
  );
  return (
    <Screen header={header} query={query}>
      <PagedList
        query={query}
        gap={0}
        keyExtractor={rate => rate.currency}
        renderItem={(rate, position) => (
          <GroupedItem {...position}>
            <RateRow rate={rate} onPress={() => openSheet(rate)} />
          </GroupedItem>
        )}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            icon="swap-horizontal"
            title={t('finance.rates.emptyTitle')}
            message={t('finance.rates.emptyMessage')}
            action={<Button {...addProps} />}
          />
        }
      />
      {sheet.isOpen ? <RateSheet sheet={sheet} rate={item} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { minWidth: 48 } });
