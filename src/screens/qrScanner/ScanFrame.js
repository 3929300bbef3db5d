import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/theme';

// The view box minus a rounded window, under the even-odd fill rule.
const SCRIM_PATH =
  'M0 0H256V256H0Z M32 4H224A28 28 0 0 1 252 32V224A28 28 0 0 1 224 252H32A28 28 0 0 1 4 224V32A28 28 0 0 1 32 4Z';
const CORNERS_PATH =
  'M4 60V32A28 28 0 0 1 32 4H60 M196 4H224A28 28 0 0 1 252 32V60 M252 196V224A28 28 0 0 1 224 252H196 M60 252H32A28 28 0 0 1 4 224V196';

export function ScanFrame({ size, hasError }) {
  const colors = useColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 256 256">
      <Path d={SCRIM_PATH} fill={colors.scrim} fillRule="evenodd" />
      <Path
        d={CORNERS_PATH}
        fill="none"
        stroke={hasError ? colors.warning : colors.text}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
