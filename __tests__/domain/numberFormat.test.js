import { formatQuantity } from '../../src/domain/numberFormat';

test.each([
  [0, '0 alerts'],
  [1, '1 alert'],
  [5000, '5,000 alerts'],
])('formats %i as "%s"', (count, expected) => {
  expect(formatQuantity(count, 'alert')).toBe(expected);
});
