import { useState } from 'react';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { TextButton } from '../../components/TextButton';
import { KeyValueRow } from './KeyValueRow';

const COLLAPSED_LABEL_COUNT = 3;
const MIN_ALIGNED_NAME_LENGTH = 11;
const MAX_ALIGNED_NAME_LENGTH = 14;
const MONOSPACE_CHARACTER_WIDTH = 8;

function getNameColumnWidth(entries) {
  const longestLength = Math.max(
    MIN_ALIGNED_NAME_LENGTH,
    ...entries.map(([name]) => name.length),
  );
  return (
    Math.min(longestLength, MAX_ALIGNED_NAME_LENGTH) * MONOSPACE_CHARACTER_WIDTH
  );
}

export function AlertLabels({ labels }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = Object.entries(labels);
  // The toggle takes a row, so hiding a single label would save nothing.
  const isCollapsible = entries.length > COLLAPSED_LABEL_COUNT + 1;
  const shownEntries =
    isCollapsible && !isExpanded
      ? entries.slice(0, COLLAPSED_LABEL_COUNT)
      : entries;

  if (entries.length === 0) {
    return null;
  }
  const nameStyle = { minWidth: getNameColumnWidth(shownEntries) };

  return (
    <>
      <SectionLabel>Labels</SectionLabel>
      <Card>
        {shownEntries.map(([name, value]) => (
          <KeyValueRow
            key={name}
            name={name}
            value={value}
            isMonospace
            nameStyle={nameStyle}
          />
        ))}
        {isCollapsible && (
          <TextButton
            label={
              isExpanded
                ? 'Show fewer labels'
                : `Show all ${entries.length} labels`
            }
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
    </>
  );
}
