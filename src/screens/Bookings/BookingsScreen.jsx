import { BOOKING_GROUPS } from '@dandali/common/bookings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../api/bookings';
import {
  Button,
  ChipTabs,
  EmptyState,
  Header,
  PagedList,
  Screen,
} from '../../components';
import { MENTOR_ROUTES } from '../../utils/routes/mentors';
import { BookingCard } from './BookingCard';
import { ServerClockProvider } from './ServerClock';

export function BookingsScreen({ navigation }) {
  const { t } = useTranslation();
  const [group, setGroup] = useState('upcoming');
  const query = useBookings(group);
  const emptyState = (
    <EmptyState
      icon="calendar-check-outline"
      title={t(`bookings.empty.${group}`)}
      message={t('bookings.empty.message')}
      action={
        <Button
          label={t('bookings.findMentor')}
          onPress={() => navigation.popTo(MENTOR_ROUTES.list)}
        />
      }
    />
  );
  return (
    <Screen header={<Header title={t('bookings.title')} />} query={query}>
      <ChipTabs
        options={BOOKING_GROUPS.map(value => ({
          value,
          label: t(`bookings.groups.${value}`),
        }))}
        value={group}
        onChange={setGroup}
      />
      <ServerClockProvider
        serverTime={query.data?.pages.at(-1).serverTime}
        receivedAtMs={query.dataUpdatedAt}
      >
        <PagedList
          query={query}
          renderItem={booking => <BookingCard booking={booking} />}
          emptyState={emptyState}
        />
      </ServerClockProvider>
    </Screen>
  );
}
