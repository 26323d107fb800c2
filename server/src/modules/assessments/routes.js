import { answersSchema, trackSchema } from '@dandali/common/assessments.js';
import { z } from 'zod';
import { createPageSchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentResponse } from '../../lib/schemas.js';
import { getRequestLanguage } from '../../lib/translation.js';
import {
  getAttempt,
  saveAnswers,
  startAttempt,
  submitAttempt,
} from './attempts.js';
import { listAssessments } from './service.js';

const resultSchema = z.object({
  id: z.string(),
  score: z.int().nullable(),
  passed: z.boolean().nullable(),
  takenAt: z.date(),
  nextAttemptAt: z.date(),
});

const assessmentSchema = z.object({
  id: z.string(),
  track: trackSchema,
  passMark: z.int(),
  status: z.enum(['available', 'in_progress', 'completed']),
  badgeScore: z.int().nullable(),
  lastAttempt: resultSchema.nullable(),
});

const attemptSchema = resultSchema.extend({
  track: trackSchema,
  passMark: z.int(),
  remainingMs: z.int(),
  questions: z.array(
    z.object({ prompt: z.string(), options: z.array(z.string()) }),
  ),
  answers: z.array(z.int().nullable()),
});

export function registerAssessmentRoutes(app) {
  const { context } = app;

  app.get(
    '/assessments',
    { schema: { response: { 200: createPageSchema(assessmentSchema) } } },
    request => listAssessments(context, { userId: request.user.id }),
  );

  app.post(
    '/assessments/:track/attempts',
    {
      schema: {
        params: z.object({ track: trackSchema }),
        response: { 201: attemptSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return startAttempt(context, {
        userId: request.user.id,
        track: request.params.track,
        language: getRequestLanguage(request),
      });
    },
  );

  app.get(
    '/assessment-attempts/:id',
    { schema: { params: idParamsSchema, response: { 200: attemptSchema } } },
    request =>
      getAttempt(context, {
        userId: request.user.id,
        attemptId: request.params.id,
      }),
  );

  app.patch(
    '/assessment-attempts/:id',
    {
      schema: {
        params: idParamsSchema,
        body: z.object({ answers: answersSchema }),
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await saveAnswers(context, {
        userId: request.user.id,
        attemptId: request.params.id,
        answers: request.body.answers,
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/assessment-attempts/:id/submit',
    {
      schema: {
        params: idParamsSchema,
        body: z.object({ answers: answersSchema.optional() }),
        response: { 200: attemptSchema },
      },
    },
    request =>
      submitAttempt(context, {
        userId: request.user.id,
        attemptId: request.params.id,
        answers: request.body.answers,
      }),
  );
}
