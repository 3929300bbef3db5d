import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Send from 'lucide-react-native/icons/send';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { STATUS_APPEARANCE } from '../../components/alertAppearance';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { TimeText } from '../../components/TimeText';
import { formatTimestamp } from '../../domain/timeFormat';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { LinkedText } from './LinkedText';

const EVENT_APPEARANCE = {
  triggered: { label: 'Triggered', icon: Zap, tone: 'danger' },
  notified: { label: 'Notified', icon: Send, tone: 'neutral' },
  acknowledged: STATUS_APPEARANCE.acknowledged,
  resolved: STATUS_APPEARANCE.resolved,
  note: { label: 'Note', icon: MessageSquareText, tone: 'neutral' },
};

export function TimelineEvent({ event, isLast }) {
  const styles = useStyles();
  const { label, icon, tone } = EVENT_APPEARANCE[event.type];

  return (
    <View style={styles.event}>
      <View style={styles.iconColumn}>
        <IconBadge icon={icon} tone={tone} size={28} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <View accessible>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong">{label}</AppText>
            <TimeText time={event.at} format={formatTimestamp} />
          </View>
          {event.actor ? (
            <AppText variant="secondary" color="textMuted" style={styles.actor}>
              {event.actor}
            </AppText>
          ) : null}
        </View>
        {event.note ? (
          <View style={styles.note}>
            <LinkedText text={event.note} color="textSecondary" />
          </View>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  event: { flexDirection: 'row', gap: spacing.md },
  iconColumn: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1, gap: spacing.sm },
  spaced: { minHeight: 44, paddingBottom: spacing.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  actor: { textAlign: 'left' },
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
