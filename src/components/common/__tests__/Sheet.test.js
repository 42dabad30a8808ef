import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { advanceTime } from '../../../../testing/appDriver.js';
import { ThemeProvider } from '../../../theme/ThemeProvider.js';
import { Sheet } from '../Sheet.js';

async function renderSheet(onClose) {
  render(<Sheet isVisible title="Sort by" onClose={onClose} />, { wrapper: ThemeProvider });
  await advanceTime();
  return screen.UNSAFE_getByType(Modal);
}

test("closes on Android's back button", async () => {
  const onClose = jest.fn();

  fireEvent(await renderSheet(onClose), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opens without animation under Reduce Motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  const modal = await renderSheet(jest.fn());

  expect(modal.props.animationType).toBe('none');
});
