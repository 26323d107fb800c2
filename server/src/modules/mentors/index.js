import { refundMentorBookings } from '../bookings/cancellation.js';
import { createMentorProfile } from './profiles.js';
import { registerMentorRoutes } from './routes.js';

async function handleModerationChange(context, trx, mentor) {
  if (mentor.moderationStatus === 'removed') {
    await refundMentorBookings(context, trx, mentor.id);
  }
}

export default async function registerMentorsModule(app) {
  registerMentorRoutes(app);
  app.context.roleInitializers.set('mentor', createMentorProfile);
  app.context.reportTargets.set('mentor', {
    table: 'mentorProfiles',
    authorColumn: 'id',
    textColumn: 'about',
    detailColumns: ['topics'],
    onStatusChange: handleModerationChange,
  });
}
