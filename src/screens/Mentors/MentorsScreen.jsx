import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { useMentors } from '../../api/mentors';
import {
  Button,
  ChipBar,
  EmptyState,
  Header,
  IconButton,
  NoResults,
  PagedList,
  Row,
  Screen,
  SearchField,
  SelectChip,
  ToggleChip,
  useSearchText,
} from '../../components';
import { Toolbar } from '../../components/layout/Toolbar';
import { BOOKING_ROUTES, MENTOR_ROUTES } from '../../utils/routes/mentors';
import { MentorCard } from './MentorCard';

const PRICE_LIMITS_COINS = [0, 250, 500, 1000, 2500];

function MentorFilters({ filters, onChange }) {
  const { t } = useTranslation();
  // The unfiltered list is cached, so the options stay while a filtered one loads.
  const topics = useMentors({}).firstPage?.topics ?? [];
  return (
    <ChipBar>
      <ToggleChip
        label={t('mentors.beginnerFriendly')}
        value={filters.beginnerFriendly}
        onChange={isOn =>
          onChange({ ...filters, beginnerFriendly: isOn || undefined })
        }
      />
      <SelectChip
        label={t('mentors.filters.topic')}
        anyLabel={t('mentors.filters.anyTopic')}
        options={topics.map(topic => ({ value: topic, label: topic }))}
        value={filters.topic}
        onChange={topic => onChange({ ...filters, topic })}
      />
      <SelectChip
        label={t('mentors.filters.price')}
        anyLabel={t('mentors.filters.anyPrice')}
        options={PRICE_LIMITS_COINS.map(coins => ({
          value: coins,
          label: t('mentors.filters.priceLimit', { count: coins }),
        }))}
        value={filters.maxPriceCoins}
        onChange={maxPriceCoins => onChange({ ...filters, maxPriceCoins })}
      />
    </ChipBar>
  );
}

export function MentorsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isMentor = useAccount().data?.roles.includes('mentor');
  const search = useSearchText();
  const [filters, setFilters] = useState({
    beginnerFriendly: route.params?.beginnerFriendly,
  });
  const params = { ...filters, q: search.searchQuery };
  const query = useMentors(params);
  const isFiltered = Object.values(params).some(value => value !== undefined);

  function handleClear() {
    search.setText('');
    setFilters({});
  }

  const setupButtonProps = {
    label: isMentor ? t('mentors.setup.title') : t('mentors.become'),
    onPress: () => navigation.navigate(MENTOR_ROUTES.setup),
  };
  const header = (
    <Header
      title={t('mentors.title')}
      actions={<Button variant="text" isCompact {...setupButtonProps} />}
    />
  );
  const emptyState = isFiltered ? (
    <NoResults onClear={handleClear} />
  ) : (
    <EmptyState
      icon="account-star-outline"
      title={t('mentors.empty.title')}
      message={t('mentors.empty.message')}
      action={<Button {...setupButtonProps} />}
    />
  );
  return (
    <Screen header={header} query={query}>
      <Toolbar>
        <Row>
          <SearchField
            flex={1}
            placeholder={t('mentors.searchPlaceholder')}
            value={search.text}
            onChangeText={search.setText}
          />
          <IconButton
            isOutlined
            icon="calendar-check-outline"
            color="textSecondary"
            label={t('bookings.title')}
            onPress={() => navigation.navigate(BOOKING_ROUTES.list)}
          />
        </Row>
      </Toolbar>
      <MentorFilters filters={filters} onChange={setFilters} />
      <PagedList
        query={query}
        renderItem={mentor => <MentorCard mentor={mentor} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
