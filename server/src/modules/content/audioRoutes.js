import { NotFoundError } from '../../lib/errors.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { getAudioFileName, getMediaDirectory } from '../media/storage.js';
import { findPlayableAudio } from './audio.js';

/** Returns the caller's user id, or null if the access token is missing or no longer valid. */
async function identifyViewer(app, request) {
  const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
  try {
    return (await app.authenticateToken(accessToken)).id;
  } catch (error) {
    if (error.statusCode === 401) {
      return null;
    }
    throw error;
  }
}

export function registerAudioRoutes(app) {
  const { context } = app;

  // Public, because a native player cannot replace an access token that expires in the middle of an episode.
  app.get(
    '/media/audio/:id',
    {
      config: { isPublic: true },
      compress: false,
      schema: { params: idParamsSchema },
    },
    async (request, reply) => {
      const mediaId = request.params.id;
      const viewerId = await identifyViewer(app, request);
      const audio = await findPlayableAudio(context, { viewerId, mediaId });
      if (!audio) {
        throw new NotFoundError(
          `Audio ${mediaId} not found for viewerId ${viewerId}`,
        );
      }
      return reply
        .header('cache-control', 'private, max-age=86400')
        .sendFile(
          getAudioFileName(audio.fileExtension),
          getMediaDirectory(context.config, mediaId),
          { cacheControl: false },
        );
    },
  );
}
