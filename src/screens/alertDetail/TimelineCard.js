import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme/metrics';
import { TimelineEvent } from './TimelineEvent';

const MAX_UNCOLLAPSED_EVENT_COUNT = 8;
const COLLAPSED_EVENT_COUNT = 5;

/** A long timeline collapses to its latest events, so that a new one is seen. */
export function TimelineCard({ events }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = events.length > MAX_UNCOLLAPSED_EVENT_COUNT;
  const shownEvents =
    isCollapsible && !isExpanded
      ? events.slice(-COLLAPSED_EVENT_COUNT)
      : events;

  return (
    <Card>
      {isCollapsible && (
        <TextButton
          label={
            isExpanded
              ? 'Show fewer events'
              : `Show all ${events.length} events`
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <View testID="timeline" style={styles.events}>
        {shownEvents.map(event => (
          <TimelineEvent
            key={event.id}
            event={event}
            isLast={event === events.at(-1)}
          />
        ))}
        {events.length === 0 && (
          <AppText color="textMuted">No events yet</AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ events: { paddingVertical: spacing.md } });
