import {
  getDescriptionExcerpt,
  splitDescriptionBlocks,
} from '../../src/domain/alertDescription';

test.each([
  ['a short text', 'Disk is full.', null],
  ['a text slightly over the excerpt length', 'x'.repeat(300), null],
  ['a single long link', `https://a.example/${'x'.repeat(500)}`, null],
  ['a long text', 'x'.repeat(500), `${'x'.repeat(280)}…`],
  ['many short lines', 'x\n'.repeat(20), 'x\nx\nx\nx\nx\nx…'],
])('gives the excerpt of %s', (_, description, expected) => {
  expect(getDescriptionExcerpt(description)).toBe(expected);
});

test.each([
  ['One.\n\nTwo.', [false]],
  ['Steps:\n  - drain\n  1. restart', [false]],
  ['panic: nil map\n\tmain.go:12', [true]],
  [
    'Crashed.\r\n\r\nTypeError\r\n    at run (a.js:1)\r\n\r\nSee logs.',
    [false, true, false],
  ],
])('marks the stack traces in %j', (description, expected) => {
  expect(
    splitDescriptionBlocks(description).map(block => block.isStackTrace),
  ).toEqual(expected);
});
