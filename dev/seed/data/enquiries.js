// `listingKind` attaches the newest listing of that kind. `replies` alternate, starting with the owner.
export const ENQUIRIES = [
  {
    senderKey: 'thabo',
    ownerKey: 'amara',
    hoursAgo: 200,
    message: 'Do you ship posters to Johannesburg?',
    replies: [
      'Yes, rolled in a tube. It takes about nine days.',
      'Great, I will order after payday.',
      'I will keep one aside for you.',
    ],
    isClosed: true,
  },
  {
    senderKey: 'amara',
    ownerKey: 'idrissa',
    listingKind: 'service',
    hoursAgo: 76,
    message:
      'I have 60 framed prints going to a gallery in Marseille in April. Can they share a container if I get them to Dakar?',
    replies: [
      'They can. Send me the size and weight of the crate and I will hold a space for you.',
    ],
  },
  {
    senderKey: 'halima',
    ownerKey: 'amara',
    listingKind: 'service',
    hoursAgo: 28,
    contact: { contactPreference: 'phone', phone: '+2348030000042' },
    message:
      'Our dried tomato packs are going into two supermarkets in March and the label still looks homemade. Can you help?',
    replies: [
      'Congratulations! Yes. How many products, and do you need Hausa on the label too?',
      'Three products, in Hausa and English.',
      'Then I can show you two directions by next Friday. I will call tomorrow morning to talk about the pouch sizes.',
    ],
  },
  {
    senderKey: 'amara',
    ownerKey: 'olayemi',
    hoursAgo: 6,
    message:
      'Could you dye 15 yards of plain indigo for me to print on? Heavy cotton, if you have it.',
  },
  {
    senderKey: 'grace',
    ownerKey: 'amara',
    listingKind: 'product',
    hoursAgo: 3,
    contact: { contactPreference: 'email', email: 'grace@example.com' },
    message:
      'I would love to stock these in my shop in Peckham. What is your wholesale price for 25?',
  },
  {
    senderKey: 'marie',
    ownerKey: 'amara',
    hoursAgo: 0.35,
    message:
      'Bonjour! Can you design a bilingual business card that fits a very long name?',
  },
];
