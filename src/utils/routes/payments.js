export const PAYMENT_ROUTES = {
  payment: 'Payment', // { purchaseId, invalidatedKeys?, nextRoute?: { name, params } }
  receipt: 'Receipt', // { purchaseId }
};
