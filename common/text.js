// C0 controls except tab and line feed, DEL, zero-width space, byte order mark, and bidirectional overrides.
const UNPRINTABLE_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000b-\u001f\u007f\u200b\ufeff\u202a-\u202e]/g;
const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const IDENTIFIER_PADDING_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
// Arabic-Indic, Extended Arabic-Indic and full-width digits. Each range starts at a multiple of 16.
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Returns trimmed, well-formed NFC text with LF line endings, which PostgreSQL can store. */
export function normalizeText(text) {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(UNPRINTABLE_PATTERN, '')
    .replace(SURROGATE_PATTERN, match =>
      match.length === 2 ? match : '\ufffd',
    )
    .normalize('NFC')
    .trim();
}

export function normalizeLine(text) {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Counts code points after normalization. Every length limit uses this measure. */
export function countCharacters(text) {
  return Array.from(normalizeText(text)).length;
}

/** Returns the first `maxLength` code points of `text`, so that no surrogate pair is split. */
export function sliceCharacters(text, maxLength) {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Normalizes a typed or pasted code, number or address: ASCII digits, no directional marks, no padding. */
export function normalizeIdentifier(text) {
  return text
    .replace(IDENTIFIER_PADDING_PATTERN, '')
    .replace(NON_ASCII_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16))
    .trim();
}

export function getInitials(name) {
  return name
    .split(' ')
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
