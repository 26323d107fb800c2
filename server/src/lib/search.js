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

/** Returns the value for a `search_vector` column. Tokens hold no quote or backslash, so quoting is safe. */
export function buildSearchVector(texts) {
  return extractSearchTokens(texts.join(' '))
    .map(token => `'${token}'`)
    .join(' ');
}

/** Keeps the rows whose `column` has a prefix match for every token of `searchText`. */
export function applySearchFilter(query, column, searchText = '') {
  const tokens = extractSearchTokens(searchText);
  if (tokens.length > 0) {
    query.whereRaw('?? @@ ?::tsquery', [
      column,
      tokens.map(token => `'${token}':*`).join(' & '),
    ]);
  }
}
