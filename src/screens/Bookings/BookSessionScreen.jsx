import {
  BOOKING_NOTE_LENGTH,
  bookingSchema,
  REFUND_NOTICE_HOURS,
} from '@dandali/common/bookings.js';
import { isFreeSession } from '@dandali/common/mentors.js';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateBooking } from '../../api/bookings';
import { useMentor } from '../../api/mentors';
import {
  Button,
  Card,
  Column,
  EditorLoader,
  EmptyState,
  FormScreen,
  Header,
  Icon,
  Row,
  Screen,
  ScrollContent,
  showToast,
  Text,
  TextField,
  useApiForm,
} from '../../components';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { BOOKING_ROUTES, MENTOR_ROUTES } from '../../utils/routes/mentors';
import { formatSessionStart } from '../../utils/sessionTimes';
import { MentorSummary } from '../Mentors/MentorSummary';
import { openBookingPayment } from './BookingActions';
import { PayMethodField, usePayMethodOptions } from './PayMethodField';
import { SlotPicker } from './SlotPicker';

const formSchema = bookingSchema.pick({ payMethod: true, note: true });

/** A refetch can drop `selectedSlot`. It stays listed, so that the selection never moves to a time the member did not pick. */
function includeSlot(slots, selectedSlot) {
  const otherSlots = slots.filter(
    slot =>
      slot.startAt !== selectedSlot.startAt ||
      slot.durationMin !== selectedSlot.durationMin,
  );
  return [...otherSlots, selectedSlot].sort(
    (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
  );
}

function TimeZoneHint({ slot, mentor }) {
  const { t } = useTranslation();
  const time = formatTime(slot.startAt);
  const [name] = mentor.member.name.split(' ');
  return (
    <Row>
      <Icon name="earth" size={18} />
      <Text variant="secondary">
        {time === slot.mentorTime
          ? t('bookings.form.sameTime', { name })
          : t('bookings.form.otherTime', {
              time,
              mentorTime: slot.mentorTime,
              name,
            })}
      </Text>
    </Row>
  );
}

function RefundHint({ slot }) {
  const { t } = useTranslation();
  const hours = REFUND_NOTICE_HOURS;
  if (dayjs().add(hours, 'hour').isBefore(slot.startAt)) {
    return (
      <Text variant="secondary">
        {t('bookings.form.refundable', { hours })}
      </Text>
    );
  }
  return (
    <Text variant="secondary" color="warning">
      {t('bookings.form.nonRefundable', { hours })}
    </Text>
  );
}

function useOpenNewBooking() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useDeviceAdapters();
  return async function openNewBooking(booking) {
    // Leaving the payment then returns to the booking, with its countdown and Pay button.
    navigation.replace(BOOKING_ROUTES.detail, { bookingId: booking.id });
    if (booking.status === 'pending_payment') {
      openBookingPayment(navigation, booking);
    } else if (booking.status === 'confirmed') {
      showToast(t('bookings.form.booked'));
    }
    // The reminder of the session needs this permission.
    await permissions.requestPermission('notifications');
  };
}

function BookingForm({ mentor, initialSlot }) {
  const { t } = useTranslation();
  const createBooking = useCreateBooking();
  const payOptions = usePayMethodOptions(mentor);
  const [slot, setSlot] = useState(initialSlot);
  const slots = useMemo(
    () => includeSlot(mentor.freeSlots, slot),
    [mentor.freeSlots, slot],
  );
  const defaultOption =
    payOptions.find(option => option.isAvailable) ?? payOptions[0];
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { payMethod: defaultOption.value, note: '' },
    onSubmit: values =>
      createBooking.mutateAsync({
        ...values,
        mentorId: mentor.id,
        startAt: slot.startAt,
        durationMin: slot.durationMin,
        expectedPriceCoins: mentor.priceCoins,
      }),
    onSuccess: useOpenNewBooking(),
  });
  const payMethod = useWatch({
    control: form.methods.control,
    name: 'payMethod',
  });
  const priceText = payOptions.find(
    option => option.value === payMethod,
  )?.priceText;

  const summary = (
    <Column flex={1}>
      <Text variant="heading">{formatSessionStart(slot.startAt)}</Text>
      <Text variant="secondary">
        {joinDetails(
          t('mentors.duration', { minutes: slot.durationMin }),
          priceText,
        )}
      </Text>
    </Column>
  );
  return (
    <FormScreen
      form={form}
      title={t('bookings.form.title')}
      submitLabel={t('bookings.form.submit')}
      summary={summary}
    >
      <Column gap={12}>
        <Card>
          <MentorSummary mentor={mentor} />
        </Card>
        <SlotPicker slots={slots} value={slot} onChange={setSlot} />
        <TimeZoneHint slot={slot} mentor={mentor} />
        {isFreeSession(mentor) ? null : (
          <>
            <PayMethodField options={payOptions} />
            <RefundHint slot={slot} />
          </>
        )}
      </Column>
      <TextField
        name="note"
        label={t('bookings.form.note')}
        placeholder={t('bookings.form.notePlaceholder')}
        length={BOOKING_NOTE_LENGTH}
        isOptional
        multiline
      />
    </FormScreen>
  );
}

export function BookSessionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useMentor(route.params.mentorId);
  const title = t('bookings.form.title');

  function renderForm({ freeSlots: [firstSlot] }) {
    if (firstSlot) {
      return <BookingForm mentor={query.data} initialSlot={firstSlot} />;
    }
    return (
      <Screen header={<Header title={title} />}>
        <ScrollContent>
          <EmptyState
            icon="calendar-remove-outline"
            title={t('bookings.form.noSlotsTitle')}
            message={t('bookings.form.noSlotsMessage')}
            action={
              <Button
                label={t('bookings.findMentor')}
                onPress={() => navigation.popTo(MENTOR_ROUTES.list)}
              />
            }
          />
        </ScrollContent>
      </Screen>
    );
  }

  return <EditorLoader query={query} title={title} renderEditor={renderForm} />;
}
