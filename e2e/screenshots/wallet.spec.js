import { openScreen } from '../support/actions.js';
import { captureQueryStates, captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'jobs' });

test('wallet', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await captureQueryStates(page, 'wallet/wallet', {
    apiPath: '/wallet',
    open: () => openScreen(page, 'Wallet'),
  });
});

test('empty wallet', async ({ members, openApp }) => {
  const page = await openApp(members.grace);
  await openScreen(page, 'Wallet');
  await captureScreen(page, 'wallet/wallet-empty');
});
