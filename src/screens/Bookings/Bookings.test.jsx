import { screen } from '@testing-library/react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
} from '../../test/actions';
import { payAtCheckout } from '../../test/checkout';
import { dropNextResponse } from '../../test/network';
import { renderApp, renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { BOOKING_ROUTES, MENTOR_ROUTES } from '../../utils/routes/mentors';

const HOUR_MS = 60 * 60 * 1000;
const FIRST_SLOT_START = '2027-01-18T09:00:00Z';

const server = setUpTestServer();

beforeEach(() => server.callFixture('setServerTime', '2027-01-18T08:00:00Z'));

async function openBookingForm({ coinBalance = 500 } = {}) {
  const mentor = await server.callFixture('createTestMentor');
  const { user, device } = await renderAppForNewUser(server, { coinBalance });
  await openScreen(MENTOR_ROUTES.detail, { mentorId: mentor.id });
  await pressButton('Choose a time');
  await screen.findByText('Pay with');
  return { mentor, user, device };
}

async function openBookingBeforeStart(noticeMs) {
  const { booking, mentee } = await server.callFixture('createTestBooking');
  await server.callFixture('setTimeFromStart', booking, -noticeMs);
  await renderApp(server, { user: mentee });
  await openScreen(BOOKING_ROUTES.detail, { bookingId: booking.id });
}

test('acceptance 5: booking a 400-coin mentor with 500 coins is confirmed and leaves 100', async () => {
  await openBookingForm();

  await pressButton('Book session');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton('Back');
  expect(await screen.findByLabelText('Wallet, 100 coins')).toBeOnTheScreen();
});

test('books the chosen duration with the note', async () => {
  await openBookingForm();
  await pressControl('tab', '60 minutes');
  await fillField('Note to your mentor', 'How do I price a logo?');

  await pressButton('Book session');

  expect(await screen.findByText(/60-minute call/)).toBeOnTheScreen();
  expect(screen.getByText('How do I price a logo?')).toBeOnTheScreen();
});

test('confirms a booking that is paid by card', async () => {
  await openBookingForm({ coinBalance: 0 });
  await pressButton('Book session');

  await payAtCheckout(server);
  await pressButton('Done');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('counts down the hold when the member leaves the payment', async () => {
  await openBookingForm({ coinBalance: 0 });
  await pressButton('Book session');
  await screen.findByText('You pay');

  await pressButton('Back');

  expect(await screen.findByText(/\d+:\d\d left$/)).toBeOnTheScreen();
});

test('charges once when the first reply is lost', async () => {
  const { user } = await openBookingForm({ coinBalance: 900 });
  dropNextResponse('POST', /bookings/);
  await pressButton('Book session');

  await pressButton('Retry');
  await screen.findByText('Confirmed');

  expect(await server.callFixture('getWalletBalance', user)).toBe(500);
});

test('explains that another member took the slot', async () => {
  const { mentor } = await openBookingForm();
  await server.callFixture('createTestBooking', {
    mentor,
    startAt: FIRST_SLOT_START,
  });

  await pressButton('Book session');

  expect(
    await screen.findByText(/That time is no longer available/),
  ).toBeOnTheScreen();
});

test('disables booking while offline', async () => {
  const { device } = await openBookingForm();

  await device.setOnline(false);

  expect(screen.getByRole('button', { name: 'Book session' })).toBeDisabled();
});

test.each([
  [25, /full refund: 400 coins/],
  [24, /You won't get a refund/],
])(
  'states the refund before a cancellation %i hours ahead',
  async (hourCount, expectedText) => {
    await openBookingBeforeStart(hourCount * HOUR_MS);

    await pressButton('Cancel session');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('shows the refund of a cancelled session', async () => {
  await openBookingBeforeStart(25 * HOUR_MS);
  await pressButton('Cancel session');

  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
});

test('disables Join an hour before the start', async () => {
  await openBookingBeforeStart(HOUR_MS);

  expect(
    await screen.findByRole('button', { name: 'Join call' }),
  ).toBeDisabled();
});

test('offers other mentors when one has no free slot', async () => {
  const mentor = await server.callFixture('createTestMentor', {
    isPaused: true,
  });
  await renderAppForNewUser(server);

  await openScreen(BOOKING_ROUTES.create, { mentorId: mentor.id });

  expect(
    await screen.findByRole('button', { name: 'Find a mentor' }),
  ).toBeOnTheScreen();
});
