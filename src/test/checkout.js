import { act, screen } from '@testing-library/react-native';
import { pressButton } from './actions';

/** Returns `{ id }` of the payment whose checkout is open. */
export async function findOpenPayment() {
  const { url } = (await screen.findByTestId('checkout-view')).props;
  return { id: url.split('/').at(-1) };
}

/** Gives the open checkout's payment `status` at the gateway, and navigates to the return URL. */
export async function finishCheckout(server, status = 'succeeded') {
  const payment = await findOpenPayment();
  const { onUrlChange } = screen.getByTestId('checkout-view').props;
  await server.callFixture('updateGatewayPayment', payment, { status });
  await act(async () =>
    onUrlChange(`${server.url}/payments/${payment.id}/return?status=ok`),
  );
}

/** Presses Pay on the payment screen and finishes the checkout with `status`. */
export async function payAtCheckout(server, status) {
  await screen.findByText('You pay');
  await pressButton(/^Pay /);
  await finishCheckout(server, status);
}
