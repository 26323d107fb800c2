// Each message is [hoursAgo, member key, text]. A fourth element makes it a room post with likes and comments.
export const ROOMS = {
  Relocation: {
    readerKeys: [
      'tunde',
      'aminata',
      'grace',
      'youssef',
      'nakato',
      'marie',
      'kwame',
      'staff',
    ],
    messages: [
      [
        27,
        'thabo',
        'Offer signed! I start in Nairobi in March. Which neighbourhoods have reliable power?',
      ],
      [
        26.5,
        'claudine',
        'Congratulations, Thabo. Wherever you look, ask whether the building has a backup generator before you pay a deposit.',
      ],
      [
        1.9,
        'idrissa',
        'Has anyone moved to Kigali on a remote contract? What should I budget for rent?',
      ],
      [
        1.85,
        'wanjiru',
        'I did last year. I wrote down everything I spent in the first three months.',
      ],
      [
        1.8,
        'wanjiru',
        'My first 90 days in Kigali: rent, data, transport and what I would skip.',
        {
          likerKeys: [
            'amara',
            'idrissa',
            'claudine',
            'thabo',
            'tunde',
            'grace',
            'nakato',
          ],
          comments: {
            claudine:
              'Kicukiro is far cheaper than Kiyovu, and the fibre is just as good.',
            idrissa:
              'Saving this. Did your landlord ask for three months up front?',
          },
        },
      ],
      [
        1.45,
        'amara',
        'This is just what I needed. Did you open a local bank account?',
      ],
      [1.4, 'wanjiru', 'Yes, in my second week.'],
    ],
  },
  Freelancing: {
    readerKeys: ['wanjiru', 'thabo', 'nakato', 'baraka', 'marie'],
    messages: [
      [
        9,
        'kwame',
        'A client wants the raw files from a wedding shoot at no extra cost. How do you say no nicely?',
      ],
      [
        8.8,
        'amara',
        'I never say no. I say “of course, here is the price for that”.',
      ],
      [
        5.2,
        'aminata',
        'Same here. Since I put it in the quote as an option, half my clients buy it.',
      ],
      [
        5.1,
        'tunde',
        'And take 50% before you start. I learnt that one the hard way.',
      ],
      [
        0.4,
        'kwame',
        'Update: I sent the price and they paid within the hour 🙌🏾',
      ],
    ],
  },
  Creatives: {
    readerKeys: ['kwame', 'wanjiru', 'baraka'],
    messages: [
      [
        52,
        'olayemi',
        'We have two free seats at Saturday’s adire workshop in Abeokuta. Bring clothes you don’t love.',
      ],
      [
        51,
        'fuseina',
        'I wish I were closer! Does indigo hold on elephant grass?',
      ],
      [
        50,
        'olayemi',
        'It does if you scour it first. Send me a bundle and we’ll test it.',
      ],
      [30, 'amara', 'Keep one seat for me, please.'],
    ],
  },
  Jobs: {
    readerKeys: [
      'tunde',
      'thabo',
      'aminata',
      'idrissa',
      'olayemi',
      'claudine',
      'marie',
      'kwame',
      'halima',
    ],
    messages: [
      [
        20,
        'nakato',
        'First interview on Thursday. What do I say when they ask about my salary expectations?',
      ],
      [
        19.5,
        'amira',
        'Ask for their range first. Most of us who hire have one written down.',
      ],
      [
        19,
        'youssef',
        'And if they insist, give a range whose bottom you would be happy with.',
      ],
    ],
  },
  Tech: {
    readerKeys: [
      'claudine',
      'nakato',
      'wanjiru',
      'amira',
      'idrissa',
      'aminata',
    ],
    messages: [
      [
        14,
        'tunde',
        'My app takes 11 seconds to open on a Tecno Spark. Where would you look first?',
      ],
      [
        13.6,
        'youssef',
        'Measure a release build before you change anything. Then look at what you import at start-up.',
      ],
      [13, 'thabo', 'Ours was one 3 MB JSON file of postcodes.'],
    ],
  },
  Business: {
    readerKeys: ['fuseina', 'halima', 'baraka', 'olayemi', 'amira'],
    messages: [
      [
        40,
        'tsehay',
        'Is anyone shipping to London next month? I have half a pallet of coffee and would share the cost.',
      ],
      [38, 'grace', 'I can receive it in Peckham and store it for a week.'],
      [
        37,
        'idrissa',
        'Get the certificate of origin now. That is what holds most small shipments up.',
      ],
    ],
  },
  Funding: {
    readerKeys: ['claudine', 'fuseina', 'tsehay', 'baraka', 'grace'],
    messages: [
      [
        70,
        'halima',
        'What worked for our cold room pitch: one photo, one number and a date. Nobody read the long version.',
      ],
    ],
  },
  Agribusiness: {
    readerKeys: ['tsehay', 'idrissa', 'claudine'],
    messages: [
      [
        33,
        'halima',
        'Plastic crates instead of raffia baskets cut our tomato losses on the Kano to Lagos road by half.',
      ],
    ],
  },
  Scholarships: {
    readerKeys: ['tunde', 'marie'],
    messages: [
      [
        60,
        'nakato',
        'Would anyone swap personal statements this weekend? I’ll read yours closely.',
      ],
    ],
  },
};
