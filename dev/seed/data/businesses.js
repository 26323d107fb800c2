/** Keyed by owner. `logo` is an emoji name and a gradient. */
export const BUSINESSES = {
  marie: {
    name: 'Cabinet Tchoumbou-Essomba Interpreting and Certified Translation',
    category: 'professional',
    country: 'CM',
    city: 'Yaoundé',
    description:
      'Certified French and English translation of contracts, diplomas and court papers, stamped and returned within three working days. Conference interpreting anywhere in Central Africa.',
  },
  claudine: {
    name: 'Izuba Energy',
    category: 'technology',
    country: 'RW',
    city: 'Kigali',
    openingHours: 'Monday to Friday, 07:30 to 17:00',
    description:
      'We size, install and maintain solar systems for schools, clinics and shops. Every installation includes two years of service visits and a phone number that an engineer answers.',
  },
  amara: {
    name: 'Amara Prints',
    category: 'design',
    country: 'NG',
    city: 'Lagos',
    openingHours: 'Tuesday to Saturday, 10:00 to 18:00',
    logo: ['artist-palette', 'clay'],
    description:
      'A design and screen-printing studio in Yaba. Logos, packaging and app screens on weekdays, hand-pulled posters on Saturdays.\n\nSend a photo of what you sell and I will tell you what I would change first, free of charge.',
  },
  kwame: {
    name: 'One Window Studio',
    category: 'design',
    country: 'GH',
    city: 'Accra',
    openingHours: 'By appointment',
    description:
      'Catalogue photos for people who sell online. Bring twenty products to Osu in the morning and have edited pictures by evening. Weddings and outdoorings at weekends.',
  },
  baraka: {
    name: 'Jahazi Woodworks',
    category: 'crafts',
    country: 'TZ',
    city: 'Bagamoyo',
    openingHours: 'Monday to Saturday, 08:00 to 17:00',
    description:
      'Stools, tables and doors made from retired dhows. The nail holes and the old blue paint stay in. We build to your measurements and deliver to Dar es Salaam on Fridays.',
  },
  halima: {
    name: 'Ɗanƙoli Farm Foods',
    category: 'agriculture',
    country: 'NG',
    city: 'Kano',
    openingHours: 'Every day, 06:00 to 19:00',
    description:
      'Dried tomatoes, hibiscus and pepper from 90 family farms around Kura, graded and packed within a day of harvest. Wholesale sacks for restaurants and small packs for homes.',
  },
  tsehay: {
    name: 'Sidama Highland Coffee',
    category: 'food',
    country: 'ET',
    city: 'Hawassa',
    openingHours: 'Monday to Saturday, 08:30 to 17:30',
    logo: ['hot-beverage', 'leaf'],
    description:
      'Washed and natural coffee from 240 growers, each lot cupped and traceable to its village. Roasters can ask for 300 g samples before they commit to a sack.',
  },
  idrissa: {
    name: 'Sahel Freight',
    category: 'logistics',
    country: 'SN',
    city: 'Dakar',
    openingHours: 'Monday to Friday, 08:00 to 18:00',
    description:
      'Shared containers from Dakar to Marseille every second Thursday, trucks to Bamako every week, and dry warehouse space by the port. We do the customs paperwork, from one pallet up.',
  },
  olayemi: {
    name: 'Adire Studio',
    category: 'fashion',
    country: 'NG',
    city: 'Abeokuta',
    openingHours: 'Monday to Saturday, 09:00 to 17:00',
    description:
      'Indigo cloth dyed in the same Itoku compound since 1958. We sell by the yard, sew to measure and design patterns for weddings, choirs and brands.',
  },
  fuseina: {
    name: 'Bolga Weavers Cooperative',
    category: 'crafts',
    country: 'GH',
    city: 'Bolgatanga',
    openingHours: 'Every day except market day',
    logo: ['basket', 'sand'],
    description:
      'Eighteen women weaving elephant grass into baskets, fans and lampshades. Each piece carries the name of its weaver. Shops can order their own colours from 20 pieces.',
  },
};
