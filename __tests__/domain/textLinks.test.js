import fc from 'fast-check';
import {
  splitTextLinks,
  truncateOutsideLinks,
} from '../../src/domain/textLinks';

test.each([
  ['See https://a.example/x?y=1#z now', ['https://a.example/x?y=1#z']],
  [
    'http://a.example, https://b.example.',
    ['http://a.example', 'https://b.example'],
  ],
  ['(see https://a.example/x).', ['https://a.example/x']],
  ['https://a.example/Lag_(db)', ['https://a.example/Lag_(db)']],
  [
    '((https://a.example/?q=rate(x[5m]))).',
    ['https://a.example/?q=rate(x[5m])'],
  ],
  ['[Runbook](https://a.example/x)', ['https://a.example/x']],
  ['<a href="https://a.example">x</a>', ['https://a.example']],
  ['https://[::1]:9090/graph', ['https://[::1]:9090/graph']],
  ['手順https://a.example/接続。確認', ['https://a.example/接続']],
  ['HTTPS://a.example/Path', ['https://a.example/Path']],
  ['https://... or https:///path', []],
  ['tel:5550100 file:///etc intent://x www.a.example', []],
  ['', []],
])('finds the links in %j', (text, expectedUrls) => {
  expect(splitTextLinks(text).flatMap(({ url }) => url ?? [])).toEqual(
    expectedUrls,
  );
});

test('keeps every character of the text', () => {
  const fragment = fc.oneof(
    fc.string(),
    fc.constantFrom('https://', 'http://a', ').', '\n'),
  );

  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const text = fragments.join('');
      expect(
        splitTextLinks(text)
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    }),
  );
});

test.each([
  ['short', 10, 'short'],
  ['one two three', 7, 'one two'],
  ['🔥🔥🔥', 2, '🔥🔥'],
  ['See https://a.example/long then', 10, 'See https://a.example/long'],
])('cuts %j at %i to %j', (text, maxLength, expected) => {
  expect(truncateOutsideLinks(text, maxLength)).toBe(expected);
});
