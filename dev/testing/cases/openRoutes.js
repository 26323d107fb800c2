// The routes and socket events that access.test.js exempts from a check.

/** Routes that need no access token. */
export const PUBLIC_ROUTES = [
  'GET /config',
  'GET /health',
  'GET /ping',
  'GET /openapi.json',
  'POST /auth/request-code',
  'POST /auth/verify',
  'POST /auth/refresh',
  'GET /logo.svg',
  'GET /delete-account',
  'POST /delete-account/code',
  'POST /delete-account/review',
  'POST /delete-account/export',
  'POST /delete-account/confirm',
  'GET /media/audio/:id',
  'GET /media/image/:id',
  'POST /payments/webhook',
  'GET /payments/:id/return',
  'POST /payments/:id/return',
];

/** Parameterised routes that any member may call: they read published content or write the caller's own rows. */
export const SHARED_ROUTES = [
  'GET /users/:id',
  'PUT /me/roles/:role',
  'PUT /me/track-record/:part',
  'PUT /me/blocks/:id',
  'DELETE /me/blocks/:id',
  'PATCH /me/notification-preferences/:category',
  'GET /posts/:id',
  'PUT /posts/:id/like',
  'DELETE /posts/:id/like',
  'GET /posts/:id/comments',
  'POST /posts/:id/comments',
  'GET /rooms/:id',
  'PUT /rooms/:id/membership',
  'DELETE /rooms/:id/membership',
  'GET /jobs/:id',
  'POST /jobs/:id/applications',
  'PUT /me/saved-jobs/:id',
  'DELETE /me/saved-jobs/:id',
  'POST /assessments/:track/attempts',
  'GET /mentors/:id',
  'GET /businesses/:id',
  'POST /businesses/:id/enquiries',
  'GET /listings/:id',
  'PUT /cart/items/:id',
  'DELETE /cart/items/:id',
  'GET /reviews/:id',
  'GET /pitches/:id',
  'GET /pitches/:id/updates',
  'POST /pitches/:id/backings',
  'GET /programmes/:id',
  'POST /programmes/:id/applications',
  'GET /contents/:id',
  'PUT /contents/:id/rsvp',
  'DELETE /contents/:id/rsvp',
];

/** Socket events that affect only the sender's own subscriptions or rows. */
export const SHARED_EVENTS = ['feed:watch', 'notification:sync', 'room:leave'];
