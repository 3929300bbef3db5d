import { useReducedMotion } from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

const SWEEP_DURATION_MS = 1200;

export function Shimmer({ backgroundColor, highlightColor, children }) {
  const isMotionReduced = useReducedMotion();

  return (
    <SkeletonPlaceholder
      backgroundColor={backgroundColor}
      highlightColor={highlightColor}
      speed={isMotionReduced ? 0 : SWEEP_DURATION_MS}
    >
      {children}
    </SkeletonPlaceholder>
  );
}
