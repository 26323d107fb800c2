import { getText, pressButton } from './actions.js';

export function getCheckoutButton(page, name) {
  return page
    .getByTitle('Checkout')
    .contentFrame()
    .getByRole('button', { name });
}

/** Presses Pay on the payment screen, then `buttonName` (Pay, Decline or Stay pending) on the fake checkout page. */
export async function payAtCheckout(page, buttonName = /^Pay /) {
  await getText(page, /^You pay$/).waitFor();
  await pressButton(page, /^Pay /);
  await getCheckoutButton(page, buttonName).click();
}
