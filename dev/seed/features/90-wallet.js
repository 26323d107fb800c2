import { createTestOrder } from '../../testing/fixtures/orders.js';
import {
  exhaustRefundAttempts,
  openTestDispute,
} from '../../testing/fixtures/payments.js';
import {
  BANK_ACCOUNTS,
  DISPUTED_SALE,
  SALES,
  UNREFUNDED_SALE,
} from '../data/wallet.js';

async function seedSale(
  { app, callApi, members, setHoursAgo, uploadPicture },
  { sellerKey, daysAgo, picture, listing },
  status,
) {
  const seller = members[sellerKey];
  setHoursAgo(daysAgo * 24);
  await callApi(seller, 'PUT', '/me/roles/seller');
  const { order } = await createTestOrder(app, {
    ...listing,
    kind: 'declutter',
    category: 'electronics',
    images: [await uploadPicture(seller, picture)],
    seller,
    buyer: members.grace,
    status,
  });
  return order;
}

async function seedWithdrawal(
  { callApi, members, setHoursAgo },
  memberKey,
  { daysAgo, status, note, ...values },
) {
  setHoursAgo(daysAgo * 24);
  const { id } = await callApi(members[memberKey], 'POST', '/withdrawals', {
    ...BANK_ACCOUNTS[memberKey],
    ...values,
  });
  const path = `/staff/withdrawals/${id}`;
  if (status === 'paid') {
    await callApi(members.staff, 'PATCH', path, { status: 'approved' });
  }
  if (status) {
    setHoursAgo((daysAgo - 1) * 24);
    await callApi(members.staff, 'PATCH', path, { status, note });
  }
}

async function seedDispute(seed) {
  const { app, callApi, members, setHoursAgo } = seed;
  const { sellerKey, reason, response } = DISPUTED_SALE;
  const { id } = await seedSale(seed, DISPUTED_SALE, 'shipped');
  setHoursAgo(20);
  await openTestDispute(app, members.grace, id, reason);
  await callApi(
    members[sellerKey],
    'PUT',
    `/purchases/${id}/dispute/response`,
    { response },
  );
}

async function seedFailedRefund(seed) {
  const { id, purchase } = await seedSale(seed, UNREFUNDED_SALE, 'paid');
  await seed.callApi(seed.members.grace, 'POST', `/orders/${id}/cancel`, {});
  await exhaustRefundAttempts(seed.app, { id: purchase.paymentId });
}

export default async function seedWallet(seed) {
  for (const sale of SALES) {
    await seedSale(seed, sale, 'delivered');
    for (const withdrawal of sale.withdrawals) {
      await seedWithdrawal(seed, sale.sellerKey, withdrawal);
    }
  }
  await seedDispute(seed);
  await seedFailedRefund(seed);
}
