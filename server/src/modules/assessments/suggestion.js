import { extractSearchTokens } from '../../lib/search.js';

// Search tokens in English and French.
const KEYWORDS_BY_TRACK = {
  frontend:
    /^(front(end)?|web|react|vue|angular|javascript|typescript|html|css)$/,
  design:
    /^(design(er)?|ux|ui|figma|illustrat(or|ion|eur)|graphiste|prototyping)$/,
  sales:
    /^(sales|salesperson|ventes?|vendeur|vendeuse|commerciale?|negotiation)$/,
  data: /^(data|donnees|analyste?|analytics|sql|excel|statistics)$/,
  marketing: /^(market(ing|er)|seo|social|copywrit(ing|er)|advertising)$/,
  support: /^(support|customer|helpdesk|clientele|teleconseiller)$/,
};

function findMatchingTrack(text) {
  const tokens = extractSearchTokens(text);
  return Object.keys(KEYWORDS_BY_TRACK).find(track =>
    tokens.some(token => KEYWORDS_BY_TRACK[track].test(token)),
  );
}

/** Returns the track that matches a job's title or, failing that, the first matching skill. Otherwise null. */
export function suggestTrack({ title, skills }) {
  return [title, ...skills].map(findMatchingTrack).find(Boolean) ?? null;
}
