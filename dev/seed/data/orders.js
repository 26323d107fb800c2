export const ADDRESSES = {
  amara: {
    phone: '0803 000 0042',
    country: 'NG',
    city: 'Lagos',
    directions: '14 Hughes Avenue, Yaba. Blue door above the pharmacy.',
  },
  grace: {
    phone: '020 7946 0042',
    country: 'GB',
    city: 'London',
    directions: 'Unit 6, Rye Lane Arcade, Peckham',
    postcode: 'SE15 4ST',
  },
  kwame: {
    phone: '024 400 0042',
    country: 'GH',
    city: 'Accra',
    directions: 'Green gate behind the timber market',
  },
};

/** Oldest first. An order is shipped a day after it is placed, and received three days later. */
export const ORDERS = [
  {
    buyerKey: 'amara',
    title: 'Acacia honey, 500 g',
    qty: 2,
    daysAgo: 21,
    status: 'delivered',
  },
  {
    buyerKey: 'amara',
    title: 'Clay water pot',
    daysAgo: 10,
    status: 'refunded',
  },
  {
    buyerKey: 'grace',
    title: 'Carved sabar drum',
    daysAgo: 8,
    status: 'delivered',
  },
  {
    buyerKey: 'grace',
    title: 'Idanre Hills print, A3',
    qty: 2,
    daysAgo: 6,
    status: 'shipped',
    trackingNote:
      'Sent by registered post in one tube. It takes about nine days.',
  },
  {
    buyerKey: 'amara',
    title: 'Indigo wrap dress',
    daysAgo: 2,
    status: 'shipped',
    trackingNote: 'On the morning bus to Jibowu. Ask for waybill 4471.',
  },
  {
    buyerKey: 'amara',
    title: 'Sidama coffee, 1 kg',
    daysAgo: 0.5,
    status: 'paid',
  },
  {
    buyerKey: 'kwame',
    title: 'Idanre Hills print, A3',
    daysAgo: 0.1,
    status: 'paid',
  },
];

export const CART_TITLES = ['WAEC science textbooks', 'Bolga market basket'];
