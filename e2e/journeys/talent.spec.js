import { createAssessedUser } from '@dandali/dev/testing/fixtures/assessments.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  fillField,
  getControl,
  getText,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { expect, test } from '../support/test.js';

test('a member receives a message from an employer who found them by skill', async ({
  app,
  openApp,
}) => {
  const member = await createAssessedUser(app, {
    name: 'Zawadi Njeri',
    skills: ['Typography'],
    talentVisible: true,
    scores: { design: 75 },
  });
  const memberPage = await openApp(member);
  const page = await openApp(
    await createTestUser(app, { name: 'Wanjiru Kamau', roles: ['employer'] }),
  );

  await selectTab(page, 'Jobs');
  await pressButton(page, 'Hire');
  await pressButton(page, /Search talent/);
  await getControl(page, 'searchbox', 'Name or skills').fill('typography');
  await pressButton(page, /Zawadi Njeri/);
  await pressButton(page, 'Message');
  await fillField(page, 'Write a message', 'Are you free for a call?');
  await pressButton(page, 'Send');
  await memberPage
    .getByRole('status')
    .filter({ hasText: 'Wanjiru Kamau' })
    .click();

  await expect(getText(memberPage, 'Are you free for a call?')).toBeVisible();
});
