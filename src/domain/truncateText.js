const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Limits `text` to `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const prefix = text.slice(0, maxLength - 1);
  return `${prefix.replace(TRAILING_HIGH_SURROGATE_PATTERN, '')}…`;
}
