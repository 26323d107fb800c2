function buildWindows(weekdays, startTime, endTime, durationMin) {
  return weekdays.map(weekday => ({
    weekday,
    startTime,
    endTime,
    durationMin,
  }));
}

export const MENTORS = {
  wanjiru: {
    topics: ['Portfolios', 'Interviews', 'Product design'],
    about:
      'I read about forty design portfolios a month, and most lose me on the first screen for reasons that take ten minutes to fix.\n\nSend one project before we meet. We will rewrite its opening together, and you will leave knowing what to cut. No degree or paid work needed: my first case study was a menu for my aunt’s café.',
    beginnerFriendly: true,
    priceCoins: 400,
    priceMinor: 52000,
    currency: 'KES',
    timeZone: 'Africa/Nairobi',
    slots: [
      ...buildWindows([1, 2, 4, 5], '11:00', '12:00', 30),
      ...buildWindows([1, 2, 4, 5], '18:00', '20:00', 30),
      ...buildWindows([2, 4], '18:00', '20:00', 60),
    ],
  },
  idrissa: {
    topics: ['Exporting', 'Customs', 'Pricing'],
    about:
      'Your first pallet to Europe needs five documents, and one wrong code can leave it at the port for a month. Tell me what you sell and where it is going, and we will work out the paperwork and the real landed cost. In French, Wolof or English.',
    beginnerFriendly: true,
    priceCoins: 250,
    priceMinor: 1500,
    currency: 'XOF',
    timeZone: 'Africa/Dakar',
    slots: buildWindows([1, 3, 6], '08:00', '10:00', 30),
  },
  youssef: {
    topics: ['Interviews', 'System design', 'Remote work'],
    about:
      'A full mock interview for mid-level and senior engineers: forty minutes of system design, then twenty of the feedback that a hiring panel would write but never send you.',
    beginnerFriendly: false,
    priceCoins: 1800,
    priceMinor: 1800,
    currency: 'USD',
    timeZone: 'Africa/Casablanca',
    slots: buildWindows([2, 4, 7], '10:00', '13:00', 60),
  },
  halima: {
    topics: ['Agribusiness', 'Bookkeeping', 'Grants'],
    about:
      'Someone helped me with my first grant budget for nothing, so I do the same. Bring your figures, even if they are in an exercise book. Hausa or English, and audio only is fine.',
    beginnerFriendly: true,
    timeZone: 'Africa/Lagos',
    slots: buildWindows([3, 7], '16:30', '18:00', 30),
  },
  thabo: {
    topics: ['Excel', 'SQL', 'Career change'],
    about:
      'I went from a supermarket till to data analysis in two years, studying on the taxi to work. I can plan your first three months of learning, or untangle the spreadsheet that runs your business.',
    beginnerFriendly: true,
    priceCoins: 150,
    timeZone: 'Africa/Johannesburg',
    slots: buildWindows([1, 2, 3, 4], '19:00', '21:00', 30),
  },
  grace: {
    topics: ['Wholesale', 'Pricing', 'Packaging'],
    about:
      'I buy from thirty makers and turn down ten times as many. Show me your line sheet and I will tell you what a London shop would pay, and what would stop us from reordering.',
    beginnerFriendly: false,
    priceMinor: 1200,
    currency: 'GBP',
    timeZone: 'Europe/London',
    slots: buildWindows([1], '18:00', '21:00', 60),
  },
  marie: {
    topics: ['Conference interpreting', 'Legal translation', 'Freelancing'],
    about:
      'Being bilingual is where the job starts. We practise ten minutes of consecutive interpreting, then talk about accreditation, day rates and how to get on an agency’s list.',
    beginnerFriendly: true,
    priceCoins: 600,
    timeZone: 'Africa/Douala',
    slots: buildWindows([5, 6], '14:00', '17:00', 60),
  },
  amara: {
    topics: ['Figma', 'Freelancing', 'User research'],
    about:
      'Going freelance as a designer? I will share the proposal, contract and deposit terms that I use, and how to run user research when the client has no budget for it.',
    beginnerFriendly: true,
    priceCoins: 300,
    priceMinor: 450000,
    currency: 'NGN',
    timeZone: 'Africa/Lagos',
    slots: buildWindows([2, 4, 6], '17:00', '19:00', 30),
  },
};

/**
 * Each books the mentor's first free slot from `dayOffset` days after now, by card unless it is free.
 * `outcome` is what happens afterwards.
 */
export const BOOKINGS = [
  {
    mentorKey: 'wanjiru',
    menteeKey: 'nakato',
    dayOffset: -40,
    outcome: 'completed',
  },
  {
    mentorKey: 'idrissa',
    menteeKey: 'fuseina',
    dayOffset: -35,
    outcome: 'completed',
  },
  {
    mentorKey: 'wanjiru',
    menteeKey: 'kwame',
    dayOffset: -32,
    outcome: 'completed',
  },
  {
    mentorKey: 'youssef',
    menteeKey: 'tunde',
    dayOffset: -28,
    outcome: 'completed',
  },
  {
    mentorKey: 'idrissa',
    menteeKey: 'baraka',
    dayOffset: -25,
    outcome: 'completed',
  },
  {
    mentorKey: 'grace',
    menteeKey: 'amara',
    dayOffset: -24,
    outcome: 'cancelled',
  },
  {
    mentorKey: 'halima',
    menteeKey: 'tsehay',
    dayOffset: -20,
    outcome: 'completed',
  },
  {
    mentorKey: 'idrissa',
    menteeKey: 'amara',
    dayOffset: -16,
    outcome: 'missed',
  },
  {
    mentorKey: 'amara',
    menteeKey: 'kwame',
    dayOffset: -12,
    outcome: 'completed',
    note: 'I want to offer catalogue layouts with my product shoots. What should I charge?',
  },
  {
    mentorKey: 'wanjiru',
    menteeKey: 'amara',
    dayOffset: -7,
    outcome: 'completed',
    note: 'My savings app case study runs to 3,000 words. Help me find the half that matters.',
  },
  {
    mentorKey: 'amara',
    menteeKey: 'nakato',
    dayOffset: 1,
    note: 'I redesigned a boda booking flow for practice. Is it good enough to show an employer, and how do I test it with riders?',
  },
  {
    mentorKey: 'wanjiru',
    menteeKey: 'amara',
    dayOffset: 5,
    note: 'I have a final interview for a design systems role. Could we rehearse the portfolio walk-through?',
  },
];
