import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import { View } from 'react-native';
import { useApplicationState } from '../../hooks/useApplication';
import { BUTTON_HEIGHT, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { IsBehindSheetContext } from '../sheet/sheetContexts';
import { Toast } from './Toast';

const OVERLAY_ITEM_HEIGHT = BUTTON_HEIGHT + spacing.md;

const OverlayHeightContext = createContext(0);

/**
 * Wraps a screen's scrolling content and floats toasts over its bottom edge,
 * above `floatingAction`. Pinned actions go after it, so no toast covers them.
 */
export function ToastArea({ floatingAction, children }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isBehindSheet = useContext(IsBehindSheetContext);
  const hasToast = useApplicationState(state => state.toasts.length > 0);
  const isToastShown = hasToast && isFocused && !isBehindSheet;
  const [measuredHeight, setMeasuredHeight] = useState(0);
  // Room for a one-line toast is always reserved, so content does not jump.
  const reservedHeight = OVERLAY_ITEM_HEIGHT * (floatingAction ? 2 : 1);

  return (
    <View style={styles.area}>
      <OverlayHeightContext value={Math.max(measuredHeight, reservedHeight)}>
        {children}
      </OverlayHeightContext>
      <View
        onLayout={event => setMeasuredHeight(event.nativeEvent.layout.height)}
        style={[styles.overlay, isToastShown && styles.backdrop]}
      >
        {isToastShown && <Toast />}
        {floatingAction}
      </View>
    </View>
  );
}

/** Ends the scrolling content of a ToastArea, so that its last row clears the toast. */
export function ToastSpacer() {
  const heightStyle = { height: useContext(OverlayHeightContext) + spacing.lg };
  return <View style={heightStyle} />;
}

const useStyles = createThemedStyles(colors => ({
  area: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  // Covers the strips of content around a toast. The shadow fades its top edge.
  backdrop: {
    backgroundColor: colors.background,
    boxShadow: `0 -4px 8px 8px ${colors.background}`,
    pointerEvents: 'auto',
  },
}));
