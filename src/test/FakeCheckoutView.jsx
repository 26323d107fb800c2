export const FakeCheckoutView = null;
