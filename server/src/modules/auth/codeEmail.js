import { Eta } from 'eta';
import { getTranslator } from '../../lib/translation.js';
import { VIEW_DIRECTORY } from '../../plugins/pages.js';

const eta = new Eta({ views: VIEW_DIRECTORY, cache: true });

/** Returns the subject, text and HTML of the email for a sign-in `code` that is valid for `minutes`. */
export function buildCodeEmail(language, { code, minutes }) {
  const t = getTranslator(language);
  const instructions = t('signInCode.email.instructions', { minutes });
  const footer = t('signInCode.email.footer');
  return {
    subject: t('signInCode.subject', { code }),
    text: [t('signInCode.email.sentence', { code }), instructions, footer].join(
      '\n\n',
    ),
    html: eta.render('emails/signInCode', {
      language,
      code,
      instructions,
      footer,
      heading: t('signInCode.email.heading'),
      tagline: t('layout.tagline'),
    }),
  };
}
