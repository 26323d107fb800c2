export const BANK_ACCOUNTS = {
  amara: {
    bankName: 'Zenith Bank',
    accountNumber: '0040000017',
    accountName: 'Amara Chidinma Okafor',
  },
  tunde: {
    bankName: 'Access Bank',
    accountNumber: '0690000031',
    accountName: 'Babatunde Bakare',
  },
  aminata: {
    bankName: 'Ecobank Côte d’Ivoire',
    accountNumber: 'CI00CI0590100100000000004200',
    accountName: 'Aminata Koné',
  },
};

/** Used items that were delivered to Grace, and the withdrawals that followed. */
export const SALES = [
  {
    sellerKey: 'amara',
    daysAgo: 26,
    picture: 'camera',
    listing: {
      title: 'Mirrorless camera with 35 mm lens',
      description:
        'Shot two years of client work on it. Comes with a spare battery.',
      priceMinor: 18600000,
      currency: 'NGN',
    },
    withdrawals: [
      {
        daysAgo: 20,
        coins: 6000,
        accountName: 'Amara Designs',
        status: 'rejected',
        note: 'The bank has this account under your full name, not Amara Designs. Please send the request again with that name.',
      },
      { daysAgo: 18, coins: 6000, status: 'paid', note: 'ZEN-NIP-4417-0082' },
      { daysAgo: 1, coins: 4500 },
    ],
  },
  {
    sellerKey: 'aminata',
    daysAgo: 15,
    picture: 'printer',
    listing: {
      title: 'Label printer',
      description: 'Prints shipping labels from a phone. Three rolls included.',
      priceMinor: 32000,
      currency: 'XOF',
    },
    withdrawals: [{ daysAgo: 3, coins: 5000, status: 'approved' }],
  },
  {
    sellerKey: 'tunde',
    daysAgo: 4,
    picture: 'laptop',
    listing: {
      title: '14-inch laptop, 8 GB',
      description:
        'I learnt to code on this. The battery lasts about three hours.',
      priceMinor: 24500000,
      currency: 'NGN',
    },
    withdrawals: [{ daysAgo: 0.2, coins: 15000 }],
  },
];

export const DISPUTED_SALE = {
  sellerKey: 'thabo',
  daysAgo: 9,
  picture: 'guitar',
  listing: {
    title: 'Acoustic guitar with bag',
    description: 'Warm sound, new strings, one small scratch on the back.',
    priceMinor: 145000,
    currency: 'ZAR',
  },
  reason:
    'It arrived with a crack along the neck and will not stay in tune. The box had no padding.',
  response:
    'It left me in one piece, wrapped in two blankets. I have opened a claim with the courier.',
};

export const UNREFUNDED_SALE = {
  sellerKey: 'thabo',
  daysAgo: 2,
  picture: 'headphone',
  listing: {
    title: 'Studio headphones',
    description: 'Closed back, with new ear pads and both cables.',
    priceMinor: 65000,
    currency: 'ZAR',
  },
};
