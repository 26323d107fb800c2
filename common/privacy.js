/** The number of days within which a deleted account's personal data is erased. */
export const ERASURE_DEADLINE_DAYS = 30;

/** What deleting an account ends immediately, in the order in which the confirmation lists it. */
export const DELETION_EFFECTS = [
  'orders',
  'bookings',
  'lateBookings',
  'pitches',
  'events',
  'listings',
  'postings',
  'applications',
];
