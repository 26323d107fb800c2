import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { currencySchema } from '@dandali/common/money.js';
import { z } from 'zod';
import { GATEWAY_RESULT_SCHEMAS } from './gateway.js';

/**
 * Defines the tests that every PaymentGateway must pass. They follow one payment from checkout to refund.
 * `payCheckout({ reference, checkoutUrl })` resolves once that checkout has been paid.
 */
export function defineGatewayContractTests({ gateway, payCheckout }) {
  const reference = randomUUID();
  const amountMinor = 12345;
  let checkout;

  async function callMethod(method, argument) {
    return GATEWAY_RESULT_SCHEMAS[method].parse(
      await gateway[method](argument),
    );
  }

  describe('PaymentGateway without a payment', () => {
    test('getSupportedCurrencies returns upper-case ISO 4217 codes', async () => {
      const currencies = await gateway.getSupportedCurrencies();

      assert.deepEqual(
        z.array(currencySchema).min(1).parse(currencies),
        currencies,
      );
    });

    test('getPayment returns null for an unknown reference', async () => {
      assert.equal(await callMethod('getPayment', randomUUID()), null);
    });

    test('parseWebhook rejects an unsigned request', async () => {
      const rawBody = Buffer.from(JSON.stringify({ reference }));

      await assert.rejects(async () =>
        gateway.parseWebhook({ rawBody, headers: {} }),
      );
    });
  });

  describe('PaymentGateway with an open checkout', () => {
    before(async () => {
      const [currency] = await gateway.getSupportedCurrencies();
      checkout = {
        reference,
        amountMinor,
        currency,
        customer: {
          name: 'Ọláyẹ̀mí Test',
          email: 'test@example.com',
          phone: null,
        },
        returnUrl: `https://example.com/payments/${reference}/return`,
      };
      await callMethod('createCheckout', checkout);
    });

    test('createCheckout accepts a repeated reference', async () => {
      await assert.doesNotReject(callMethod('createCheckout', checkout));
    });

    test('createCheckout accepts a customer without an email address', async () => {
      await assert.doesNotReject(
        callMethod('createCheckout', {
          ...checkout,
          reference: randomUUID(),
          customer: { name: 'Test', email: null, phone: '+2348030000042' },
        }),
      );
    });

    test('getPayment reports neither success nor failure', async () => {
      const payment = await callMethod('getPayment', reference);

      assert.equal(payment?.status ?? 'pending', 'pending');
    });
  });

  describe('PaymentGateway with a successful payment', () => {
    before(async () => {
      const { checkoutUrl } = await callMethod('createCheckout', checkout);
      await payCheckout({ reference, checkoutUrl });
    });

    test('getPayment returns the charged amount in minor units', async () => {
      assert.deepEqual(await callMethod('getPayment', reference), {
        status: 'succeeded',
        amountMinor,
        currency: checkout.currency,
      });
    });

    test('getRefund returns null', async () => {
      assert.equal(await callMethod('getRefund', reference), null);
    });
  });

  describe('PaymentGateway with a refund', () => {
    before(() => callMethod('createRefund', reference));

    test('getRefund finds it immediately', async () => {
      const refund = await callMethod('getRefund', reference);

      assert.match(String(refund?.status), /^(pending|succeeded)$/);
    });

    test('getPayment still reports success', async () => {
      assert.equal(
        (await callMethod('getPayment', reference)).status,
        'succeeded',
      );
    });
  });
}
