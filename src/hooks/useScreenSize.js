import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 720;

export function useIsNarrowScreen() {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
}

export function useIsShortScreen() {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
