// A URL ends at whitespace, a quote, an angle bracket or CJK punctuation.
const URL_PATTERN = /\bhttps?:\/\/[^\s<>"`“”\u3000-\u303f\uff01-\uff1f]+/gi;
const HOST_PATTERN = /^https?:\/\/[^/?#]/i;
const SENTENCE_PUNCTUATION = ".,;:!?'’*…،";
const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';

/** Drops trailing punctuation, and trailing brackets that close nothing in `candidate`. */
function trimSentenceEnding(candidate) {
  let bracketDepth = 0;
  let endIndex = 0;

  for (let index = 0; index < candidate.length; index += 1) {
    const character = candidate[index];
    const isClosingBracket = CLOSING_BRACKETS.includes(character);
    if (
      SENTENCE_PUNCTUATION.includes(character) ||
      (isClosingBracket && bracketDepth === 0)
    ) {
      continue;
    }
    if (isClosingBracket) {
      bracketDepth -= 1;
    } else if (OPENING_BRACKETS.includes(character)) {
      bracketDepth += 1;
    }
    endIndex = index + 1;
  }
  return candidate.slice(0, endIndex);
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
