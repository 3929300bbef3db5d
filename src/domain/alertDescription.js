import { truncateOutsideLinks } from './textLinks';

const EXCERPT_LENGTH = 280;
const EXCERPT_LINE_COUNT = 6;
// A description that is only slightly longer than its excerpt is shown whole.
const COLLAPSE_RATIO = 1.5;

// An indented line that is not a list item.
const STACK_FRAME_PATTERN = /^(\t| {2})\s*(?![-*•] |\d+\. )\S/m;

/** Returns the start of a long description, or null when it needs no collapsing. */
export function getDescriptionExcerpt(description) {
  const lines = description.split('\n');
  if (
    description.length <= EXCERPT_LENGTH * COLLAPSE_RATIO &&
    lines.length <= EXCERPT_LINE_COUNT * COLLAPSE_RATIO
  ) {
    return null;
  }
  const excerpt = truncateOutsideLinks(
    lines.slice(0, EXCERPT_LINE_COUNT).join('\n'),
    EXCERPT_LENGTH,
  );
  return excerpt === description ? null : `${excerpt.trimEnd()}…`;
}

/** Groups paragraphs into alternating `{ text, isStackTrace }` blocks. */
export function splitDescriptionBlocks(description) {
  const blocks = [];

  for (const paragraph of description.split(/(?:\r?\n){2,}/)) {
    const isStackTrace = STACK_FRAME_PATTERN.test(paragraph);
    const lastBlock = blocks.at(-1);
    if (lastBlock?.isStackTrace === isStackTrace) {
      lastBlock.text += `\n\n${paragraph}`;
    } else {
      blocks.push({ text: paragraph, isStackTrace });
    }
  }
  return blocks;
}
