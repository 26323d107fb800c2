import { getText, openScreen, pressButton } from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'rooms' });

test('text from the server on a French device', async ({
  members,
  openApp,
}) => {
  const page = await openApp(members.grace, { locale: 'fr-SN' });
  await openScreen(page, 'Rooms');
  await getText(page, 'Expatriation').waitFor();
  await captureScreen(page, 'french/rooms');

  await openScreen(page, 'Settings');
  await pressButton(page, /Langue/);
  await captureScreen(page, 'french/language-sheet');
  await pressButton(page, 'Fermer');

  await openScreen(page, 'Assessments');
  await pressButton(page, /^Vente/);
  await pressButton(page, 'Commencer le test');
  await pressButton(page, 'Lancer le chrono');
  await getText(page, 'Question 1 sur 20').waitFor();
  await captureScreen(page, 'french/question');
});
