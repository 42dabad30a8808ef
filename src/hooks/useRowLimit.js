import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const BATCH_ROW_COUNT = 8;

/**
 * Limits the mounted rows of a short list in a scroll view. `initialRowLimit` rows fill one
 * viewport, and `rowLimit` adds enough for the offset that `onScroll` last received.
 */
export function useRowLimit(minimumRowHeight) {
  const { height: viewportHeight } = useWindowDimensions();
  const [batchCount, setBatchCount] = useState(0);
  const initialRowLimit = Math.ceil(viewportHeight / minimumRowHeight);

  function onScroll({ nativeEvent }) {
    // An overscroll on iOS has a negative offset.
    const offset = Math.max(nativeEvent.contentOffset.y, 0);
    setBatchCount(Math.ceil(offset / (BATCH_ROW_COUNT * minimumRowHeight)));
  }

  return { initialRowLimit, rowLimit: initialRowLimit + batchCount * BATCH_ROW_COUNT, onScroll };
}
