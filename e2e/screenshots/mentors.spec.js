import {
  createJoinableBooking,
  createTestBooking,
  createTestMentor,
  recordAttendance,
} from '@dandali/dev/testing/fixtures/mentors.js';
import { addTestCoins } from '@dandali/dev/testing/fixtures/users.js';
import { finalizeEndedBookings } from '@dandali/server/src/modules/bookings/tasks.js';
import {
  getControl,
  getText,
  openScreen,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { expectMediaReceived, openLobby } from '../support/calls.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'mentors' });
test.afterEach(({ app }) => app.context.clock.resetTime());

// Loopback never loses packets, so the event of a network failure is dispatched directly.
function simulateConnectionState(page, connectionState) {
  return page.evaluate(value => {
    Object.defineProperty(window.peerConnection, 'connectionState', { value });
    window.peerConnection.dispatchEvent(new Event('connectionstatechange'));
  }, connectionState);
}

test('mentor list, page and booking form', async ({
  app,
  members,
  openApp,
}) => {
  await addTestCoins(app, members.amara, 940);
  const page = await openApp(members.amara);
  await openScreen(page, 'Mentors');
  await captureScreen(page, 'mentors/list');
  await pressButton(page, /Wanjiru/);
  await captureScreen(page, 'mentors/detail');
  await pressButton(page, 'Choose a time');
  await getControl(page, 'radio', '16:00').click();
  await captureScreen(page, 'mentors/book');
  await openScreen(page, 'Mentors');
  await pressButton(page, 'Topic');
  await captureScreen(page, 'mentors/topics');
  await getControl(page, 'radio', 'Interviews').click();
  await pressButton(page, 'Price');
  await getControl(page, 'radio', 'Free').click();
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'mentors/no-results');
});

test('mentor without free slots', async ({ app, members, openApp }) => {
  const mentor = await createTestMentor(app, { isPaused: true });
  const page = await openApp(members.amara);
  await openScreen(page, 'BookSession', { mentorId: mentor.id });
  await captureScreen(page, 'mentors/book-empty');
});

test('mentor setup', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'MentorSetup');
  await captureScreen(page, 'mentors/setup');
  await getText(page, 'Set one price or both').scrollIntoViewIfNeeded();
  await captureScreen(page, 'mentors/setup-price');
  await getText(page, "You won't be listed").scrollIntoViewIfNeeded();
  await captureScreen(page, 'mentors/setup-availability');
  await pressButton(page, 'Add hours');
  await getControl(page, 'checkbox', 'Tuesday').click();
  await pressButton(page, 'Add to my week');
  await captureScreen(page, 'mentors/setup-hours');
  await pressButton(page, 'Close');
  await pressButton(page, 'Days off');
  await pressButton(page, 'Next month');
  await getControl(page, 'checkbox', /^15 /).click();
  await captureScreen(page, 'mentors/setup-days-off');
  await pressButton(page, 'Done');
  await pressButton(page, 'Time zone');
  await captureScreen(page, 'mentors/setup-time-zone');
});

test('new member', async ({ members, openApp }) => {
  const page = await openApp(members.aminata);
  await openScreen(page, 'Bookings');
  await captureScreen(page, 'bookings/list-empty');
  await openScreen(page, 'MentorSetup');
  await captureScreen(page, 'mentors/intro');
  await pressButton(page, 'Start mentoring');
  await pressButton(page, 'Save');
  await captureScreen(page, 'mentors/setup-invalid');
});

test('bookings', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Bookings');
  await captureScreen(page, 'bookings/list');
  await pressButton(page, /Wanjiru/);
  await captureScreen(page, 'bookings/confirmed');
  await pressButton(page, /Cancel session/);
  await captureScreen(page, 'bookings/cancel');
  await pressButton(page, 'Keep session');
  await pressButton(page, 'Back');
  await pressButton(page, /Nakato/);
  await captureScreen(page, 'bookings/as-mentor');
  await pressButton(page, 'Back');
  await selectTab(page, 'Past');
  await captureScreen(page, 'bookings/past');
  await pressButton(page, /Idrissa/);
  await captureScreen(page, 'bookings/missed');
  await pressButton(page, 'Back');
  await pressButton(page, /Grace/);
  await captureScreen(page, 'bookings/cancelled');
});

test('unpaid hold', async ({ app, openApp }) => {
  const { mentee } = await createTestBooking(app, { payMethod: 'card' });
  const page = await openApp(mentee);
  await openScreen(page, 'Bookings');
  await captureScreen(page, 'bookings/list-unpaid');
  await pressButton(page, /Wanjiru/);
  await captureScreen(page, 'bookings/unpaid');
});

test('completed session', async ({ app, openApp }) => {
  const { booking, mentor, mentee } = await createTestBooking(app);
  await recordAttendance(app, booking, {
    attendees: [mentor, mentee],
    isConnected: true,
  });
  app.context.clock.setTime(booking.joinClosesAt);
  await finalizeEndedBookings(app.context);
  const page = await openApp(mentee);
  await openScreen(page, 'Booking', { bookingId: booking.id });
  await captureScreen(page, 'bookings/completed');
});

test('call outside its period', async ({ app, openApp }) => {
  const { booking, mentor, mentee } = await createTestBooking(app);
  const page = await openApp(mentee);
  await openScreen(page, 'Call', { bookingId: booking.id });
  await getText(page, 'Not open yet').waitFor();
  await captureScreen(page, 'call/upcoming');
  app.context.clock.setTime(booking.joinClosesAt);
  const mentorPage = await openApp(mentor);
  await openScreen(mentorPage, 'Call', { bookingId: booking.id });
  await getText(mentorPage, 'This call has ended').waitFor();
  await captureScreen(mentorPage, 'call/closed');
});

test('call', async ({ app, members, openApp }) => {
  await addTestCoins(app, members.tunde, 400);
  const { booking, mentor, mentee } = await createJoinableBooking(app, {
    mentee: members.tunde,
  });
  const page = await openLobby(await openApp(mentor), booking);
  await captureScreen(page, 'call/lobby');
  await pressButton(page, 'Join now');
  await getText(page, 'Waiting for').waitFor();
  await captureScreen(page, 'call/waiting');

  const menteePage = await openLobby(await openApp(mentee), booking);
  await pressButton(menteePage, 'Join now');
  await expectMediaReceived([page]);
  await getControl(menteePage, 'switch', 'Mute').click();
  await captureScreen(page, 'call/connected');
  await getControl(page, 'switch', 'Audio only').click();
  await captureScreen(page, 'call/audio-only');

  await simulateConnectionState(page, 'disconnected');
  await captureScreen(page, 'call/reconnecting');
  await getControl(page, 'button', 'Retry').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'call/failed');
  await pressButton(menteePage, 'Leave');
  await captureScreen(menteePage, 'call/ended');
  await captureScreen(page, 'call/peer-left');
});

for (const permission of ['microphone', 'camera']) {
  test(`call with the ${permission} denied`, async ({ app, openApp }) => {
    const { booking, mentee } = await createJoinableBooking(app);
    const permissions = ['microphone', 'camera'].filter(
      name => name !== permission,
    );
    const page = await openApp(mentee, { permissions });
    await openScreen(page, 'Call', { bookingId: booking.id });
    await getControl(page, 'button', 'Open settings').waitFor();
    await captureScreen(page, `call/${permission}-denied`);
  });
}
