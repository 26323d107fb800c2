import {
  notificationChannelsSchema,
  notificationPreferencesSchema,
  OPTIONAL_CATEGORY_NAMES,
} from '@dandali/common/notifications.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { authorSchema } from '../users/authors.js';
import { updateNotificationPreferences } from './preferences.js';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './service.js';

const notificationSchema = z.object({
  id: z.string(),
  type: z.string(),
  params: z.record(z.string(), z.unknown()),
  actor: authorSchema.nullable(),
  isRead: z.boolean(),
  createdAt: z.date(),
});
const unreadCountResponse = { 200: z.object({ unreadCount: z.int() }) };

export function registerNotificationRoutes(app) {
  const { context } = app;

  app.get(
    '/notifications',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    request =>
      listNotifications(context, { userId: request.user.id, ...request.query }),
  );

  app.post(
    '/notifications/read',
    { schema: { response: unreadCountResponse } },
    request => markAllNotificationsRead(context, { userId: request.user.id }),
  );

  app.post(
    '/notifications/:id/read',
    { schema: { params: idParamsSchema, response: unreadCountResponse } },
    request =>
      markNotificationRead(context, {
        userId: request.user.id,
        notificationId: request.params.id,
      }),
  );

  app.patch(
    '/me/notification-preferences/:category',
    {
      schema: {
        params: z.object({ category: z.enum(OPTIONAL_CATEGORY_NAMES) }),
        body: notificationChannelsSchema,
        response: {
          200: z.object({
            notificationPreferences: notificationPreferencesSchema,
          }),
        },
      },
    },
    request =>
      updateNotificationPreferences(context, {
        userId: request.user.id,
        category: request.params.category,
        channels: request.body,
      }),
  );
}
