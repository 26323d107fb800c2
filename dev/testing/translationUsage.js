const EXPRESSION_PATTERN = /\$\{[^}]*\}/g;
// A quoted name or dotted path, in which a template may have expressions: 'cart.title', `tabs.${name}`.
const LITERAL = /['`"]((?:[\w.]|\$\{[^}]*\})+)['`"]/.source;
const LITERAL_PATTERN = new RegExp(LITERAL, 'g');
const CALL_PATTERN = new RegExp(`\\bt\\(\\s*${LITERAL}`, 'g');
const SECTION_CALL_PATTERN = new RegExp(
  `${LITERAL},\\s*\\{[^}]*returnObjects`,
  'g',
);

/** Returns the distinct values of the first capture group of `pattern`, sorted. */
export function listCaptures(text, pattern) {
  return [
    ...new Set(Array.from(text.matchAll(pattern), match => match[1])),
  ].sort();
}

/** Returns a regular expression for the keys of `literal`, with a capture group for each expression. */
function buildKeyPattern(literal) {
  const parts = literal
    .split(EXPRESSION_PATTERN)
    .map(part => part.replaceAll('.', '\\.'));
  const group = literal.startsWith('$') ? '([\\w.]+)' : '(\\w+)';
  return new RegExp(`^${parts.join(group)}$`);
}

/** Returns `key` and the keys that select it through a context or plural suffix: `a.b_c`, `a.b`. */
function listBaseKeys(key) {
  const baseKey = key.replace(/_[a-z][a-zA-Z]*$/, '');
  return baseKey === key ? [key] : [key, ...listBaseKeys(baseKey)];
}

/** Returns the sections that contain `key`, innermost first: `a.b` and `a` for `a.b.c`. */
function listSections(key) {
  const section = key.split('.').slice(0, -1).join('.');
  return section ? [section, ...listSections(section)] : [];
}

function isKeyTemplate(literal) {
  const staticText = literal.replace(EXPRESSION_PATTERN, '');
  return staticText !== literal && /\w\.|\.\w/.test(staticText);
}

/** Returns the literal arguments of `t()` in `source` that select none of `keys`. */
export function findMissingKeys(source, keys) {
  const baseKeys = keys.flatMap(listBaseKeys);
  const sections = keys.flatMap(listSections);
  const sectionLiterals = listCaptures(source, SECTION_CALL_PATTERN);
  return listCaptures(source, CALL_PATTERN).filter(literal => {
    const pattern = buildKeyPattern(literal);
    const candidates = sectionLiterals.includes(literal)
      ? [...sections, ...baseKeys]
      : baseKeys;
    return !candidates.some(candidate => pattern.test(candidate));
  });
}

/**
 * Returns the `keys` that no literal in `source` selects. An expression in a template matches only a word
 * in `valueSource`, or a section that is itself selected, so the text of a removed status is found too.
 */
export function findUnusedKeys({ source, valueSource }, keys) {
  const literals = new Set(listCaptures(source, LITERAL_PATTERN));
  const values = new Set(valueSource.match(/\w+/g));
  const keyPatterns = [...literals].filter(isKeyTemplate).map(buildKeyPattern);
  const sectionPatterns = listCaptures(source, SECTION_CALL_PATTERN).map(
    buildKeyPattern,
  );

  function isKnownValue(value) {
    return values.has(value) || isSelected(value);
  }

  function isSelected(key) {
    return (
      literals.has(key) ||
      keyPatterns.some(pattern =>
        pattern.exec(key)?.slice(1).every(isKnownValue),
      )
    );
  }

  // Code either passes a nested section's path, such as 'programmes.explanations', or reads it with returnObjects.
  function isInSelectedSection(key) {
    const sections = listSections(key);
    return (
      (sections.length > 1 && literals.has(sections[0])) ||
      sections.some(section =>
        sectionPatterns.some(pattern => pattern.test(section)),
      )
    );
  }

  return keys.filter(
    key => !listBaseKeys(key).some(isSelected) && !isInSelectedSection(key),
  );
}
