import { ScrollView, View } from 'react-native';
import { GUTTER } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { ActionBar } from './ActionBar';

/**
 * A screen whose `children` scroll above its pinned `actions`. `topInset`
 * clears the status bar or a transparent header. Other props, `ref` included,
 * go to the scroll view.
 */
export function ActionLayout({
  topInset = 0,
  actions,
  contentStyle,
  ...scrollViewProps
}) {
  const styles = useStyles();
  const insetStyle = { paddingTop: topInset };

  return (
    <View style={[styles.screen, insetStyle]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
        {...scrollViewProps}
      />
      <ActionBar>{actions}</ActionBar>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
}));
