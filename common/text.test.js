import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countCharacters, normalizeIdentifier, normalizeText } from './text.js';

test('counts an emoji as one character', () => {
  assert.equal(countCharacters(`${'a'.repeat(499)}🙂`), 500);
});

test('counts a decomposed accent as one character', () => {
  assert.equal(countCharacters('e\u0301'), 1);
});

test('converts Windows line endings', () => {
  assert.equal(normalizeText('one\r\ntwo'), 'one\ntwo');
});

test('removes NUL characters', () => {
  assert.equal(normalizeText('a\u0000b'), 'ab');
});

test('replaces a lone surrogate', () => {
  assert.equal(normalizeText('a\ud83d'), 'a\ufffd');
});

test('keeps the joiner inside an emoji sequence', () => {
  assert.equal(normalizeText('👩🏾‍💻'), '👩🏾‍💻');
});

test('converts Arabic-Indic digits in an identifier', () => {
  assert.equal(normalizeIdentifier('٠٤٨٢١٧'), '048217');
});
