// Lets several processes share one FakePaymentGateway, whose records then outlive a killed server.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Serves `gateway` on a free loopback port. Returns `{ url, close }`. */
export async function startGatewayServer(gateway) {
  const server = createServer(async (request, response) => {
    try {
      const { method, argument } = await json(request);
      response.end(JSON.stringify(await gateway[method](argument)));
    } catch {
      response.writeHead(502).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close(),
  };
}

/** Returns a PaymentGateway that calls the server of `startGatewayServer` at `url`. */
export function createRemoteGateway(url) {
  async function callMethod(method, argument) {
    const response = await fetch(url, {
      method: 'POST',
      body: JSON.stringify({ method, argument }),
    });
    if (!response.ok) {
      throw new Error(`${method} returned status ${response.status}`);
    }
    return response.json();
  }
  return {
    getSupportedCurrencies: () => callMethod('getSupportedCurrencies'),
    createCheckout: checkout => callMethod('createCheckout', checkout),
    getPayment: reference => callMethod('getPayment', reference),
    createRefund: reference => callMethod('createRefund', reference),
    getRefund: reference => callMethod('getRefund', reference),
    parseWebhook: ({ rawBody, headers }) =>
      callMethod('parseWebhook', { rawBody: String(rawBody), headers }),
  };
}
