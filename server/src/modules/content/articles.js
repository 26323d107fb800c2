import { normalizeLine, normalizeText } from '@dandali/common/text.js';
import sanitizeHtml from 'sanitize-html';
import { ValidationError } from '../../lib/errors.js';

const WORDS_PER_MINUTE = 200;
const EXCERPT_LENGTH = 140;
const LINK_PATTERN = /^(https?:\/\/|mailto:)/;
const INLINE_TAG_PATTERN = /<\/?(a|strong|em|u|s)\b[^>]*>/g;

// The reader passes each href to the system, so a relative or app-specific one is removed.
function transformLink(tagName, { href = '' }) {
  return LINK_PATTERN.test(href)
    ? { tagName, attribs: { href } }
    : { tagName: 'span', attribs: {} };
}

const SANITIZER_OPTIONS = {
  allowedTags: [
    'p',
    'h2',
    'h3',
    'blockquote',
    'ul',
    'ol',
    'li',
    'hr',
    'br',
    'a',
    'strong',
    'em',
    'u',
    's',
  ],
  allowedAttributes: { a: ['href'] },
  transformTags: {
    a: transformLink,
    b: 'strong',
    i: 'em',
    div: 'p',
    h1: 'h2',
    h4: 'h3',
  },
  exclusiveFilter: ({ tag, text }) =>
    ['p', 'h2', 'h3', 'blockquote', 'li'].includes(tag) && text.trim() === '',
  // Each level is a native view in the reader.
  nestingLimit: 10,
};

function sanitizeArticleHtml(html) {
  // Renaming div to p can nest blocks in a paragraph. The second pass flattens them.
  const cleanHtml = sanitizeHtml(html, SANITIZER_OPTIONS);
  return sanitizeHtml(normalizeText(cleanHtml), SANITIZER_OPTIONS);
}

/** `sanitizedHtml` has no angle bracket outside its tags, and its text has only these three entities. */
export function extractPlainText(sanitizedHtml) {
  return normalizeLine(
    sanitizedHtml
      .replace(INLINE_TAG_PATTERN, '')
      .replace(/<[^>]*>/g, ' ')
      .replaceAll('&lt;', '<')
      .replaceAll('&gt;', '>')
      .replaceAll('&amp;', '&'),
  );
}

/** Shortens `text` to whole words within `maxLength` code points. */
export function buildExcerpt(text, maxLength = EXCERPT_LENGTH) {
  const characters = Array.from(text);
  if (characters.length <= maxLength) {
    return text;
  }
  const wholeWords = characters
    .slice(0, maxLength)
    .join('')
    .replace(/[.,]? \S*$/, '');
  return `${wholeWords}…`;
}

export function buildArticleColumns({ body: html }) {
  const body = sanitizeArticleHtml(html);
  const plainText = extractPlainText(body);
  if (plainText === '') {
    throw new ValidationError([{ path: 'body', code: 'REQUIRED' }]);
  }
  return {
    body,
    plainText,
    excerpt: buildExcerpt(plainText),
    readingMinutes: Math.ceil(plainText.split(' ').length / WORDS_PER_MINUTE),
  };
}
