import { useRef } from 'react';

/**
 * Holds the refs of the form's inputs, and keeps the focused one and its error
 * in view when the keyboard shrinks the scroll view or an error grows its content.
 */
export function useFormFocus() {
  const scrollViewRef = useRef(null);
  const serverUrlRef = useRef(null);
  const tokenRef = useRef(null);
  const serverUrlOffsetRef = useRef(0);

  function revealFocusedField() {
    if (tokenRef.current?.isFocused()) {
      scrollViewRef.current.scrollToEnd();
    } else if (serverUrlRef.current?.isFocused()) {
      scrollViewRef.current.scrollTo({ y: serverUrlOffsetRef.current });
    }
  }

  return {
    serverUrlRef,
    tokenRef,
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: revealFocusedField,
      onContentSizeChange: revealFocusedField,
    },
    measureServerUrlField(event) {
      serverUrlOffsetRef.current = event.nativeEvent.layout.y;
    },
  };
}
