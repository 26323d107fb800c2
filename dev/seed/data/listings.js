/** Oldest first. Each of `pictures` is an emoji name and a gradient. */
export const LISTINGS = [
  {
    sellerKey: 'idrissa',
    daysAgo: 40,
    pictures: [['office-building', 'sky']],
    kind: 'property',
    title: 'Dry warehouse, 200 m²',
    priceMinor: 450000,
    priceUnit: 'month',
    description:
      'Ten minutes from the port gate, with a loading bay, a night guard and a roof that stayed dry through the last rainy season.',
  },
  {
    sellerKey: 'halima',
    daysAgo: 38,
    kind: 'property',
    title: 'Irrigated farm, 12 hectares',
    priceMinor: 8500000000,
    description:
      'On the Kura canal, with a borehole, a packing shed and a certificate of occupancy. Viewings on Saturdays.',
  },
  {
    sellerKey: 'idrissa',
    daysAgo: 36,
    kind: 'service',
    title: 'Shared container to Marseille',
    priceMinor: 185000,
    priceUnit: 'from',
    description:
      'Priced per pallet, customs paperwork included. We sail every second Thursday and the crossing takes nine days.',
  },
  {
    sellerKey: 'kwame',
    daysAgo: 34,
    kind: 'service',
    title: 'Catalogue photo session',
    priceMinor: 120000,
    priceUnit: 'day',
    description:
      'Up to twenty products on white, three angles each, edited and sent to your phone the same evening.',
  },
  {
    sellerKey: 'amara',
    daysAgo: 32,
    kind: 'service',
    title: 'Logo and packaging design',
    priceMinor: 15000000,
    priceUnit: 'from',
    description:
      'Three directions, two rounds of changes and files that your printer can open. About two weeks from brief to delivery.',
  },
  {
    sellerKey: 'tsehay',
    daysAgo: 31,
    pictures: [['hot-beverage', 'mint']],
    title: 'Sidama coffee, 1 kg',
    category: 'food',
    priceMinor: 140000,
    deliveryFeeMinor: 60000,
    stock: 60,
    description:
      'A natural lot from Bensa that tastes of blueberry and cocoa. Roasted on the Monday before it ships.',
  },
  {
    sellerKey: 'baraka',
    daysAgo: 30,
    pictures: [['chair', 'sand']],
    title: 'Dhow-wood chair',
    category: 'home',
    priceMinor: 18500000,
    stock: 2,
    description:
      'Made from a dhow that sailed to Zanzibar for thirty years. Pegged joints, no nails, and a little blue paint left on the back.',
  },
  {
    sellerKey: 'amara',
    daysAgo: 29,
    pictures: [['framed-picture', 'mint']],
    title: 'Idanre Hills print, A3',
    category: 'home',
    priceMinor: 1800000,
    deliveryFeeMinor: 350000,
    stock: 25,
    description:
      'Five colours, pulled by hand on cotton paper, signed and numbered out of 50. It ships rolled in a tube.',
  },
  {
    sellerKey: 'halima',
    daysAgo: 27,
    pictures: [['amphora', 'lilac']],
    title: 'Clay water pot',
    category: 'crafts',
    priceMinor: 1250000,
    deliveryFeeMinor: 400000,
    stock: 7,
    description:
      'A randa from the potters of Dawakin Tofa. It holds twelve litres and keeps them cool with no electricity.',
  },
  {
    sellerKey: 'wanjiru',
    daysAgo: 26,
    pictures: [['honey-pot', 'leaf']],
    title: 'Acacia honey, 500 g',
    category: 'food',
    priceMinor: 95000,
    deliveryFeeMinor: 40000,
    stock: 40,
    description:
      "Raw honey from my mother's hives in Baringo, strained once and never heated. It may set in cold weather.",
  },
  {
    sellerKey: 'idrissa',
    daysAgo: 12,
    pictures: [['long-drum', 'clay']],
    title: 'Carved sabar drum',
    category: 'music',
    priceMinor: 45000,
    deliveryFeeMinor: 7500,
    stock: 3,
    description:
      'Dimb wood and goatskin, carved in the Médina and tuned with seven pegs. It comes with its stick and a cloth bag.',
  },
  {
    sellerKey: 'olayemi',
    daysAgo: 9,
    pictures: [['dress', 'sky']],
    title: 'Indigo wrap dress',
    category: 'fashion',
    priceMinor: 3850000,
    deliveryFeeMinor: 300000,
    stock: 9,
    description:
      'Cotton adire, dipped six times in Abeokuta. It fits sizes 10 to 16 and has pockets. Wash it alone the first time.',
  },
  {
    sellerKey: 'fuseina',
    daysAgo: 2,
    pictures: [
      ['basket', 'sand'],
      ['basket', 'leaf'],
    ],
    title: 'Bolga market basket',
    category: 'crafts',
    priceMinor: 32000,
    deliveryFeeMinor: 6000,
    stock: 14,
    description:
      'Three days of weaving in elephant grass, with a goat leather handle. It is 40 cm across and carries a full week of shopping.\n\nIt travels folded: wet it, shape it and leave it in the sun.',
  },
  {
    sellerKey: 'amara',
    daysAgo: 5,
    pictures: [['headphone', 'lilac']],
    kind: 'declutter',
    title: 'Wireless headphones',
    category: 'electronics',
    priceMinor: 2200000,
    deliveryFeeMinor: 200000,
    description:
      'One year old. The battery still lasts a working week, and the cable and pouch are included.',
  },
  {
    sellerKey: 'kwame',
    daysAgo: 3,
    pictures: [['bicycle', 'mint']],
    kind: 'declutter',
    title: 'City bicycle, 7 gears',
    category: 'other',
    priceMinor: 85000,
    description:
      'New tyres and brake pads in October. The bell is loud and the saddle has one small tear.',
  },
  {
    sellerKey: 'tunde',
    daysAgo: 1,
    pictures: [['books', 'clay']],
    kind: 'declutter',
    title: 'WAEC science textbooks',
    category: 'books',
    priceMinor: 0,
    description:
      'Physics, chemistry and further maths, with my notes in pencil. They got me through, so pass them on when you are done.',
  },
];

export const SELLERS = {
  amara: { city: 'Lagos', currency: 'NGN' },
  baraka: { city: 'Bagamoyo', currency: 'TZS' },
  fuseina: { city: 'Bolgatanga', currency: 'GHS' },
  halima: { city: 'Kano', currency: 'NGN' },
  idrissa: { city: 'Dakar', currency: 'XOF' },
  kwame: { city: 'Accra', currency: 'GHS' },
  olayemi: { city: 'Abeokuta', currency: 'NGN' },
  tsehay: { city: 'Hawassa', currency: 'ETB' },
  tunde: { city: 'Lagos', currency: 'NGN' },
  wanjiru: { city: 'Nairobi', currency: 'KES' },
};
