import { getControl, selectTab } from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ workerName: 'overviews' });

async function captureSection(page, heading, name) {
  await getControl(page, 'heading', heading).evaluate(element =>
    element.scrollIntoView(),
  );
  await captureScreen(page, name);
}

test('Community tab', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await selectTab(page, 'Community');
  await captureScreen(page, 'community/tab');
  await captureSection(page, 'Coming up', 'community/events');
  await captureSection(page, 'Open for applications', 'community/programmes');
  await captureSection(page, 'Fresh reads', 'community/articles');
});

test('Me tab', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await selectTab(page, 'Me');
  await captureScreen(page, 'me/tab');
  await captureSection(page, 'My business', 'me/roles');
  await captureSection(page, 'Do more on Dandali', 'me/activity');
});

test('Me tab of staff', async ({ members, openApp }) => {
  const page = await openApp(members.staff);
  await selectTab(page, 'Me');
  await captureScreen(page, 'me/staff');
});

test('Me tab of an employer and provider', async ({ members, openApp }) => {
  const page = await openApp(members.claudine);
  await selectTab(page, 'Me');
  await captureScreen(page, 'me/employer');
});
