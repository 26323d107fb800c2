import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
} from '../../test/actions';
import { renderApp, renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { MENTOR_ROUTES } from '../../utils/routes/mentors';

const server = setUpTestServer();

async function openSetup(profile) {
  const mentor = await server.callFixture('createTestMentor', profile);
  await renderApp(server, { user: mentor });
  await openScreen(MENTOR_ROUTES.setup);
  return mentor;
}

async function addTuesdayHours() {
  await pressButton('Add hours');
  await pressControl('checkbox', 'Tuesday');
  await pressButton('Add to my week');
}

async function saveProfile(mentor) {
  await pressButton('Save');
  await screen.findByText('Saved. Members can book you now.');
  return server.callFixture('callApi', mentor, 'GET', '/me/mentor-profile');
}

test('lists only beginner-friendly mentors under that filter', async () => {
  await server.callFixture('createTestMentor', {
    name: 'Idrissa Diallo',
    beginnerFriendly: false,
  });
  await server.callFixture('createTestMentor', { name: 'Thabo Mokoena' });
  await renderAppForNewUser(server);
  await openScreen(MENTOR_ROUTES.list);
  await screen.findByText('Idrissa Diallo');

  fireEvent.press(screen.getByLabelText('Beginner-friendly'));

  await waitFor(() => expect(screen.queryByText('Idrissa Diallo')).toBeNull());
  expect(await screen.findByText('Thabo Mokoena')).toBeOnTheScreen();
});

test('lets a member become a mentor with a topic, a price and weekly hours', async () => {
  const { user } = await renderAppForNewUser(server);
  await openScreen(MENTOR_ROUTES.setup);
  await pressButton('Start mentoring');
  await fillField('Topics', 'Bookkeeping');
  await fillField('Price in coins', '250');
  await addTuesdayHours();

  expect(await saveProfile(user)).toMatchObject({
    topics: ['Bookkeeping'],
    priceCoins: 250,
    slots: [
      { weekday: 2, startTime: '17:00', endTime: '19:00', durationMin: 30 },
    ],
  });
});

test('rejects hours that overlap existing ones', async () => {
  await openSetup({
    slots: [
      { weekday: 2, startTime: '18:00', endTime: '20:00', durationMin: 30 },
    ],
  });

  await addTuesdayHours();

  expect(await screen.findByText(/These hours overlap/)).toBeOnTheScreen();
});

test('saves a day off that is picked in the calendar', async () => {
  const mentor = await openSetup({});
  await pressButton('Days off');
  await pressButton('Next month');
  await pressControl('checkbox', /^15 /);
  await pressButton('Done');

  const { datesOff } = await saveProfile(mentor);

  expect(datesOff).toEqual([expect.stringMatching(/-15$/)]);
});
