import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// A screen reader ignores a focus event for a view that is still animating in.
const FOCUS_DELAY_MS = 400;

/** Returns a ref. The screen reader moves to its element after the caller mounts. */
export function useScreenReaderFocus() {
  const elementRef = useRef(null);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (elementRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(elementRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return elementRef;
}
