export const CheckoutView = null;
