export const ORDER_NOTIFICATION_TYPES = {};
