export const PAYMENT_ROUTES = {
  payment: 'Payment', // { purchaseIds, invalidatedKeys?, nextRoute?: { name, params } }
  receipt: 'Receipt', // { purchaseId }
};
