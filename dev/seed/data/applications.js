/** `steps` maps each later status to the number of hours ago at which it was reached. */
export const APPLICATIONS = [
  {
    applicantKey: 'amara',
    jobTitle: 'UX Researcher',
    hoursAgo: 560,
    steps: { withdrawn: 500 },
    coverNote:
      'I ran 40 interviews with market traders for a savings app, most of them by voice note. I would work with an Arabic-speaking interpreter.',
  },
  {
    applicantKey: 'baraka',
    jobTitle: 'Field Agent Coordinator',
    hoursAgo: 150,
    steps: { viewed: 140 },
    coverNote:
      'I grew up on a bean farm near Arusha and have trained six apprentices. I have my own motorbike and know the villages on the Moshi road.',
  },
  {
    applicantKey: 'amara',
    jobTitle: 'Mobile App Designer',
    hoursAgo: 122,
    steps: { viewed: 96, shortlisted: 3 },
    hasCv: true,
    coverNote:
      'I designed an agent banking app that is used outdoors all day, and cut its failed transfers by a fifth with larger targets and higher contrast.',
  },
  {
    applicantKey: 'thabo',
    jobTitle: 'Junior Data Analyst',
    hoursAgo: 110,
    steps: { viewed: 100, shortlisted: 70, hired: 20 },
    hasCv: true,
    coverNote:
      'I built a stock forecast for eleven spaza shops from photographed till slips. It halved their expired bread, and I can walk you through the SQL.',
  },
  {
    applicantKey: 'amara',
    jobTitle: 'Design Systems Lead',
    hoursAgo: 50,
    steps: { viewed: 27 },
    hasCv: true,
    coverNote:
      'I built and maintained a 60-component library for three product teams in Lagos, and wrote the guide that new engineers read on their first day.',
  },
  {
    applicantKey: 'nakato',
    jobTitle: 'Customer Support Agent',
    hoursAgo: 30,
    steps: { viewed: 22 },
    coverNote:
      'I staffed the student help desk at Makerere for two years, in Luganda and English. My mother pays for her own panel in instalments, so I know the questions.',
  },
  {
    applicantKey: 'tunde',
    jobTitle: 'React Native Developer',
    hoursAgo: 4,
    hasCv: true,
    coverNote:
      'I wrote the offline queue for a vaccination app used in 300 rural clinics. It has synced two million records without a duplicate.',
  },
  {
    applicantKey: 'amara',
    jobTitle: 'Brand Illustrator',
    hoursAgo: 2,
    coverNote:
      'I have screen-printed my own patterns for four years and illustrated labels for two Lagos spice brands. I would love to learn from your archive.',
  },
  {
    applicantKey: 'marie',
    jobTitle: 'Product Designer',
    hoursAgo: 1.8,
    steps: { rejected: 1 },
    coverNote:
      'I am moving from translation into content design and have rewritten the screens of two mobile money apps for first-time readers.',
  },
  {
    applicantKey: 'kwame',
    jobTitle: 'Product Designer',
    hoursAgo: 1.5,
    steps: { viewed: 1 },
    coverNote:
      'I have photographed cocoa farmers for six years and designed the ordering app of their cooperative last season. It now takes 300 orders a month.',
  },
  {
    applicantKey: 'nakato',
    jobTitle: 'Product Designer',
    hoursAgo: 0.5,
    hasCv: true,
    coverNote:
      'For my final project I tested a matooke price checker with 22 farmers in Masaka and redesigned it three times. I learn fast and I love field work.',
  },
];
