import { useState } from 'react';
import { translateError } from '../../api/errors';
import { useStartPayment, useVerifyPurchase } from '../../api/purchases';

/** Opens and closes the hosted checkout of a purchase. `payment` is set while it is open. */
export function useCheckout(purchaseId) {
  const [payment, setPayment] = useState(null);
  const [error, setError] = useState(null);
  const startPayment = useStartPayment(purchaseId);
  const verifyPurchase = useVerifyPurchase(purchaseId);

  function openCheckout() {
    setError(null);
    startPayment.mutate(undefined, {
      onSuccess: setPayment,
      onError: setError,
    });
  }

  function verifyPayment() {
    setError(null);
    verifyPurchase.mutate(undefined, { onError: setError });
  }

  // Closing the checkout does not determine the outcome, so the server queries the gateway.
  function closeCheckout() {
    setPayment(null);
    verifyPayment();
  }

  return {
    payment,
    errorMessage: error && translateError(error),
    isOpening: startPayment.isPending,
    isVerifying: verifyPurchase.isPending,
    openCheckout,
    closeCheckout,
    verifyPayment,
  };
}
