import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const BATCH_ROW_COUNT = 8;

/**
 * Limits the mounted rows of a short list in a scroll view. `initialRowLimit` rows fill the viewport
 * below the header, and `rowLimit` adds batches for the offset that `onScroll` last received.
 */
export function useRowLimit({ minimumHeaderHeight, minimumRowHeight }) {
  const { height: viewportHeight } = useWindowDimensions();
  const [batchCount, setBatchCount] = useState(0);
  const initialRowLimit = Math.ceil((viewportHeight - minimumHeaderHeight) / minimumRowHeight);
  // Rows are added at twice the rate of scrolling, so that they stay ahead of a fling.
  const scrollDistancePerBatch = (BATCH_ROW_COUNT * minimumRowHeight) / 2;

  function onScroll({ nativeEvent }) {
    // An overscroll on iOS has a negative offset.
    const offset = Math.max(nativeEvent.contentOffset.y, 0);
    setBatchCount(Math.ceil(offset / scrollDistancePerBatch));
  }

  return { initialRowLimit, rowLimit: initialRowLimit + batchCount * BATCH_ROW_COUNT, onScroll };
}
