import anyAscii from 'any-ascii';

/** Splits `text` into lower-case ASCII tokens, so that spelling variants of a word have one token. */
export function extractSearchTokens(text) {
  const asciiText = anyAscii(text.normalize('NFD').replace(/\p{M}/gu, ''));
  return (
    asciiText
      .toLowerCase()
      .replace(/['`]/g, '')
      .match(/[a-z0-9]{1,100}[+#]{0,2}/g) ?? []
  );
}

/** Gives the spellings of a skill or topic, such as "Node.js", "nodejs" and "Node JS", the same key. */
export function getTagKey(tag) {
  return extractSearchTokens(tag).join('') || tag;
}

/** Returns the value for a `search_vector` column. Tokens hold no quote or backslash, so quoting is safe. */
export function buildSearchVector(texts) {
  return extractSearchTokens(texts.join(' '))
    .map(token => `'${token}'`)
    .join(' ');
}

/** Returns the tsquery that needs a prefix match for every token of `searchText`, or undefined if it has no token. */
export function buildSearchQuery(searchText = '') {
  const terms = extractSearchTokens(searchText).map(token => `'${token}':*`);
  return terms.length > 0 ? terms.join(' & ') : undefined;
}

/** Keeps the rows whose `column` matches `searchQuery`, a result of `buildSearchQuery`. */
export function applySearchFilter(query, column, searchQuery) {
  if (searchQuery) {
    query.whereRaw('?? @@ ?::tsquery', [column, searchQuery]);
  }
}
