import { notificationPreferencesSchema } from '@dandali/common/notifications.js';
import { profileUpdateSchema } from '@dandali/common/profile.js';
import { z } from 'zod';
import { disableRole, enableRole } from './roles.js';
import { getAccount, updateProfile } from './service.js';

const accountSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  name: z.string().nullable(),
  country: z.string().nullable(),
  dob: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  headline: z.string(),
  bio: z.string(),
  skills: z.array(z.string()),
  roles: z.array(z.string()),
  talentVisible: z.boolean(),
  language: z.string(),
  referralCode: z.string(),
  isProfileComplete: z.boolean(),
  coinBalance: z.int(),
  cartListingIds: z.array(z.string()),
  currency: z.string(),
  paymentCurrency: z.string().nullable(),
  exchangeRates: z.record(z.string(), z.int()),
  notificationPreferences: notificationPreferencesSchema,
  unreadNotificationCount: z.int(),
  createdAt: z.date(),
});

export function registerAccountRoutes(app) {
  const { context } = app;
  const response = { 200: accountSchema };

  app.get(
    '/me',
    { config: { allowsIncompleteProfile: true }, schema: { response } },
    request => getAccount(context, { userId: request.user.id }),
  );

  app.patch(
    '/me',
    {
      config: { allowsIncompleteProfile: true },
      schema: { body: profileUpdateSchema, response },
    },
    request =>
      updateProfile(context, {
        userId: request.user.id,
        changes: request.body,
      }),
  );

  const roleRouteSchema = {
    params: z.object({ role: z.string().regex(/^[a-z]+$/) }),
    response,
  };

  app.put('/me/roles/:role', { schema: roleRouteSchema }, ({ user, params }) =>
    enableRole(context, { userId: user.id, role: params.role }),
  );

  app.delete(
    '/me/roles/:role',
    { schema: roleRouteSchema },
    ({ user, params }) =>
      disableRole(context, { userId: user.id, role: params.role }),
  );
}
