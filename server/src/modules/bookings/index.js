import {
  isMentorProfileHidden,
  isParticipant,
  lockBooking,
} from './queries.js';
import { registerBookingRoutes } from './routes.js';
import { fetchMessageRecipientId, listBookingReminders } from './service.js';
import { confirmBooking } from './status.js';
import { expireUnpaidBookings, finalizeEndedBookings } from './tasks.js';

export default async function registerBookingsModule(app) {
  const { purchaseTypes, reportTargets, directThreadReasons, reminderSources } =
    app.context;
  registerBookingRoutes(app);
  app.periodicTasks.push(expireUnpaidBookings, finalizeEndedBookings);

  purchaseTypes.set('booking', {
    lockTarget: lockBooking,
    confirmTarget: confirmBooking,
    isItemHidden: isMentorProfileHidden,
    canDispute: ({ clock }, booking) =>
      clock.getCurrentTime() >= booking.startAt,
  });
  reportTargets.set('booking', {
    table: 'bookings',
    authorColumn: 'menteeId',
    textColumn: 'note',
    canView: (db, { viewerId, row }) => isParticipant(row, viewerId),
  });
  directThreadReasons.set('booking', fetchMessageRecipientId);
  reminderSources.set('booking_reminder', listBookingReminders);
}
