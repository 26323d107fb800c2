import { languageSchema } from '@dandali/common/languages.js';
import { z } from 'zod';

const languageSettingSchema = z.object({ language: languageSchema });

async function setUserLanguage({ db }, { userId, language }) {
  await db('users').where({ id: userId }).update({ language });
  return { language };
}

export default async function registerLanguagesModule(app) {
  // Not part of PATCH /me, which counts as a profile edit for moderation.
  app.put(
    '/me/language',
    {
      schema: {
        body: languageSettingSchema,
        response: { 200: languageSettingSchema },
      },
    },
    request =>
      setUserLanguage(app.context, {
        userId: request.user.id,
        ...request.body,
      }),
  );
}
