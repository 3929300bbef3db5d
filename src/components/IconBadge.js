import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/metrics';
import { useColors } from '../theme/theme';

/** A decorative icon on its tone's surface. `shape` is 'circle' or 'square'. */
export function IconBadge({ icon: Icon, tone, size = 36, shape = 'circle' }) {
  const colors = useColors();
  const surfaceStyle = {
    width: size,
    height: size,
    backgroundColor: colors[`${tone}Surface`],
  };

  return (
    <View aria-hidden style={[styles.badge, styles[shape], surfaceStyle]}>
      <Icon size={Math.round(size * 0.4) + 5} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radii.pill },
  square: { borderRadius: radii.small },
});
