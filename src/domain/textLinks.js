// A URL ends at whitespace, a quote, an angle bracket or CJK punctuation.
const URL_PATTERN = /\bhttps?:\/\/[^\s<>"`“”\u3000-\u303f\uff01-\uff1f]+/gi;
const HOST_PATTERN = /^https?:\/\/[^/?#]/i;
const SENTENCE_PUNCTUATION = ".,;:!?'’*…،";
const OPENING_BRACKETS = { ')': '(', ']': '[', '}': '{' };

function hasSentenceEnding(url) {
  const lastCharacter = url.slice(-1);
  const openingBracket = OPENING_BRACKETS[lastCharacter];
  return openingBracket
    ? url.split(lastCharacter).length > url.split(openingBracket).length
    : SENTENCE_PUNCTUATION.includes(lastCharacter);
}

function trimSentenceEnding(candidate) {
  let url = candidate;
  while (hasSentenceEnding(url)) {
    url = url.slice(0, -1);
  }
  return url;
}

/** Splits `text` into `{ text, url? }` segments. Only http and https URLs get a `url`. */
export function splitTextLinks(text) {
  const segments = [];
  let offset = 0;

  for (const match of text.matchAll(URL_PATTERN)) {
    const linkText = trimSentenceEnding(match[0]);
    if (HOST_PATTERN.test(linkText)) {
      // Android finds no browser for an upper-case scheme.
      const url = linkText.replace(/^https?/i, scheme => scheme.toLowerCase());
      segments.push(
        { text: text.slice(offset, match.index) },
        { text: linkText, url },
      );
      offset = match.index + linkText.length;
    }
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter(segment => segment.text !== '');
}

/** Cuts `text` to `maxLength` code points, or just past the link in which the cut would fall. */
export function truncateOutsideLinks(text, maxLength) {
  let result = '';
  let remainingLength = maxLength;

  for (const segment of splitTextLinks(text)) {
    if (remainingLength <= 0) {
      break;
    }
    const characters = Array.from(segment.text);
    result += segment.url
      ? segment.text
      : characters.slice(0, remainingLength).join('');
    remainingLength -= characters.length;
  }
  return result;
}
