import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { incomingCallColors } from '../../theme/colors';

export function CallGradient({ topColor }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="call-gradient" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="1" stopColor={incomingCallColors.gradientBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#call-gradient)" />
      </Svg>
    </View>
  );
}
