import { randomUUID } from 'node:crypto';
import {
  findMember,
  pickItem,
  pickRow,
  recordWrite,
  sendAsUser,
} from './requests.js';

async function sendWebhook(simulation, paymentId) {
  const { paymentGateway, sendRequest } = simulation;
  const isPaid = paymentGateway.findRecord(paymentId).status === 'succeeded';
  const { rawBody, headers } = paymentGateway.buildWebhook(paymentId);
  const { statusCode, body } = await sendRequest({
    method: 'POST',
    url: '/payments/webhook',
    headers,
    payload: rawBody,
  });
  if (statusCode !== 200) {
    throw new Error(
      `The webhook for ${paymentId} returned ${statusCode}: ${body}`,
    );
  }
  if (isPaid) {
    recordWrite(simulation, 'payments', { id: paymentId, status: 'succeeded' });
  }
}

/** A successful charge is final at the gateway, whereas a failed one may still succeed. */
function updateCharge({ paymentGateway }, paymentId, changes) {
  if (paymentGateway.findRecord(paymentId).status !== 'succeeded') {
    paymentGateway.updateRecord(paymentId, changes);
  }
}

async function startPayment(simulation, { targetIndex }) {
  const purchase = await pickRow(
    simulation.db('purchases').where({ status: 'unpaid' }),
    targetIndex,
  );
  if (!purchase) {
    return null;
  }
  const buyer = findMember(simulation, purchase.buyerId);
  const payment = await sendAsUser(
    simulation,
    buyer,
    `POST /purchases/${purchase.id}/payments`,
    { idempotencyKey: randomUUID() },
  );
  recordWrite(simulation, 'payments', payment);
  return payment && { ...payment, buyer, purchaseId: purchase.id };
}

async function payWithWebhook(simulation, step) {
  const payment = await startPayment(simulation, step);
  if (payment) {
    updateCharge(simulation, payment.id, {
      status: 'succeeded',
      refundOutcome: step.percent > 85 ? 'failed' : 'succeeded',
    });
    await sendWebhook(simulation, payment.id);
  }
}

/** The buyer's return from the checkout, or else polling, must find the payment. */
async function payWithoutWebhook(simulation, step) {
  const startTime = simulation.clock.getCurrentTime();
  const payment = await startPayment(simulation, step);
  // A concurrent step may have declined the payment, after which only a webhook can settle it.
  if (simulation.paymentGateway.findRecord(payment?.id)?.status !== 'pending') {
    return;
  }
  updateCharge(simulation, payment.id, { status: 'succeeded' });
  // A concurrent clock jump may have ended the seven days of polling.
  if (step.flag || simulation.clock.getCurrentTime() > startTime) {
    await sendAsUser(
      simulation,
      payment.buyer,
      `POST /purchases/${payment.purchaseId}/verify`,
    );
  }
}

async function payWrongAmount(simulation, step) {
  const payment = await startPayment(simulation, step);
  if (payment) {
    updateCharge(simulation, payment.id, {
      status: 'succeeded',
      amountMinor: payment.amountMinor - 1,
    });
    await sendWebhook(simulation, payment.id);
  }
}

async function declinePayment(simulation, step) {
  const payment = await startPayment(simulation, step);
  if (payment) {
    updateCharge(simulation, payment.id, { status: 'failed' });
    await sendWebhook(simulation, payment.id);
  }
}

/** Completes an earlier checkout, whose purchase may have expired or been paid since, or repeats its webhook. */
async function payEarlierCheckout(simulation, { targetIndex }) {
  const payment = await pickRow(
    simulation.db('payments').whereNotNull('checkoutUrl'),
    targetIndex,
  );
  if (payment) {
    updateCharge(simulation, payment.id, { status: 'succeeded' });
    await sendWebhook(simulation, payment.id);
  }
}

function loseGatewayReply({ paymentGateway }, { targetIndex }) {
  const methods = ['createCheckout', 'getPayment', 'createRefund', 'getRefund'];
  paymentGateway.loseNextReply(pickItem(methods, targetIndex));
}

export const PAYMENT_OPERATIONS = [
  [startPayment, 2],
  [payWithWebhook, 20],
  [payWithoutWebhook, 4],
  [payWrongAmount, 1],
  [declinePayment, 3],
  [payEarlierCheckout, 4],
  [loseGatewayReply, 2],
];
