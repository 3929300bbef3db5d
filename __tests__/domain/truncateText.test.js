import { truncateText } from '../../src/domain/truncateText';

test.each([
  ['disk', 'disk'],
  ['disks', 'dis…'],
  ['db🔥🔥', 'db…'],
])('limits %j to 4 code units as %j', (text, expected) => {
  expect(truncateText(text, 4)).toBe(expected);
});
