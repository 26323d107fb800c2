import { newMessageSchema } from '@dandali/common/messages.js';
import { idSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { getThreadChannel, subscribeToThread } from './channels.js';
import { sendMessage } from './sending.js';

const threadEventSchema = z.object({ threadId: idSchema });

export function registerThreadEvents({ context, socketEvents }) {
  socketEvents.set('room:join', {
    schema: threadEventSchema,
    handler: (socket, { threadId }) =>
      subscribeToThread(context, { socket, threadId }),
  });

  socketEvents.set('room:leave', {
    schema: threadEventSchema,
    handler: (socket, { threadId }) => socket.leave(getThreadChannel(threadId)),
  });

  socketEvents.set('message:send', {
    schema: newMessageSchema.extend(threadEventSchema.shape),
    handler: (socket, payload) =>
      sendMessage(context, { ...payload, authorId: socket.data.user.id }),
  });
}
