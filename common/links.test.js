import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildAppUrl, buildLinkUrl, parseLinkUrl } from './links.js';

const BASE_URL = 'https://dandali.example';
const JOB_ID = '019b9f6e-7c1a-7d42-8a55-3f0e6b1c2d4e';
const JOB_LINK = { type: 'job', id: JOB_ID };

test('builds the URL of a public page', () => {
  assert.equal(
    buildLinkUrl(BASE_URL, JOB_LINK),
    `https://dandali.example/go/job/${JOB_ID}`,
  );
});

test('builds an app URL', () => {
  assert.equal(buildAppUrl(JOB_LINK), `dandali://go/job/${JOB_ID}`);
});

for (const url of [
  `dandali://go/job/${JOB_ID}`,
  `${BASE_URL}/go/job/${JOB_ID}`,
  `${BASE_URL}/go/job/${JOB_ID}/`,
  `${BASE_URL}/go/job/${JOB_ID}?fbclid=abc#top`,
]) {
  test(`parses ${url}`, () => {
    assert.deepEqual(parseLinkUrl(url, BASE_URL), JOB_LINK);
  });
}

test('parses a referral code in lower case', () => {
  assert.deepEqual(parseLinkUrl('dandali://go/invitation/k7m4qx2', BASE_URL), {
    type: 'invitation',
    id: 'K7M4QX2',
  });
});

for (const url of [
  'dandali://',
  'dandali://go/job/42',
  'dandali://go/job/..%2Fme',
  `dandali://go/constructor/${JOB_ID}`,
  `dandali://go/job/${JOB_ID}/applications`,
  `https://dandali.example.test/go/job/${JOB_ID}`,
]) {
  test(`returns null for ${url}`, () => {
    assert.equal(parseLinkUrl(url, BASE_URL), null);
  });
}
