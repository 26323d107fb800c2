import jwt from '@fastify/jwt';
import fastifyPlugin from 'fastify-plugin';
import { ForbiddenError, UnauthorizedError } from '../lib/errors.js';

const ACCESS_TOKEN_TTL = '1h';

function verifyAccessToken(app, accessToken) {
  try {
    return app.jwt.verify(accessToken);
  } catch (error) {
    throw new UnauthorizedError(
      'UNAUTHORIZED',
      `Access token is missing, invalid or expired (${error.code})`,
    );
  }
}

/**
 * Sets `request.user` to `{ id, sessionId, roles }`. Route `config` options:
 * `isPublic` skips authentication, `allowsIncompleteProfile` admits a new account, `role` requires that role.
 */
export default fastifyPlugin(async function registerAuthentication(app) {
  const { config, db } = app.context;
  await app.register(jwt, {
    secret: config.AUTH_SECRET,
    sign: { expiresIn: ACCESS_TOKEN_TTL },
  });
  app.context.signAccessToken = sessionId => app.jwt.sign({ sid: sessionId });

  app.decorate(
    'authenticateToken',
    async (accessToken, { allowsIncompleteProfile, role } = {}) => {
      const { sid: sessionId } = verifyAccessToken(app, accessToken);
      // The session is read on every request, so that revocation takes effect at once in every process.
      const user = await db('sessions')
        .join('users', 'users.id', 'sessions.userId')
        .where({ 'sessions.id': sessionId, suspendedAt: null, deletedAt: null })
        .first('users.id', 'roles', 'profileCompletedAt');
      if (!user) {
        throw new UnauthorizedError(
          'UNAUTHORIZED',
          'The session of the access token has ended',
        );
      }
      if (!user.profileCompletedAt && !allowsIncompleteProfile) {
        throw new ForbiddenError(
          'PROFILE_INCOMPLETE',
          'Set name, country and dob with PATCH /me first',
        );
      }
      if (role && !user.roles.includes(role)) {
        throw new ForbiddenError(
          'ROLE_REQUIRED',
          `User ${user.id} lacks the role ${role}`,
        );
      }
      return { id: user.id, sessionId, roles: user.roles };
    },
  );

  app.addHook('onRequest', async (request, reply) => {
    const routeConfig = request.routeOptions.config;
    if (request.is404 || routeConfig.isPublic) {
      return;
    }
    // The HTTP cache of a phone outlives sign-out, so it must not hold account data.
    reply.header('cache-control', 'no-store');
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
    request.user = await app.authenticateToken(accessToken, routeConfig);
  });
});
