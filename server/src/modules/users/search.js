import { buildSearchVector } from '../../lib/search.js';

export function buildUserSearchVector({ name, headline, skills }) {
  return buildSearchVector([name, headline, ...skills]);
}
