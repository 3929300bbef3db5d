import { RefreshControl } from 'react-native';
import { useAsyncTask } from '../hooks/useAsyncTask';
import { useColors } from '../theme/theme';

/** A scroll view's `refreshControl`. Android passes the scroll view in `controlProps`. */
export function PullToRefresh({ onRefresh, ...controlProps }) {
  const colors = useColors();
  const [isRefreshing, startRefresh] = useAsyncTask(onRefresh);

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
