import { fileURLToPath } from 'node:url';
import { formatMoney } from '@dandali/common/money.js';
import { Eta } from 'eta';
import { completeCardPayment } from '../testing/fixtures/payments.js';

// Helmet's headers would stop the preview from showing the page in a frame.
const ROUTE_OPTIONS = {
  config: { isPublic: true },
  schema: { hide: true },
  helmet: false,
};

const templates = new Eta({
  views: fileURLToPath(new URL('.', import.meta.url)),
});

/** Serves the hosted checkout of FakePaymentGateway. */
export function registerCheckoutPage(app) {
  const { paymentGateway } = app.context;

  app.get('/dev/checkout/:id', ROUTE_OPTIONS, (request, reply) => {
    const payment = paymentGateway.findRecord(request.params.id);
    if (!payment) {
      return reply.callNotFound();
    }
    const amount = formatMoney(payment.amountMinor, payment.currency);
    return reply
      .type('text/html; charset=utf-8')
      .send(templates.render('page', { ...payment, amount }));
  });

  app.post(
    '/dev/checkout/:id/:status(^succeeded|failed|pending$)',
    ROUTE_OPTIONS,
    async ({ params: { id, status } }) => {
      if (paymentGateway.findRecord(id)?.status === 'pending') {
        await completeCardPayment(app, { id }, status);
      }
      return {};
    },
  );
}

/** Reloads the gateway's memory from the database, so that payments from an earlier run can be paid and refunded. */
export async function restoreFakePayments({ context }) {
  const { db, config, paymentGateway } = context;
  const payments = await db('payments')
    .join('purchases', 'purchases.id', 'payments.purchaseId')
    .join('users', 'users.id', 'purchases.buyerId')
    .select('payments.*', 'name', 'email', 'phone')
    .whereNot('payments.status', 'abandoned');
  for (const {
    id,
    status,
    amountMinor,
    currency,
    name,
    email,
    phone,
  } of payments) {
    await paymentGateway.createCheckout({
      reference: id,
      amountMinor,
      currency,
      customer: { name, email, phone },
      returnUrl: `${config.PUBLIC_URL}/payments/${id}/return`,
    });
    paymentGateway.updateRecord(id, { status });
  }
}
