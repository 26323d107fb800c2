import { pressButton } from '../../test/actions';
import { renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

test('copies the referral code', async () => {
  const { user, device } = await renderAppForNewUser(server);
  await pressButton('Wallet, 0 coins');

  await pressButton(/Copy referral code/);

  expect(device.sharing.copyText).toHaveBeenCalledWith(user.referralCode);
});

test('shares the referral code', async () => {
  const { user, device } = await renderAppForNewUser(server);
  await pressButton('Wallet, 0 coins');

  await pressButton('Share');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(user.referralCode),
  );
});
