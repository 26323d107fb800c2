import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  fillField,
  getControl,
  getText,
  openScreen,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { payAtCheckout } from '../support/checkout.js';
import { expect, test } from '../support/test.js';

async function publishDrum(page) {
  await selectTab(page, 'Shop');
  await pressButton(page, 'Sell');
  await pressButton(page, 'Start selling');
  await pressButton(page, 'New listing');
  await pressButton(page, /Something I make/);
  await fillField(page, 'Title', 'Carved sabar drum');
  await fillField(page, 'Description', 'Dimb wood and goatskin.');
  await fillField(page, 'Price', '45000');
  await getControl(page, 'switch', 'Delivery').click();
  await fillField(page, 'Delivery fee', '7500');
  await pressButton(page, 'Category');
  await getControl(page, 'radio', 'Music').click();
  await pressButton(page, 'Publish');
  await getText(page, 'Listing published').waitFor();
}

async function buyDrum(page) {
  await selectTab(page, 'Shop');
  await pressButton(page, /Carved sabar drum/);
  await pressButton(page, 'Add to cart');
  await pressButton(page, 'View cart');
  await pressButton(page, /^Checkout/);
  await fillField(page, 'Phone number', '020 7946 0042');
  await fillField(page, 'Town or city', 'London');
  await fillField(page, 'Address or directions', 'Unit 6, Rye Lane Arcade');
  await pressButton(page, 'Continue to payment');
  await payAtCheckout(page);
  await pressButton(page, 'Done');
}

async function shipDrum(page) {
  await pressButton(page, 'Orders');
  await pressButton(page, /For Grace Adjei/);
  await pressButton(page, 'Mark as shipped');
  await fillField(page, 'Tracking note', 'Air waybill 4471');
  await pressButton(page, 'Confirm shipment');
}

async function withdrawBalance(page) {
  await pressButton(page, /^Wallet,/);
  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Use all');
  await fillField(page, 'Bank name', 'Ecobank');
  await fillField(page, 'Account number', '0040000017');
  await fillField(page, 'Account name', 'Idrissa Diallo');
  await pressButton(page, 'Request withdrawal');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Withdraw' })
    .click();
  await getText(page, 'Withdrawal requested').waitFor();
}

async function payWithdrawal(page) {
  await openScreen(page, 'WithdrawalQueue');
  await pressButton(page, /Idrissa Diallo/);
  await pressButton(page, 'Approve');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Approve' })
    .click();
  await pressButton(page, 'Mark as paid');
  await fillField(page, 'Bank reference', 'ECO-2291');
  await pressButton(page, 'Confirm payment');
}

test("a sale abroad reaches the seller's wallet and a paid withdrawal", async ({
  app,
  openApp,
}) => {
  const sellerPage = await openApp(
    await createTestUser(app, { name: 'Idrissa Diallo', country: 'SN' }),
  );
  const buyerPage = await openApp(
    await createTestUser(app, { name: 'Grace Adjei', country: 'GB' }),
  );

  await publishDrum(sellerPage);
  await buyDrum(buyerPage);
  // 52,500 XOF at the sample rates is 86.7768 USD, or 68.5537 GBP.
  await expect(getText(buyerPage, '£68.56')).toBeVisible();

  await shipDrum(sellerPage);
  await expect(getText(buyerPage, 'Air waybill 4471')).toBeVisible();

  await pressButton(buyerPage, 'Confirm receipt');
  await pressButton(buyerPage, 'Yes, I got it');
  await expect(getControl(sellerPage, 'heading', 'Delivered')).toBeVisible();
  for (const screenTitle of ['Seller orders', 'My listings', 'Shop']) {
    await pressButton(sellerPage, 'Back');
    await getControl(sellerPage, 'heading', screenTitle).waitFor();
  }
  await expect(
    getControl(sellerPage, 'button', 'Wallet, 8,677 coins'),
  ).toBeVisible();

  await withdrawBalance(sellerPage);
  await payWithdrawal(
    await openApp(await createTestUser(app, { roles: ['moderator'] })),
  );
  await expect(getText(sellerPage, 'ECO-2291')).toBeVisible();
});
