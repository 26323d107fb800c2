import { getFoldIndex, splitTextSegments } from './textSegments';

test.each([
  ['See example.com/shop.', ['https://example.com/shop']],
  ['(Https://example.com/A)', ['https://example.com/A']],
  ['Write to ama@example.com', ['mailto:ama@example.com']],
  ['Built with Node.js', []],
  ['Open file:///data/session', []],
])('finds the links in %j', (text, expectedHrefs) => {
  const hrefs = splitTextSegments(text).flatMap(segment => segment.href ?? []);

  expect(hrefs).toEqual(expectedHrefs);
});

test('a link cut by the fold keeps its whole address', () => {
  expect(splitTextSegments('example.com/shop', 10)).toEqual([
    { start: 0, text: 'example.co', href: 'https://example.com/shop' },
  ]);
});

test.each([
  ['a text slightly over the limit stays whole', 'a'.repeat(240), 240],
  ['a long text folds after a whole word', 'baskets '.repeat(50), 215],
  ['a list folds after five lines', '1\n2\n3\n4\n5\n6\n7', 9],
  ['a fold does not split a surrogate pair', `a${'🙂'.repeat(300)}`, 439],
])('%s', (title, text, expectedIndex) => {
  expect(getFoldIndex(text)).toBe(expectedIndex);
});
