import { idSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import {
  joinCall,
  leaveCall,
  recordConnection,
  relaySignal,
} from './service.js';

const callSchema = z.object({ bookingId: idSchema });
const signalSchema = callSchema.extend({ connectionId: z.string().max(64) });
const descriptionSchema = signalSchema.extend({ sdp: z.string().max(65536) });

const CALL_HANDLERS = {
  'call:join': joinCall,
  'call:connected': recordConnection,
  'call:leave': leaveCall,
};

const RELAYED_EVENT_SCHEMAS = {
  'call:offer': descriptionSchema,
  'call:answer': descriptionSchema,
  'call:ice': signalSchema.extend({
    candidate: z.object({
      candidate: z.string().max(1024),
      sdpMid: z.string().max(64).nullish(),
      sdpMLineIndex: z.int().min(0).nullish(),
    }),
  }),
  'call:media': signalSchema.extend({
    media: z.object({
      isMuted: z.boolean(),
      isCameraOn: z.boolean(),
      isAudioOnly: z.boolean(),
    }),
  }),
};

export default async function registerCallsModule(app) {
  const { context, socketEvents } = app;
  for (const [eventName, handleEvent] of Object.entries(CALL_HANDLERS)) {
    socketEvents.set(eventName, {
      schema: callSchema,
      handler: (socket, payload) => handleEvent(context, socket, payload),
    });
  }
  for (const [eventName, schema] of Object.entries(RELAYED_EVENT_SCHEMAS)) {
    socketEvents.set(eventName, {
      schema,
      handler: (socket, payload) =>
        relaySignal(context, socket, eventName, payload),
    });
  }
}
