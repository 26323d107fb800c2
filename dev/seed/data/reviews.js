/** Each creates a pickup order for the listing with that `title`, and reviews it. */
export const ORDER_REVIEWS = [
  {
    title: 'Sidama coffee, 1 kg',
    buyerKey: 'youssef',
    daysAgo: 26,
    stars: 5,
    body: 'Roasted four days before it reached me. Blueberry and jasmine, exactly as Tsehay promised. My team now expects it at every stand-up.',
  },
  {
    title: 'Idanre Hills print, A3',
    buyerKey: 'olayemi',
    daysAgo: 24,
    stars: 5,
    body: 'I print for a living and I checked the registration with a loupe. All four colours sit where they should.',
    reply: 'From you that means a lot. The blue took eleven test pulls.',
  },
  {
    title: 'Clay water pot',
    buyerKey: 'tunde',
    daysAgo: 20,
    stars: 3,
    body: 'Keeps water cool through a whole day without light, but the lid had a chip and I had to ask twice for the pickup address.',
    reply:
      'I am sorry, Tunde. We now wrap the lids in straw, and a new one is on its way to you.',
  },
  {
    title: 'Acacia honey, 500 g',
    buyerKey: 'claudine',
    daysAgo: 19,
    stars: 5,
    body: 'Pale, runny and not cut with syrup. My mother did the matchstick test and ordered two more.',
  },
  { title: 'Acacia honey, 500 g', buyerKey: 'nakato', daysAgo: 15, stars: 4 },
  {
    title: 'Idanre Hills print, A3',
    buyerKey: 'marie',
    daysAgo: 14,
    stars: 4,
    body: 'Très belle impression, papier épais. The green is darker than in the photograph, which suits my office anyway.',
  },
  {
    title: 'Sidama coffee, 1 kg',
    buyerKey: 'thabo',
    daysAgo: 12,
    stars: 4,
    body: 'Wonderful beans. They come whole, so borrow a grinder first.',
  },
  {
    title: 'Idanre Hills print, A3',
    buyerKey: 'tunde',
    daysAgo: 9,
    stars: 5,
    body: 'A present for my father, who climbed those steps as a boy. He found his old school on it and would not stop talking.',
  },
  {
    title: 'Carved sabar drum',
    buyerKey: 'aminata',
    daysAgo: 7,
    stars: 5,
    body: 'Came tuned, with spare pegs and a stick. The neighbours have noticed.',
  },
  {
    title: 'Indigo wrap dress',
    buyerKey: 'wanjiru',
    daysAgo: 6,
    stars: 5,
    body: 'She asked for three measurements and it fits perfectly. Washed twice and the dye has stayed on the dress.',
  },
  {
    title: 'Bolga market basket',
    buyerKey: 'kwame',
    daysAgo: 1,
    stars: 5,
    body: 'Carried six yams home from Makola and the handle did not stretch.',
  },
];

/** Reviews of the completed sessions in mentors.js. */
export const SESSION_REVIEWS = [
  {
    mentorKey: 'wanjiru',
    menteeKey: 'nakato',
    stars: 5,
    body: 'I had only class projects and was ashamed of them. Wanjiru showed me which one tells a story, and I had my first interview nine days later.',
    reply: 'You did the work, Nakato. Tell me how the second round goes!',
  },
  {
    mentorKey: 'wanjiru',
    menteeKey: 'kwame',
    stars: 5,
    body: 'We cut my portfolio from sixty photographs to fourteen. It hurt, and she was right about every one.',
  },
  {
    mentorKey: 'idrissa',
    menteeKey: 'fuseina',
    stars: 5,
    body: 'He found the right customs code for grass baskets in five minutes. I had been about to pay duty as furniture.',
  },
  {
    mentorKey: 'idrissa',
    menteeKey: 'baraka',
    stars: 4,
    body: 'Very clear on timber certificates. Thirty minutes was too short, so send your questions ahead.',
  },
  {
    mentorKey: 'youssef',
    menteeKey: 'tunde',
    stars: 5,
    body: 'Harder than the real interview, which is the point.',
  },
  { mentorKey: 'halima', menteeKey: 'tsehay', stars: 5 },
  {
    mentorKey: 'amara',
    menteeKey: 'kwame',
    stars: 5,
    body: 'Amara shared her own proposal and told me to double my price. The client said yes the same afternoon.',
  },
];
