import { mdiStarOutline } from './icons.js';
import { NotFoundError } from '../../lib/errors.js';
import { buildExcerpt } from '../content/articles.js';

// Keeps a page with two sections under 15 KB in a script of three bytes per character, such as Ge'ez.
const SECTION_TEXT_LENGTH = 600;

/** The items of a deleted member stay in the app, but have no public page. */
export function assertActiveAuthor({ id, isDeleted }) {
  if (isDeleted) {
    throw new NotFoundError(`Author ${id} is deleted`);
  }
}

export function describeMember({ name, headline, avatarUrl }) {
  return { name, detail: headline, imageUrl: avatarUrl, isPerson: true };
}

export function describeOrganisation({ name, logoUrl }) {
  return { name, imageUrl: logoUrl, isPerson: false };
}

export function buildRatingFact(t, rating) {
  return {
    icon: mdiStarOutline,
    label: t('pages.rating'),
    value: rating && t('pages.ratingSummary', rating),
  };
}

export function buildSection(heading, text, tags = []) {
  return { heading, text: buildExcerpt(text, SECTION_TEXT_LENGTH), tags };
}
