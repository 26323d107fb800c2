// Oldest first. `pictures` maps an emoji name to its gradient, and `comments` maps a member key to their text.
export const POSTS = [
  {
    authorKey: 'staff',
    type: 'post',
    hoursAgo: 200,
    likeCount: 17,
    body: 'A reminder from the community team: no real employer charges you to apply, and nobody from Dandali will ever ask for your sign-in code. If someone does, tap the three dots and report it.',
  },
  {
    authorKey: 'amara',
    type: 'work',
    hoursAgo: 170,
    likeCount: 12,
    pictures: { 'artist-palette': 'lilac' },
    body: 'Two-colour posters for a highlife night in Yaba. Eighty prints, all pulled by hand on my balcony.',
    comments: {
      olayemi:
        'That registration is very tight for a balcony. Which mesh are you using?',
      amara: '90T, and a lot of masking tape.',
    },
  },
  {
    authorKey: 'idrissa',
    type: 'post',
    hoursAgo: 140,
    likeCount: 15,
    body: 'Five things to check before your first shipment leaves the workshop:\n\n1. The invoice and the packing list show the same count.\n2. Every carton has the buyer’s phone number on it.\n3. You know your HS code. Look it up at trade.example.org/hs-codes\n4. Anything made of wood or grass has a fumigation certificate.\n5. You have agreed in writing who pays the duty.\n\nNumber five has ended more friendships than the other four together.',
    comments: {
      grace:
        'As the person at the other end: yes to all of this, especially the phone number.',
      fuseina: 'Where can I get the fumigation certificate in Tamale?',
      idrissa: 'Ask at the plant protection office. Allow three days.',
    },
  },
  {
    authorKey: 'claudine',
    type: 'work',
    hoursAgo: 120,
    likeCount: 16,
    pictures: { school: 'sky', 'light-bulb': 'sand' },
    body: 'School number 61, in Nyamagabe. The head teacher switched on the lights herself, and evening revision starts on Monday.',
    comments: {
      halima: 'Which batteries did you settle on? Mine hate the Kano heat.',
    },
  },
  {
    authorKey: 'marie',
    type: 'question',
    hoursAgo: 98,
    likeCount: 4,
    body: 'Interpreters and translators: when a conference is cancelled the night before, do you charge the full day or half?',
    comments: {
      youssef:
        'We pay contractors the full day inside 48 hours. Put it on the quote and nobody argues.',
    },
  },
  {
    authorKey: 'aminata',
    type: 'post',
    hoursAgo: 76,
    likeCount: 9,
    body: 'Petit conseil : mettez le prix sur la photo. Une cliente à Cocody a arrêté le « prix en privé » et ses commandes ont doublé en trois semaines.',
  },
  {
    authorKey: 'amara',
    type: 'work',
    hoursAgo: 60,
    likeCount: 14,
    pictures: { 'mobile-phone': 'mint' },
    body: 'A savings app for market women in Onitsha. We replaced the balance chart with a tin that fills up, and weekly deposits rose by a third.',
    comments: {
      wanjiru:
        'Lead your portfolio with this one. The before and after tells the whole story.',
      nakato: 'How many people did you test it with?',
    },
  },
  {
    authorKey: 'tsehay',
    type: 'post',
    hoursAgo: 44,
    likeCount: 11,
    pictures: { 'hot-beverage': 'clay' },
    body: 'Cupped 46 lots from Sidama today. The best came from a grandmother with half a hectare who has never tasted her own export grade. I am driving back on Sunday with a flask.',
  },
  {
    authorKey: 'nakato',
    type: 'question',
    hoursAgo: 30,
    likeCount: 13,
    body: 'Every junior role asks for two years of experience. What did you put on your CV before anyone had hired you?',
    comments: {
      thabo:
        'I did the stock sheets of my aunt’s shop for free and wrote it up like a proper project, with numbers.',
      wanjiru:
        'Three small, real projects beat any certificate. Book a session and we will go through yours.',
      amira:
        'Apply anyway. I write “two years” and then hire the best cover note.',
    },
  },
  {
    authorKey: 'amara',
    type: 'question',
    hoursAgo: 22,
    likeCount: 6,
    body: 'A client in Berlin wants to pay in euros. Do you quote in their currency or in naira, with the rate moving every week?',
    comments: {
      tsehay: 'Always in theirs, and make the quote valid for 14 days only.',
    },
  },
  {
    authorKey: 'kwame',
    type: 'work',
    hoursAgo: 9,
    likeCount: 10,
    pictures: {
      handbag: 'lilac',
      'womans-sandal': 'sand',
      'womans-hat': 'mint',
      sunglasses: 'clay',
    },
    body: 'A whole catalogue for a boutique in Osu, shot with one window and a white bedsheet. The power was off all afternoon and it made no difference.',
    comments: {
      aminata: 'These would sell by themselves. Do you travel to Abidjan?',
    },
  },
  {
    authorKey: 'baraka',
    type: 'work',
    hoursAgo: 4,
    likeCount: 8,
    pictures: { chair: 'leaf', sailboat: 'sky', 'carpentry-saw': 'sand' },
    body: 'This chair spent forty years at sea as part of a dhow. My apprentice Juma cut every joint.',
  },
  {
    authorKey: 'tunde',
    type: 'question',
    hoursAgo: 1.5,
    likeCount: 7,
    body: 'How much deposit do you ask from a new remote client before you start?',
    comments: {
      amara:
        'Half up front, and the rest before I hand over the files. Good clients never blink.',
      youssef:
        'From the hiring side: 30% is easy to approve, while 50% needs a second signature. Weekly milestones suit both of us.',
      kwame:
        'I learnt this after a whole wedding. No deposit, no date in the diary.',
      thabo:
        'Start with a small paid trial. You find out how they pay before it matters.',
    },
  },
  {
    authorKey: 'fuseina',
    type: 'work',
    hoursAgo: 0.2,
    likeCount: 18,
    pictures: { basket: 'sand' },
    body: 'Forty Bolga baskets packed for my first order from abroad. Three weeks of weaving!',
    comments: {
      grace: 'The shop window in Peckham is cleared and waiting for them.',
      idrissa: 'Bravo! Keep a copy of the packing list on your phone.',
    },
  },
];
