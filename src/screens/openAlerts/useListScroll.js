import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { NOTICES_MIN_HEIGHT } from './ListNotices';

/** Tracks whether the list has left its top. A change of `resetKey` returns it there. */
export function useListScroll(resetKey) {
  const listRef = useRef(null);
  // A key and not a boolean, so that a new `resetKey` is unscrolled in its first render.
  const [scrolledKey, setScrolledKey] = useState(null);

  const scrollToTop = useCallback(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    setScrolledKey(null);
  }, []);

  function trackScroll({ nativeEvent }) {
    const isAtTop = nativeEvent.contentOffset.y < NOTICES_MIN_HEIGHT;
    setScrolledKey(isAtTop ? null : resetKey);
  }

  useScrollToTop(listRef);
  useEffect(scrollToTop, [scrollToTop, resetKey]);

  return {
    listRef,
    isScrolled: scrolledKey === resetKey,
    trackScroll,
    scrollToTop,
  };
}
