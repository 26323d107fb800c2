import { createUnpaidTestBacking } from '@dandali/dev/testing/fixtures/pitches.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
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

test.use({ seedNames: 'pitches' });

async function getNewestPitch(user) {
  return (await user.client.get('/pitches')).json().items[0];
}

test('pitch list', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'IdeaBox');
  await captureScreen(page, 'pitches/list');
  await selectTab(page, 'Funded');
  await captureScreen(page, 'pitches/list-funded');
  await pressButton(page, /Borehole/);
  await captureScreen(page, 'pitches/detail-funded');
  await pressButton(page, 'Back');
  await getControl(page, 'searchbox', 'Search ideas').fill('submarine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'pitches/no-results');
});

test('pitch and backing form', async ({ members, openApp }) => {
  const { id: pitchId } = await getNewestPitch(members.amara);
  const page = await openApp(members.amara);
  await openScreen(page, 'PitchUpdates', { pitchId });
  await captureScreen(page, 'pitches/updates');
  await openScreen(page, 'PitchDetail', { pitchId });
  await captureScreen(page, 'pitches/detail');
  await getText(page, /^Updates$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'pitches/detail-end');
  await pressButton(page, 'Back it again');
  await pressButton(page, '₦30,000');
  await captureScreen(page, 'pitches/back');
  await fillField(page, 'Amount', '0');
  await pressButton(page, 'Continue to payment');
  await captureScreen(page, 'pitches/back-invalid');
});

test('backings', async ({ app, members, openApp }) => {
  const backer = members.amara;
  await createUnpaidTestBacking(app, await getNewestPitch(backer), { backer });
  const page = await openApp(backer);
  await openScreen(page, 'MyBackings');
  await captureScreen(page, 'pitches/backings');
  await pressButton(page, /Awaiting payment/);
  await captureScreen(page, 'pitches/backing-pending');
  await pressButton(page, 'Back');
  await pressButton(page, /Jamestown/);
  await captureScreen(page, 'pitches/backing-refunded');
  await pressButton(page, /Jamestown/);
  await captureScreen(page, 'pitches/detail-closed');
});

test('own pitches', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'MyPitches');
  await captureScreen(page, 'pitches/own');
  await pressButton(page, 'Backers');
  await captureScreen(page, 'pitches/backers');
  await pressButton(page, 'Back');
  await pressButton(page, 'Post update');
  await captureScreen(page, 'pitches/update-editor');
  await pressButton(page, 'Back');
  await pressButton(page, /Igbo alphabet/);
  await captureScreen(page, 'pitches/detail-draft');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'pitches/publish');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');
  await pressButton(page, /Saturday print school/);
  await pressButton(page, /^Options for Saturday/);
  await captureScreen(page, 'pitches/founder-menu');
  await pressButton(page, 'Edit pitch');
  await getText(page, 'Backers rely on').waitFor();
  await captureScreen(page, 'pitches/editor-published');
});

test('new founder', async ({ app, openApp }) => {
  const page = await openApp(await createTestUser(app));
  await page.route(
    url => url.pathname === '/pitches',
    route => route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openScreen(page, 'IdeaBox');
  await captureScreen(page, 'pitches/list-empty');
  await openScreen(page, 'MyBackings');
  await captureScreen(page, 'pitches/backings-empty');
  await openScreen(page, 'MyPitches');
  await captureScreen(page, 'pitches/intro');
  await pressButton(page, 'Become a founder');
  await getText(page, 'What would you build?').waitFor();
  await captureScreen(page, 'pitches/own-empty');
  await pressButton(page, 'Pitch an idea');
  await captureScreen(page, 'pitches/editor');
  await pressButton(page, 'Save draft and preview');
  await getText(page, 'Check the fields').waitFor();
  await captureScreen(page, 'pitches/editor-invalid');
});
