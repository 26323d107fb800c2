import { sliceCharacters } from '@dandali/common/text.js';
import { find } from 'linkifyjs';

const FOLDED_CHARACTER_COUNT = 220;
const FOLDED_LINE_COUNT = 5;
// Text is not folded if that would hide fewer characters than this.
const MIN_HIDDEN_LENGTH = 40;
const SAFE_LINK_PATTERN = /^(https?:\/\/|mailto:)/i;

/** Returns the index at which to fold `text`, or its length if it is short enough to show whole. */
export function getFoldIndex(text) {
  const firstLines = text.split('\n', FOLDED_LINE_COUNT).join('\n');
  const excerpt = sliceCharacters(firstLines, FOLDED_CHARACTER_COUNT);
  const remainder = text.slice(excerpt.length);
  if (remainder.length < MIN_HIDDEN_LENGTH && !remainder.includes('\n')) {
    return text.length;
  }
  const wholeWords =
    excerpt === firstLines ? excerpt : excerpt.replace(/\s\S{1,30}$/, '');
  return wholeWords.trimEnd().length;
}

/**
 * Splits `text` up to `endIndex` into `{ start, text, href? }` segments. Only web and email addresses become links,
 * and a link that `endIndex` cuts keeps its whole `href`.
 */
export function splitTextSegments(text, endIndex = text.length) {
  const links = find(text, { defaultProtocol: 'https' }).filter(
    link => link.start < endIndex && SAFE_LINK_PATTERN.test(link.href),
  );
  const visibleText = text.slice(0, endIndex);
  const segments = [];
  let index = 0;
  for (const { start, end, href } of links) {
    segments.push(
      { start: index, text: visibleText.slice(index, start) },
      {
        start,
        text: visibleText.slice(start, end),
        // Keyboards capitalize "Https", and Android matches schemes case-sensitively.
        href: href.replace(SAFE_LINK_PATTERN, scheme => scheme.toLowerCase()),
      },
    );
    index = end;
  }
  segments.push({ start: index, text: visibleText.slice(index) });
  return segments.filter(segment => segment.text !== '');
}
