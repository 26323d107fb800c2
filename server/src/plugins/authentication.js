import jwt from '@fastify/jwt';
import DataLoader from 'dataloader';
import fastifyPlugin from 'fastify-plugin';
import { compileQuery } from '../lib/compiledQueries.js';
import { ForbiddenError, UnauthorizedError } from '../lib/errors.js';

const ACCESS_TOKEN_TTL = '1h';
const MAX_SESSION_BATCH_SIZE = 100;

const fetchSessionUsers = compileQuery((db, { sessionIds }) =>
  db('sessions')
    .join('users', 'users.id', 'sessions.userId')
    // The subquery hides the length of the array from the planner, so that one plan serves every batch.
    .whereRaw('sessions.id = ANY((SELECT ?::uuid[])::uuid[])', [sessionIds])
    .where({ suspendedAt: null, deletedAt: null })
    .select('users.id', 'roles', 'profileCompletedAt', {
      sessionId: 'sessions.id',
    }),
);

/**
 * Reads the sessions of the requests that arrive in one turn of the event loop in one statement.
 * Nothing is cached, so revocation takes effect immediately in every process.
 */
function createSessionUserLoader(db) {
  async function loadUsers(sessionIds) {
    const users = await fetchSessionUsers(db, { sessionIds });
    return sessionIds.map(id => users.find(user => user.sessionId === id));
  }
  return new DataLoader(loadUsers, {
    cache: false,
    maxBatchSize: MAX_SESSION_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
}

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
  const sessionUserLoader = createSessionUserLoader(db);

  app.decorate(
    'authenticateToken',
    async (accessToken, { allowsIncompleteProfile, role } = {}) => {
      const { sid: sessionId } = verifyAccessToken(app, accessToken);
      const user = await sessionUserLoader.load(sessionId);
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

  app.decorate('authenticateRequest', request => {
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
    return app.authenticateToken(accessToken, request.routeOptions.config);
  });

  app.addHook('onRequest', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    // The HTTP cache of a phone outlives sign-out, so it must not hold account data.
    reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    request.user = await app.authenticateRequest(request);
  });
});
