import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { filterByStatus } from '../../domain/alertFilter';
import { formatCount } from '../../domain/numberFormat';
import {
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  radii,
  spacing,
} from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

const OPTIONS = [
  { status: 'all', label: 'All' },
  { status: 'triggered', label: 'Triggered' },
  { status: 'acknowledged', label: 'Acknowledged' },
];

/** Scrolls sideways when large text or large counts do not fit. */
export function StatusFilter({ alerts, selectedStatus, onSelect }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="always"
      style={styles.filter}
      contentContainerStyle={styles.options}
    >
      <View style={styles.track} />
      {OPTIONS.map(({ status, label }) => {
        const isSelected = status === selectedStatus;
        return (
          <Pressable
            key={status}
            role="button"
            aria-selected={isSelected}
            onPress={() => onSelect(status)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'textMuted'}
                isTabular
              >
                {`${label} ${formatCount(filterByStatus(alerts, status).length)}`}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

// The touch targets are taller than the track that is drawn behind them.
const TARGET_OVERHANG = spacing.xs;
const TRACK_PADDING = 3;

const useStyles = createThemedStyles(colors => ({
  filter: { marginVertical: -TARGET_OVERHANG },
  options: { flexGrow: 1 },
  track: {
    position: 'absolute',
    top: TARGET_OVERHANG,
    bottom: TARGET_OVERHANG,
    left: 0,
    right: 0,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  target: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: TRACK_PADDING,
    paddingVertical: TARGET_OVERHANG + TRACK_PADDING,
  },
  pressed: { opacity: PRESSED_OPACITY },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.card - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surfaceSelected },
}));
