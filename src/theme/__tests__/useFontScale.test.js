import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FontScaleProvider, useIsTextLarge } from '../useFontScale.js';

test.each([
  { width: 320, fontScale: 1, expected: false },
  { width: 320, fontScale: 1.15, expected: true },
  { width: 390, fontScale: 1.15, expected: false },
  { width: 390, fontScale: 2, expected: true },
])('isTextLarge is $expected at width $width and fontScale $fontScale', ({ expected, ...size }) => {
  Dimensions.set({ window: { ...size, height: 800, scale: 2 } });

  const { result } = renderHook(useIsTextLarge, { wrapper: FontScaleProvider });

  expect(result.current).toBe(expected);
});
