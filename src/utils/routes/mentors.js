export const MENTOR_ROUTES = {
  list: 'Mentors', // { beginnerFriendly? }
  detail: 'Mentor', // { mentorId }
  setup: 'MentorSetup',
};

export const BOOKING_ROUTES = {
  create: 'BookSession', // { mentorId }
  list: 'Bookings',
  detail: 'Booking', // { bookingId }
  call: 'Call', // { bookingId }
};
