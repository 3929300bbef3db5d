import { RefreshControl } from 'react-native';
import { useRefresh } from '../hooks/useRefresh';
import { useColors } from '../theme/theme';

/** A scroll view's `refreshControl`. Android passes the scroll view in `controlProps`. */
export function PullToRefresh({ onRefresh, ...controlProps }) {
  const colors = useColors();
  const { isRefreshing, startRefresh } = useRefresh(onRefresh);

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.textMuted}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
