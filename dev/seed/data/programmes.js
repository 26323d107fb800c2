/** In an application, `steps` maps each later status to the number of days ago at which it was reached. */
export const PROGRAMMES = [
  {
    providerKey: 'claudine',
    logo: 'sun',
    daysAgo: 30,
    remainingDays: 4,
    isVerified: true,
    values: {
      kind: 'scholarship',
      title: 'Women in Solar Scholarship',
      organisationName: 'Izuba Energy',
      award: 'Full fees and RWF 90,000 a month',
      eligibility:
        'Women aged 18 to 35 from any African country who have finished secondary school. You need no electrical experience, but you must be comfortable on a ladder.',
      description:
        'Twelve seats on a nine-month installer certificate in Kigali, with travel and a shared room covered. The last three months are on real roofs with our crews. Nine of last year’s twelve now work in solar.',
      requiredDocuments: ['School certificate', 'Reference letter'],
    },
    applications: [
      {
        applicantKey: 'halima',
        daysAgo: 21,
        steps: { shortlisted: 6 },
        statement:
          'I run three solar cold rooms in Kano and wait up to a week for a technician each time an inverter trips. I want to fix them myself and train the women who manage each site.',
      },
      {
        applicantKey: 'marie',
        daysAgo: 14,
        steps: { declined: 5 },
        statement:
          'I interpret at energy conferences and would like to understand the equipment that I describe. I could attend in the evenings only.',
      },
      {
        applicantKey: 'fuseina',
        daysAgo: 8,
        statement:
          'Our cooperative stops weaving at sunset because the village has no line. I have saved for two panels and want to learn to wire all eighteen homes safely.',
      },
      {
        applicantKey: 'nakato',
        daysAgo: 1,
        statement:
          'My mother’s panel sat dead for five months over a loose fuse. I fixed it from a video, then fixed four neighbours’. I would like to do this properly, for a living.',
      },
    ],
  },
  {
    providerKey: 'olayemi',
    logo: 'artist-palette',
    daysAgo: 18,
    remainingDays: 16,
    isVerified: true,
    values: {
      kind: 'sponsorship',
      title: 'Indigo Makers Grant',
      organisationName: 'Adire Studio',
      award: '₦1,500,000 and studio space',
      eligibility:
        'Textile, print and pattern makers in West Africa who have sold their own work for at least a year.',
      description:
        'Three makers get six months at our dye pits in Abeokuta, money for materials and a stand at our December show in Lagos. You keep all rights to your designs.',
      requiredDocuments: ['Portfolio', 'Budget'],
    },
    applications: [
      {
        applicantKey: 'amara',
        daysAgo: 10,
        steps: { shortlisted: 1 },
        statement:
          'I screen-print Lagos bus-stop signs as repeat patterns and sold 140 posters last year. With the grant I would move them onto cloth, using cassava-paste resist in place of plastic ink.',
      },
    ],
  },
  {
    providerKey: 'grace',
    daysAgo: 2,
    remainingDays: 23,
    values: {
      kind: 'sponsorship',
      title: 'First Export Fund',
      organisationName: 'Peckham Diaspora Traders',
      award: '£800 towards freight',
      eligibility:
        'Craft businesses of up to 20 people that have never shipped a wholesale order abroad.',
      description:
        'Eleven London shopkeepers pool money each year to pay for five first shipments. We also check your labels and paperwork before anything leaves.',
      requiredDocuments: ['Price list'],
    },
  },
  {
    providerKey: 'youssef',
    logo: 'bar-chart',
    daysAgo: 9,
    remainingDays: 38,
    isVerified: true,
    values: {
      kind: 'scholarship',
      title: 'Evening Data School',
      organisationName: 'Atlas Ledger',
      award: 'Fees, a laptop and data',
      eligibility:
        'Anyone in Africa who is 17 or older, uses spreadsheets at work and can study eight hours a week. Taught in English and French.',
      description:
        'Twenty weeks of SQL and statistics. Every lesson can be downloaded in under 30 MB.',
    },
    applications: [
      {
        applicantKey: 'amara',
        daysAgo: 3,
        statement:
          'I design savings apps but have to ask an analyst whether my changes worked. I scored 55% on the data assessment and would like to answer my own questions.',
      },
    ],
  },
  {
    providerKey: 'tsehay',
    logo: 'hot-beverage',
    daysAgo: 1,
    remainingDays: 72,
    values: {
      kind: 'scholarship',
      title:
        'Coffee Grader Certificate for the Sons and Daughters of Smallholder Growers',
      organisationName: 'Sidama Highland Coffee',
      award: 'Exam fees and six weeks’ lodging in Addis Ababa',
      eligibility:
        'Your family farms under five hectares of coffee in Ethiopia, Kenya, Rwanda or Uganda.',
      requiredDocuments: ['Cooperative letter'],
    },
  },
  {
    providerKey: 'claudine',
    logo: 'toolbox',
    daysAgo: 90,
    remainingDays: -40,
    isVerified: true,
    values: {
      kind: 'sponsorship',
      title: 'Workshop Power Grant',
      organisationName: 'Izuba Energy',
      award: 'A 3 kW solar kit, installed',
      eligibility:
        'Workshops that lose at least a day a week to power cuts and train at least one apprentice.',
    },
    applications: [
      {
        applicantKey: 'baraka',
        daysAgo: 70,
        steps: { shortlisted: 38, awarded: 30 },
        statement:
          'The grid in Bagamoyo fails most afternoons, so my two apprentices sand by hand. Steady power would let us finish twice as many stools and take on a third.',
      },
      {
        applicantKey: 'amara',
        daysAgo: 55,
        steps: { declined: 35 },
        statement:
          'My exposure unit needs eight unbroken minutes of power, and I lose one screen in three to cuts. I teach two students from Yaba on Saturdays.',
      },
    ],
  },
];
