/** Returns the stage of the payment flow that `purchase` is in. */
export function getPaymentStage({ status, paymentStatus, refunds }) {
  if (status === 'paid' || status === 'paid_out') {
    return 'paid';
  }
  if (status !== 'unpaid') {
    return refunds.length > 0 ? 'refunded' : 'cancelled';
  }
  if (paymentStatus === 'pending' || paymentStatus === 'failed') {
    return paymentStatus;
  }
  return 'review';
}
