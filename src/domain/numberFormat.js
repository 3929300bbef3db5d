const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** "5,000". */
export function formatCount(count) {
  return COUNT_FORMAT.format(count);
}

/** "1 alert" or "5,000 alerts". */
export function formatQuantity(count, noun) {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
