import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/theme';

// The path of assets/icon.svg, from which the native icons are generated.
const BELL_PATH =
  'M20.5 37.6V31C20.5 23.5 25.6 17.4 32.8 16V15.2A3.2 3.2 0 0 1 39.2 15.2V16C46.4 17.4 51.5 23.5 51.5 31V37.6C51.5 42 53.4 44.6 56.2 47.2C57.9 48.8 56.8 51.5 54.5 51.5H17.5C15.2 51.5 14.1 48.8 15.8 47.2C18.6 44.6 20.5 42 20.5 37.6ZM26 35.4L29.13 35.4L32.28 25.51A1.6 1.6 0 0 1 35.35 25.6L38.81 39.13L40.04 36.35A1.6 1.6 0 0 1 41.5 35.4L46 35.4A1.6 1.6 0 0 1 46 38.6L42.54 38.6L39.86 44.65A1.6 1.6 0 0 1 36.85 44.4L33.63 31.8L31.82 37.49A1.6 1.6 0 0 1 30.3 38.6L26 38.6A1.6 1.6 0 0 1 26 35.4ZM29.8 54.5H42.2A6.25 6.25 0 0 1 29.8 54.5Z';

export function AppMark({ size }) {
  const colors = useColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={16} fill={colors.primary} />
      <Path d={BELL_PATH} fill={colors.onPrimary} fillRule="evenodd" />
    </Svg>
  );
}
