import { useRef } from 'react';

import { useReducedMotion } from '../theme/useReducedMotion.js';

/**
 * Keeps a filter field that lies low in a list's header, and its results, above the keyboard. On
 * focus the list scrolls to the anchor, a direct child of the header just above the field.
 */
export function useScrollToField() {
  const listRef = useRef(null);
  const anchorOffset = useRef(0);
  const isMotionReduced = useReducedMotion();

  function scrollToAnchor() {
    listRef.current.scrollToOffset({ offset: anchorOffset.current, animated: !isMotionReduced });
  }

  return {
    listRef,
    scrollToAnchor,
    onAnchorLayout({ nativeEvent }) {
      anchorOffset.current = nativeEvent.layout.y;
    },
  };
}
