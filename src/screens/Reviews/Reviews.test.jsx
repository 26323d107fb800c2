import { screen } from '@testing-library/react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
  selectTab,
} from '../../test/actions';
import { dropNextResponse } from '../../test/network';
import { renderApp, renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { REVIEW_ROUTES } from '../../utils/routes/reviews';
import { ORDER_ROUTES, SHOP_ROUTES } from '../../utils/routes/shop';

const server = setUpTestServer();

async function startOrderReview() {
  const { order, buyer } = await server.callFixture('createTestOrder', {
    status: 'delivered',
  });
  await renderApp(server, { user: buyer });
  await openScreen(ORDER_ROUTES.order, { orderId: order.id });
  await pressControl('radio', '4 stars');
  await fillField('Tell others more', 'Strong handle.');
}

test('shows a posted review on its order', async () => {
  await startOrderReview();

  await pressButton('Post review');

  expect(await screen.findByLabelText('Rated 4 out of 5')).toBeOnTheScreen();
  expect(screen.getByText('Strong handle.')).toBeOnTheScreen();
});

test('posts a review on Retry after a lost reply', async () => {
  await startOrderReview();
  dropNextResponse('POST', /^\/reviews$/);
  await pressButton('Post review');

  await pressButton('Retry');

  expect(
    await screen.findByText('Thank you. Your review is posted.'),
  ).toBeOnTheScreen();
});

test('requires stars in the review that the Me tab prompts for', async () => {
  const { mentee } = await server.callFixture('createCompletedTestBooking');
  await renderApp(server, { user: mentee });
  await selectTab('Me');
  await pressButton('How was your session?');

  await pressButton('Post review');

  expect(
    await screen.findByText('Choose from 1 to 5 stars.'),
  ).toBeOnTheScreen();
});

test('lets the author change the stars', async () => {
  const { review, buyer } = await server.callFixture('createTestReview');
  await renderApp(server, { user: buyer });
  await openScreen(REVIEW_ROUTES.detail, { reviewId: review.id });
  await pressButton('Options for Review by Amina Bello');
  await pressButton('Edit review');

  await pressControl('radio', '2 stars');
  await pressButton('Save');

  expect(await screen.findByLabelText('Rated 2 out of 5')).toBeOnTheScreen();
});

test('lets the seller reply once, from the notification', async () => {
  const { seller } = await server.callFixture('createTestReview');
  await renderApp(server, { user: seller });
  await openScreen(ACCOUNT_ROUTES.notifications);
  await pressButton('You have a new review');

  await pressButton('Reply');
  await fillField('Your reply', 'Thank you, Amina!');
  await pressButton('Post reply');

  expect(await screen.findByText('Reply from Fuseina Issah')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
});

test('opens the rating breakdown from a listing', async () => {
  const { listing } = await server.callFixture('createTestReview', {
    stars: 3,
  });
  await renderAppForNewUser(server);
  await openScreen(SHOP_ROUTES.detail, { listingId: listing.id });

  await pressButton('See all, Reviews');

  expect(
    await screen.findByRole('progressbar', { name: '3 stars' }),
  ).toHaveAccessibilityValue({ now: 100 });
});

test('adds hires to the profile when the member makes them public', async () => {
  const { applicant } = await server.callFixture('createTestApplication', {
    status: 'hired',
  });
  await renderApp(server, { user: applicant });
  await openScreen(ACCOUNT_ROUTES.profile, { userId: applicant.id });
  await pressButton('Choose what others see');

  await pressControl('switch', 'Times hired');
  await pressButton('Back');

  expect(await screen.findByText('time hired')).toBeOnTheScreen();
});
