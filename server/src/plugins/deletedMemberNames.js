import { DEFAULT_LANGUAGE } from '@dandali/common/languages.js';
import fastifyPlugin from 'fastify-plugin';
import { getRequestLanguage, getTranslator } from '../lib/translation.js';

function getDeletedMemberName(language) {
  const t = getTranslator(language);
  return t('deletedMember');
}

// Matches `name` and the fields derived from it, such as `companyName`. It cannot match inside a member's
// text, because JSON escapes the quotation marks there.
const NAME_FIELD_PATTERN = new RegExp(
  `("\\w*[nN]ame":)"${getDeletedMemberName(DEFAULT_LANGUAGE)}"`,
  'g',
);

/** Translates "Deleted member" in JSON replies, so that serializers need no language. Register it before compression. */
export default fastifyPlugin(async function registerDeletedMemberNames(app) {
  app.addHook('onSend', (request, reply, payload, done) => {
    const language = getRequestLanguage(request);
    if (language === DEFAULT_LANGUAGE || typeof payload !== 'string') {
      done(null, payload);
      return;
    }
    done(
      null,
      payload.replace(
        NAME_FIELD_PATTERN,
        (match, field) =>
          field + JSON.stringify(getDeletedMemberName(language)),
      ),
    );
  });
});
