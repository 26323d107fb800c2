import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasMinimumAge } from './profile.js';

const CASES = [
  ['2010-01-09', '2027-01-08T23:59:59Z', false],
  ['2010-01-09', '2027-01-09T00:00:00Z', true],
  ['2008-02-29', '2025-02-28T12:00:00Z', false],
  ['2008-02-29', '2025-03-01T12:00:00Z', true],
  ['9999-01-01', '2027-01-08T12:00:00Z', false],
];

for (const [birthDate, currentTime, expected] of CASES) {
  test(`hasMinimumAge is ${expected} for ${birthDate} at ${currentTime}`, () => {
    assert.equal(hasMinimumAge(birthDate, new Date(currentTime)), expected);
  });
}
