import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readAlertsFile } from '../../../dev/server/readAlertsFile.mjs';
import { createTemporaryDirectory } from '../../support/createTemporaryDirectory';

function writeAlertsFile(content) {
  const path = join(createTemporaryDirectory(), 'alerts.json');
  writeFileSync(path, content);
  return path;
}

test.each([
  ['an array', '[{"title":"Café"}]', { title: 'Café' }],
  ['a saved list reply', '{"alerts":[{"title":"A"}]}', { title: 'A' }],
  ['a byte order mark', '\uFEFF[{"title":"A"}]', { title: 'A' }],
  ['null fields', '[{"title":"A","labels":null}]', { title: 'A' }],
  ['a numeric id', '[{"title":"A","id":7}]', { title: 'A', id: '7' }],
  [
    'an upper-case severity',
    '[{"title":"A","severity":"LOW"}]',
    { title: 'A', severity: 'low' },
  ],
  [
    'label values of other types',
    '[{"title":"A","labels":{"port":80,"zones":["a"]}}]',
    { title: 'A', labels: { port: '80', zones: '["a"]' } },
  ],
  [
    'a time with an offset',
    '[{"title":"A","createdAt":"2027-01-31 10:30:00+01:00"}]',
    { title: 'A', createdAt: '2027-01-31T09:30:00.000Z' },
  ],
])('reads %s', (_, content, expectedAlert) => {
  expect(readAlertsFile(writeAlertsFile(content))).toEqual([expectedAlert]);
});

test.each([
  ['another encoding', Buffer.from('[{"title":"Café"}]', 'latin1'), 'utf-8'],
  ['an object', '{"title":"A"}', 'expected a JSON array of alerts'],
  ['another alert format', '[{"summary":"A"}]', 'no entry has a "title" field'],
  ['a null entry', '[{"title":"A"},null]', 'alert 2 is not an object'],
  [
    'an unknown severity',
    '[{"title":"A","severity":"P1"}]',
    'alert 1 has severity "P1"; expected one of critical, high, medium, low',
  ],
  [
    'an ambiguous date',
    '[{"title":"A","createdAt":"01/02/2027"}]',
    'alert 1 has createdAt "01/02/2027"; expected an ISO 8601 time',
  ],
  [
    'a repeated id',
    '[{"title":"A","id":1},{"id":"1"}]',
    'alert 2 repeats id "1"',
  ],
])('refuses %s with the reason', (_, content, expectedReason) => {
  expect(() => readAlertsFile(writeAlertsFile(content))).toThrow(
    expectedReason,
  );
});

test('reports a syntax error on one line', () => {
  const path = writeAlertsFile('[\n{"title":"A"},\n]\n');

  expect(() => readAlertsFile(path)).toThrow(/^Cannot load alerts.*JSON.*$/);
});

test('names a missing file', () => {
  const path = join(createTemporaryDirectory(), 'missing.json');

  expect(() => readAlertsFile(path)).toThrow(
    `Cannot load alerts from ${path}: ENOENT`,
  );
});
