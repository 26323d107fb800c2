export const PITCH_NOTIFICATION_TYPES = {};
