import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestTrack } from './suggestion.js';

for (const [title, skills, expectedTrack] of [
  ['Product Designer', ['SQL'], 'design'],
  ['Analyste de données', [], 'data'],
  ['Shop Assistant', ['Swahili', 'Customer support'], 'support'],
  ['Welder', ['Joinery'], null],
]) {
  test(`suggests the track ${expectedTrack} for the job ${title}`, () => {
    assert.equal(suggestTrack({ title, skills }), expectedTrack);
  });
}
