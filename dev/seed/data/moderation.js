// These members exist only to be reported, so that the other seeds stay untouched by moderation.
export const REPORTED_MEMBERS = {
  visadesk: {
    name: 'Global Visa Desk',
    headline: 'Guaranteed jobs abroad',
    country: 'NG',
    roles: ['employer'],
  },
  dealz: {
    name: 'Kelvin Dealz',
    headline: 'Phones and laptops at warehouse prices',
    country: 'KE',
    roles: ['seller'],
  },
  forex: {
    name: 'Forex Mentor Prince',
    headline: 'I turn $50 into $500',
    country: 'ZA',
  },
};

export const VISA_JOB = {
  title: 'Hotel staff in Canada, no interview',
  type: 'full',
  remote: false,
  country: 'CA',
  salaryText: 'CAD 6,500 a month',
  description:
    'Forty places, visa and flight included. No experience or passport needed to start.\n\nPay the ₦85,000 processing fee by Friday to keep your place, then send us the code that we text to your phone.',
};

export const PHONE_LISTING = {
  kind: 'product',
  category: 'electronics',
  title: 'Flagship phone and laptop bundle, sealed',
  description:
    'Customs auction stock, so there is no receipt. Do not order here: send half by mobile money and my rider brings both today.',
  priceMinor: 900000,
  currency: 'KES',
  stock: 25,
  city: 'Nairobi',
  offersDelivery: true,
  offersPickup: false,
};

export const VISA_PODCAST = {
  kind: 'podcast',
  title: 'The embassy secret that agents hide',
  body: 'How to get a bank statement that shows any balance you like, in 48 hours.',
};

export const CRITICAL_POST =
  'Unpopular opinion: most paid bootcamps here are not worth the fees. I learned more in three months of free material and one real client.';

export const FOREX_POSTS = [
  'Send $50 today and receive $500 on Monday. Only 7 slots left in my VIP signals group.',
  'My last post was deleted by jealous people. The offer stands: $50 becomes $500. Inbox me.',
];
