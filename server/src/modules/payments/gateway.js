import { amountMinorSchema, currencySchema } from '@dandali/common/money.js';
import { z } from 'zod';
import {
  BusinessRuleError,
  ServiceUnavailableError,
} from '../../lib/errors.js';
import { applyTimeout } from '../../lib/timeout.js';

const GATEWAY_TIMEOUT_MS = 10000;

const statusSchema = z.enum(['pending', 'succeeded', 'failed']);

/** The result of each PaymentGateway method that calls the provider; see docs/payment-gateway.md. */
export const GATEWAY_RESULT_SCHEMAS = {
  createCheckout: z.object({ checkoutUrl: z.url({ protocol: /^https?$/ }) }),
  getPayment: z
    .object({
      status: statusSchema,
      amountMinor: amountMinorSchema,
      currency: currencySchema,
    })
    .nullable(),
  createRefund: z.object({ status: statusSchema }),
  getRefund: z.object({ status: statusSchema }).nullable(),
};

export function assertGatewayAccepts({ gatewayCurrencies }, currency) {
  if (!gatewayCurrencies.includes(currency)) {
    throw new BusinessRuleError(
      'CARD_PAYMENT_UNAVAILABLE',
      `No payment gateway accepts ${currency}`,
    );
  }
}

/**
 * Calls a PaymentGateway method and validates its result. Never call it inside a transaction.
 * GATEWAY_UNAVAILABLE means that the outcome is unknown: the provider may have acted.
 */
export async function callGateway({ paymentGateway, log }, method, argument) {
  try {
    return GATEWAY_RESULT_SCHEMAS[method].parse(
      await applyTimeout(paymentGateway[method](argument), GATEWAY_TIMEOUT_MS),
    );
  } catch (error) {
    log.warn({ err: error }, `PaymentGateway.${method} failed`);
    throw new ServiceUnavailableError(
      'GATEWAY_UNAVAILABLE',
      `PaymentGateway.${method} returned no valid result`,
    );
  }
}
