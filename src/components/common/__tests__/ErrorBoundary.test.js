import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressControl } from '../../../../testing/appDriver.js';
import { ErrorBoundary } from '../ErrorBoundary.js';

test('recovers from a render error on "Start again"', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockReturnValue(<Text>Recovered</Text>);

  await pressControl('Start again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
