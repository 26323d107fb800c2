import { createHmac, randomBytes } from 'node:crypto';

const SIGNATURE_HEADER = 'x-fake-signature';

// ETB and TND have sample rates but are absent, so that the fallback to USD can be tried.
const SUPPORTED_CURRENCIES =
  'CAD EGP EUR GBP GHS KES MAD NGN RWF TZS UGX USD XAF XOF ZAR ZMW'.split(' ');

/** An in-memory PaymentGateway. The methods after `parseWebhook` control it and are not part of the interface. */
export class FakePaymentGateway {
  #payments = new Map();
  #methodsLosingReply = new Set();
  #signingKey = randomBytes(32);

  getSupportedCurrencies() {
    return SUPPORTED_CURRENCIES;
  }

  async createCheckout(checkout) {
    const { reference, returnUrl } = checkout;
    if (!this.#payments.has(reference)) {
      this.#payments.set(reference, {
        ...checkout,
        status: 'pending',
        refundOutcome: 'succeeded',
        refundRequestCount: 0,
      });
    }
    return this.#sendReply('createCheckout', {
      checkoutUrl: new URL(`/dev/checkout/${reference}`, returnUrl).href,
    });
  }

  async getPayment(reference) {
    const payment = this.#payments.get(reference);
    if (!payment) {
      return null;
    }
    const { status, amountMinor, currency } = payment;
    return this.#sendReply('getPayment', { status, amountMinor, currency });
  }

  async createRefund(reference) {
    const payment = this.#payments.get(reference);
    if (payment?.status !== 'succeeded') {
      return { status: 'failed' };
    }
    payment.refundRequestCount += 1;
    return this.#sendReply('createRefund', { status: payment.refundOutcome });
  }

  async getRefund(reference) {
    const payment = this.#payments.get(reference);
    return this.#sendReply(
      'getRefund',
      payment?.refundRequestCount ? { status: payment.refundOutcome } : null,
    );
  }

  parseWebhook({ rawBody, headers }) {
    if (headers[SIGNATURE_HEADER] !== this.#signBody(rawBody)) {
      throw new Error(`Header ${SIGNATURE_HEADER} does not match the body`);
    }
    return { reference: JSON.parse(rawBody).reference };
  }

  findRecord(reference) {
    return this.#payments.get(reference);
  }

  /** Sets `status`, `refundOutcome`, or the `amountMinor` and `currency` that were charged. */
  updateRecord(reference, changes) {
    Object.assign(this.#payments.get(reference), changes);
  }

  buildWebhook(reference) {
    const rawBody = Buffer.from(JSON.stringify({ reference }));
    return {
      rawBody,
      headers: {
        'content-type': 'application/json',
        [SIGNATURE_HEADER]: this.#signBody(rawBody),
      },
    };
  }

  /** The next call of `method` takes effect and then rejects. */
  loseNextReply(method) {
    this.#methodsLosingReply.add(method);
  }

  #sendReply(method, result) {
    if (this.#methodsLosingReply.delete(method)) {
      throw new Error(`The reply to ${method} was lost`);
    }
    return result;
  }

  #signBody(rawBody) {
    return createHmac('sha256', this.#signingKey).update(rawBody).digest('hex');
  }
}
