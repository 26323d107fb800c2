import { screen } from '@testing-library/react-native';
import { openScreen, pressButton, selectTab } from '../test/actions';
import { renderApp, renderAppForNewUser } from '../test/renderApp';
import { setUpTestServer } from '../test/testServer';
import { navigationRef } from '../utils/navigation';
import { MESSAGE_ROUTES } from '../utils/routes/messages';

const server = setUpTestServer();

async function openTab(tabName, user) {
  const device = await renderApp(server, { user });
  await server.callFixture('waitUntilConnected', user);
  await selectTab(tabName);
  return device;
}

/** Presses each button that `expectedRoutes` names, checks the route that opens, and goes back. */
async function expectButtonRoutes(expectedRoutes) {
  for (const [buttonName, routeName] of Object.entries(expectedRoutes)) {
    await pressButton(buttonName);
    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
    await pressButton('Back');
  }
}

describe('Community', () => {
  test('opens each of its eight areas', async () => {
    await openTab('Community', await server.callFixture('createTestUser'));

    await expectButtonRoutes({
      Rooms: 'Rooms',
      Mentors: 'Mentors',
      IdeaBox: 'IdeaBox',
      Programmes: 'Programmes',
      Articles: 'Articles',
      Podcasts: 'Podcasts',
      Events: 'Events',
      Businesses: 'BusinessDirectory',
    });
  });

  test('replaces an empty section with an invitation', async () => {
    await openTab('Community', await server.callFixture('createTestUser'));

    expect(await screen.findByText('Publish a podcast')).toBeOnTheScreen();
    expect(screen.queryByText('New episodes')).toBeNull();
  });

  test('keeps the beginner filter when it opens all mentors', async () => {
    await server.callFixture('createTestMentor');
    await openTab('Community', await server.callFixture('createTestUser'));

    await pressButton('See all, Mentors for beginners');

    expect(
      await screen.findByRole('button', {
        name: 'Beginner-friendly',
        selected: true,
      }),
    ).toBeOnTheScreen();
  });
});

describe('Me', () => {
  test('opens each of its shortcuts', async () => {
    await openTab('Me', await server.callFixture('createTestUser'));

    await expectButtonRoutes({
      Messages: 'Messages',
      Applications: 'Applications',
      Bookings: 'Bookings',
      Orders: 'Orders',
    });
  });

  test('opens the orders offline, before its overview has ever loaded', async () => {
    const { device } = await renderAppForNewUser(server);
    await device.setOnline(false);

    await selectTab('Me');

    await expectButtonRoutes({ Orders: 'Orders' });
  });

  test('counts a new order while it is on screen', async () => {
    const { listing, seller } = await server.callFixture('createTestListing');
    await openTab('Me', seller);
    await screen.findByText('Seller orders');

    await server.callFixture('createTestOrder', {
      listing,
      seller,
      status: 'paid',
    });

    expect(await screen.findByText('1 to ship')).toBeOnTheScreen();
  });

  test('refreshes its counts when it regains focus', async () => {
    const { employer } = await server.callFixture('createTestJob');
    await openTab('Me', employer);
    await screen.findByText('1 open role');
    await selectTab('Square');
    await server.callFixture('createTestJob', { employer });

    await selectTab('Me');

    expect(await screen.findByText('2 open roles')).toBeOnTheScreen();
  });

  test('clears the unread count after the member reads the message', async () => {
    const { threadId, sender, recipient } = await server.callFixture(
      'createTestDirectThread',
    );
    await server.callFixture(
      'sendTestMessage',
      sender,
      threadId,
      'Good morning',
    );
    await openTab('Me', recipient);
    await screen.findByLabelText('Messages, 1 unread');

    await openScreen(MESSAGE_ROUTES.thread, { threadId });
    await screen.findByText('Good morning');
    await pressButton('Back');

    expect(await screen.findByLabelText('Messages')).toBeOnTheScreen();
  });

  test('replaces the offer of a role with its section once it is enabled', async () => {
    await openTab('Me', await server.callFixture('createTestUser'));

    await pressButton('Pitch an idea');
    await pressButton('Become a founder');
    await pressButton('Back');

    expect(await screen.findByText('Fundraising')).toBeOnTheScreen();
    expect(screen.queryByText('Pitch an idea')).toBeNull();
  });
});
