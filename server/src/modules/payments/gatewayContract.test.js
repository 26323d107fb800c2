import { FakePaymentGateway } from '@dandali/dev/fakes/FakePaymentGateway.js';
import { defineGatewayContractTests } from './gatewayContract.js';

const gateway = new FakePaymentGateway();

defineGatewayContractTests({
  gateway,
  payCheckout: ({ reference }) =>
    gateway.updateRecord(reference, { status: 'succeeded' }),
});
