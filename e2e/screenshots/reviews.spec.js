import { createTestMentor } from '@dandali/dev/testing/fixtures/mentors.js';
import { createCompletedTestBooking } from '@dandali/dev/testing/fixtures/reviews.js';
import {
  fillField,
  getControl,
  getText,
  openScreen,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ workerName: 'reviews' });

async function findId(app, table, filter) {
  return (await app.context.db(table).where(filter).first('id')).id;
}

test('writing a review', async ({ app, members, openApp }) => {
  const page = await openApp(members.amara);
  const bookingId = await findId(app, 'bookings', {
    menteeId: members.amara.id,
    status: 'completed',
  });
  const orderId = await findId(app, 'orders', {
    buyerId: members.amara.id,
    status: 'delivered',
  });
  await openScreen(page, 'Booking', { bookingId });
  await captureScreen(page, 'reviews/session-prompt');
  await openScreen(page, 'Order', { orderId });
  await captureScreen(page, 'reviews/order-prompt');
  await getControl(page, 'radio', '4 stars').click();
  await fillField(
    page,
    'Tell others more',
    'Both jars arrived sealed. It tastes of the acacia flower.',
  );
  await captureScreen(page, 'reviews/editor');
  await pressButton(page, 'Post review');
  await getText(page, 'Verified purchase').waitFor();
  await captureScreen(page, 'reviews/order-reviewed');
  await pressButton(page, /^Options for Review by/);
  await pressButton(page, 'Edit review');
  await getControl(page, 'button', 'Save').waitFor();
  await captureScreen(page, 'reviews/editor-existing');
});

test('track record and replies', async ({ app, members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'TrackRecord');
  await captureScreen(page, 'reviews/track-record');
  await pressButton(page, /Reviews about me/);
  await captureScreen(page, 'reviews/list');
  await openScreen(page, 'Review', {
    reviewId: await findId(app, 'reviews', { authorId: members.marie.id }),
  });
  await captureScreen(page, 'reviews/detail');
  await pressButton(page, 'Reply');
  await captureScreen(page, 'reviews/reply');
});

test('ratings', async ({ app, members, openApp }) => {
  const page = await openApp(members.nakato);
  await selectTab(page, 'Shop');
  await captureScreen(page, 'reviews/shop');
  await openScreen(page, 'Listing', {
    listingId: await findId(app, 'listings', { title: 'Clay water pot' }),
  });
  await getText(page, 'Reply from').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews/listing');
  await openScreen(page, 'BusinessProfile', {
    businessId: await findId(app, 'businesses', { ownerId: members.amara.id }),
  });
  await captureScreen(page, 'reviews/business');
  await openScreen(page, 'Mentors');
  await captureScreen(page, 'reviews/mentors');
  await openScreen(page, 'Mentor', { mentorId: members.wanjiru.id });
  await captureScreen(page, 'reviews/mentor');
  await openScreen(page, 'Profile', { userId: members.amara.id });
  await captureScreen(page, 'reviews/profile');
  await openScreen(page, 'Reviews', {
    subjectType: 'member',
    subjectId: members.nakato.id,
  });
  await captureScreen(page, 'reviews/list-empty');
});

test('review of a free session', async ({ app, members, openApp }) => {
  const mentor = await createTestMentor(app, {
    name: 'Sipho Dube',
    priceCoins: 0,
    priceMinor: 0,
  });
  const { booking, mentee } = await createCompletedTestBooking(app, { mentor });
  await mentee.client.post('/reviews', {
    purchaseId: booking.id,
    stars: 5,
    body: 'I left with three clear changes for my portfolio.',
  });
  const page = await openApp(members.nakato);
  await openScreen(page, 'Reviews', {
    subjectType: 'mentor',
    subjectId: mentor.id,
    subjectName: mentor.name,
  });
  await getText(page, 'Free session').waitFor();
  await captureScreen(page, 'reviews/free-session');
});
