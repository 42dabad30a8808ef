import { useRef, useState } from 'react';

// Values of FlatList's windowSize, in viewports.
const HEADER_WINDOW_SIZE = 2;
const SCROLLED_WINDOW_SIZE = 5;

/**
 * Sizes a list's render window. Its header holds the controls that change every row, so few rows
 * stay mounted while the header is on screen. Below it, a wider window keeps up with a fling.
 */
export function useRenderWindow() {
  const headerHeight = useRef(0);
  const [isPastHeader, setIsPastHeader] = useState(false);
  return {
    windowSize: isPastHeader ? SCROLLED_WINDOW_SIZE : HEADER_WINDOW_SIZE,
    onScroll: ({ nativeEvent }) =>
      setIsPastHeader(nativeEvent.contentOffset.y > headerHeight.current),
    onHeaderLayout: ({ nativeEvent }) => {
      headerHeight.current = nativeEvent.layout.height;
    },
  };
}
