import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { darkColors, incomingCallColors } from '../../theme/colors';
import { radii } from '../../theme/metrics';

const FULL_SIZE = 216;
const PULSE_DURATION_MS = 800;

/** Scales itself to the height that the alert's text leaves free. */
export function PulsingBell({ color }) {
  const [size, setSize] = useState(FULL_SIZE);
  const haloScale = useSharedValue(0.84);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: haloScale.get() }],
  }));
  const sizeStyle = { transform: [{ scale: size / FULL_SIZE }] };
  const colorStyle = { backgroundColor: color };

  // With reduced motion, Reanimated jumps to the end value and does not repeat.
  useEffect(() => {
    haloScale.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [haloScale]);

  return (
    <View
      aria-hidden
      onLayout={event => setSize(event.nativeEvent.layout.height)}
      style={styles.area}
    >
      <View style={[styles.circle, styles.outer, sizeStyle]}>
        <Animated.View
          style={[styles.circle, styles.outer, styles.halo, pulseStyle]}
        >
          <View style={[styles.circle, styles.middle, styles.halo]} />
        </Animated.View>
        <View style={[styles.circle, styles.inner, colorStyle]}>
          <BellRing size={52} color={darkColors.onPrimary} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: 72,
    maxHeight: FULL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outer: { width: FULL_SIZE, height: FULL_SIZE },
  middle: { width: 160, height: 160 },
  inner: { width: 104, height: 104 },
  halo: { backgroundColor: incomingCallColors.halo },
});
