import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCodeEmail } from './codeEmail.js';

const VALUES = { code: '042917', minutes: 10 };

test('puts the code in the HTML part as one selectable word', () => {
  assert.match(buildCodeEmail('en', VALUES).html, />042917</);
});

test('starts the text part with the code', () => {
  assert.match(
    buildCodeEmail('en', VALUES).text,
    /^Your Dandali code is 042917\./,
  );
});

test('translates the HTML part', () => {
  assert.match(buildCodeEmail('fr', VALUES).html, /dans les 10 minutes/);
});
