import { addToCart, buildOrder } from '../../testing/fixtures/orders.js';
import { payByCard } from '../../testing/fixtures/payments.js';
import { LISTINGS, SELLERS } from '../data/listings.js';
import { ADDRESSES, CART_TITLES, ORDERS } from '../data/orders.js';

async function seedListing(
  { callApi, members, setHoursAgo, uploadPicture },
  { sellerKey, daysAgo, pictures = [], ...values },
) {
  const seller = members[sellerKey];
  setHoursAgo(daysAgo * 24);
  await callApi(seller, 'PUT', '/me/roles/seller');
  const images = await Promise.all(
    pictures.map(([emojiName, gradient]) =>
      uploadPicture(seller, emojiName, { gradient }),
    ),
  );
  const listing = await callApi(seller, 'POST', '/listings', {
    kind: 'product',
    offersPickup: true,
    offersDelivery: values.deliveryFeeMinor !== undefined,
    images,
    ...SELLERS[sellerKey],
    ...values,
  });
  return { listing, seller };
}

async function seedOrder(
  { app, callApi, members, setHoursAgo },
  { listing, seller },
  { buyerKey, qty, daysAgo, status, trackingNote },
) {
  const buyer = members[buyerKey];
  const address = { ...ADDRESSES[buyerKey], name: buyer.name };
  setHoursAgo(daysAgo * 24);
  const { id } = await callApi(
    buyer,
    'POST',
    '/orders',
    buildOrder(listing, { qty, address }),
  );
  await payByCard(app, buyer, id);
  if (status === 'refunded') {
    await callApi(buyer, 'POST', `/orders/${id}/cancel`);
  }
  if (status === 'shipped' || status === 'delivered') {
    setHoursAgo((daysAgo - 1) * 24);
    await callApi(seller, 'POST', `/orders/${id}/ship`, { trackingNote });
  }
  if (status === 'delivered') {
    setHoursAgo((daysAgo - 4) * 24);
    await callApi(buyer, 'POST', `/orders/${id}/confirm-receipt`);
  }
}

export default async function seedShop(seed) {
  const offersByTitle = new Map();
  for (const values of LISTINGS) {
    offersByTitle.set(values.title, await seedListing(seed, values));
  }
  for (const order of ORDERS) {
    await seedOrder(seed, offersByTitle.get(order.title), order);
  }
  for (const title of CART_TITLES) {
    await addToCart(
      seed.app,
      seed.members.amara,
      offersByTitle.get(title).listing,
    );
  }
}
