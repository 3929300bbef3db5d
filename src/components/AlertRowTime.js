import { StyleSheet } from 'react-native';
import {
  formatClockTime,
  formatLongAge,
  formatShortAge,
} from '../domain/timeFormat';
import { spacing } from '../theme/metrics';
import { TimeText } from './TimeText';

/** An open alert's age, or the time of day at which a closed alert was resolved. */
export function AlertRowTime({ alert }) {
  const isClosed = alert.status === 'resolved' && !alert.isUnsent;

  return isClosed ? (
    <TimeText
      time={alert.resolvedAt}
      format={formatClockTime}
      style={styles.time}
    />
  ) : (
    <TimeText
      time={alert.createdAt}
      format={formatShortAge}
      spokenFormat={formatLongAge}
      style={styles.time}
    />
  );
}

const styles = StyleSheet.create({ time: { paddingTop: spacing.xxs } });
