import { View } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { createThemedStyles } from '../../theme/theme';

// Equal to the mark on the native launch screens, which this screen replaces.
const MARK_SIZE = 96;

export function LaunchScreen() {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Starting Pagebell"
      style={styles.screen}
    >
      <AppMark size={MARK_SIZE} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
