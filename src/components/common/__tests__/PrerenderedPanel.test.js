import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PrerenderedPanel } from '../PrerenderedPanel.js';

const PRERENDER_DELAY_MS = 300;

function createPanel({ isVisible, text = 'Content' }) {
  return (
    <PrerenderedPanel isVisible={isVisible} prerenderDelayMs={PRERENDER_DELAY_MS}>
      <Text>{text}</Text>
    </PrerenderedPanel>
  );
}

function queryMountedText(text) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

test('a hidden panel mounts only after its delay', () => {
  render(createPanel({ isVisible: false }));
  expect(queryMountedText('Content')).toBeNull();

  act(() => jest.advanceTimersByTime(PRERENDER_DELAY_MS));

  expect(queryMountedText('Content')).not.toBeNull();
});

test('a panel that is shown before its delay mounts at once', () => {
  render(createPanel({ isVisible: false }));

  screen.rerender(createPanel({ isVisible: true }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('a hidden panel stays mounted and is hidden from screen readers', () => {
  render(createPanel({ isVisible: true }));

  screen.rerender(createPanel({ isVisible: false }));

  expect(queryMountedText('Content')).not.toBeNull();
  expect(screen.queryByText('Content')).toBeNull();
});
