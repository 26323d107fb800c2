import { createJoinableBooking } from '@dandali/dev/testing/fixtures/mentors.js';
import { getText, pressButton } from '../support/actions.js';
import { expectMediaReceived, openLobby } from '../support/calls.js';
import { test } from '../support/test.js';

test.afterEach(({ app }) => app.context.clock.resetTime());

async function openBothLobbies(app, openApp) {
  const { booking, mentor, mentee } = await createJoinableBooking(app);
  return {
    booking,
    mentorPage: await openLobby(await openApp(mentor), booking),
    menteePage: await openLobby(await openApp(mentee), booking),
  };
}

function joinConcurrently(pages) {
  return Promise.all(pages.map(page => pressButton(page, 'Join now')));
}

test('acceptance 6: both participants see and hear each other 5 minutes before the start', async ({
  app,
  openApp,
}) => {
  const { mentorPage, menteePage } = await openBothLobbies(app, openApp);
  await pressButton(mentorPage, 'Join now');
  await getText(mentorPage, 'Waiting for Amina Bello').waitFor();

  await pressButton(menteePage, 'Join now');

  await expectMediaReceived([mentorPage, menteePage]);
});

test('connects two participants who join concurrently', async ({
  app,
  openApp,
}) => {
  const { mentorPage, menteePage } = await openBothLobbies(app, openApp);

  await joinConcurrently([mentorPage, menteePage]);

  await expectMediaReceived([mentorPage, menteePage]);
});

test('connects again after a participant drops and rejoins', async ({
  app,
  openApp,
}) => {
  const { booking, mentorPage, menteePage } = await openBothLobbies(
    app,
    openApp,
  );
  await joinConcurrently([mentorPage, menteePage]);
  await expectMediaReceived([mentorPage, menteePage]);

  await mentorPage.reload();
  await openLobby(mentorPage, booking);
  await pressButton(mentorPage, 'Join now');

  // The reloaded page comes first: once it has media, the mentee's latest connection is the new one.
  await expectMediaReceived([mentorPage, menteePage]);
});
