// Amounts are in major units of the pitch's currency. A pitch without `daysAgo` stays a draft.
// Backings and updates are spread evenly between publication and the deadline or the present.
export const PITCHES = [
  {
    founderKey: 'baraka',
    title: 'A second saw for two apprentices',
    cover: ['carpentry-saw', 'sand'],
    currency: 'TZS',
    goal: 1500000,
    daysAgo: 60,
    daysLeft: -25,
    summary:
      'Neema and Juma spend half of each day waiting for me to finish with our only saw. A second table saw lets them take their own orders, and keep what they earn from them.',
    backings: {
      grace: 800000,
      wanjiru: 450000,
      amara: 130000,
      claudine: 260000,
    },
    updates: [
      'The saw is here and bolted down. Neema cut her first table top on it this morning, and it came out square.',
    ],
  },
  {
    founderKey: 'kwame',
    title: 'Photo book of Jamestown boxers',
    cover: ['boxing-glove', 'lilac'],
    currency: 'GHS',
    goal: 40000,
    daysAgo: 45,
    daysLeft: -12,
    summary:
      'I have photographed the boxing gyms of Jamestown for six years. The money prints 500 hardback copies in Accra, with one for every fighter in the book.',
    backings: { grace: 9000, amara: 400, olayemi: 3000 },
  },
  {
    founderKey: 'fuseina',
    title: 'Borehole for the dye yard',
    cover: ['droplet', 'sky'],
    currency: 'GHS',
    goal: 28000,
    daysAgo: 27,
    daysLeft: 2,
    summary:
      'We walk three kilometres for the water that we dye our grass in. A borehole with a hand pump gives eighteen weavers two hours back each day, and the school next door will share it.',
    backings: { grace: 18000, kwame: 4500, tsehay: 5000, aminata: 3100 },
    updates: [
      'We passed the goal! Anything more pays for a concrete apron and a trough for the goats.',
    ],
  },
  {
    founderKey: 'tunde',
    title:
      'Exam practice app that works without data, in Yoruba, Hausa and Igbo',
    currency: 'NGN',
    goal: 12500000,
    daysAgo: 25,
    daysLeft: 41,
    summary:
      'Ten years of past questions with worked answers, in an app under 8 MB that students can pass from phone to phone. The money pays twelve teachers to write and translate the explanations.',
    backings: { youssef: 1200000, thabo: 350000 },
  },
  {
    founderKey: 'amara',
    title: 'Saturday print school in Yaba',
    cover: ['paintbrush', 'clay'],
    currency: 'NGN',
    goal: 900000,
    daysAgo: 24,
    daysLeft: 16,
    summary:
      'Teenagers stop at my studio door every Saturday to watch the squeegee. I want to teach twenty of them to design, print and sell their own shirts.\n\nThe money buys four screens, an exposure unit and ink for a year.',
    backings: {
      olayemi: 200000,
      tunde: 50000,
      grace: 250000,
      nakato: 10000,
      wanjiru: 75000,
    },
    updates: [
      'Fourteen students have signed up already. The youngest arrived with a logo for her mother’s bread business.',
    ],
  },
  {
    founderKey: 'tsehay',
    title: 'Beehives under the coffee trees',
    cover: ['honeybee', 'sand'],
    currency: 'ETB',
    goal: 300000,
    daysAgo: 23,
    daysLeft: 23,
    summary:
      'Coffee pays once a year. Sixty hives give thirty families a second harvest in the hungry months, and the bees raise the coffee yield as well.',
    backings: { amira: 60000, idrissa: 45000, halima: 21000 },
  },
  {
    founderKey: 'claudine',
    title: 'Cargo bikes for clinic deliveries',
    cover: ['bicycle', 'mint'],
    currency: 'USD',
    goal: 3600,
    daysAgo: 22,
    daysLeft: 30,
    summary:
      'Three electric cargo bikes, charged from the clinic roofs that we have already fitted, to carry vaccines and blood samples over the hills of Rulindo.',
    backings: { amira: 700, thabo: 280 },
  },
  {
    founderKey: 'halima',
    title: 'Solar cold room for Kano',
    cover: ['tomato', 'leaf'],
    currency: 'USD',
    goal: 5000,
    daysAgo: 21,
    daysLeft: 9,
    summary:
      'A basket of tomatoes lasts two days in the Kano heat, so farmers sell at any price. In a cold room it lasts three weeks.\n\nWe have the land beside Kura market. Your backing buys twelve solar panels, the compressor and insulation for 150 crates, which farmers rent by the day.',
    backings: {
      idrissa: 1000,
      claudine: 500,
      amara: 50,
      grace: 1200,
      youssef: 600,
      tunde: 25,
      wanjiru: 325,
      amira: 400,
    },
    updates: [
      'The market association has signed a five-year lease for the plot.',
      'Claudine checked our wiring plan and saved us two batteries. Thank you!',
      'Forty-one farmers have put their names down for crates.',
      'The floor slab is poured. We paid for it ourselves, so that we can order the panels on the day this pitch ends.',
    ],
  },
  {
    founderKey: 'amara',
    title: 'Igbo alphabet picture cards',
    currency: 'NGN',
    goal: 450000,
    daysLeft: 45,
    summary:
      'Thirty-six illustrated cards, one for each letter, for nursery schools and for parents abroad.',
  },
];
