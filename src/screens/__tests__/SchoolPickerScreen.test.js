import { screen } from '@testing-library/react-native';

import {
  changeConnection,
  createPendingPromise,
  launchApp,
  launchAtHome,
  pressControl,
  relaunchApp,
  typeText,
} from '../../../testing/appDriver.js';
import { createSchool } from '../../../testing/fixtures.js';
import { createTestPlatform } from '../../../testing/testPlatform.js';

const ALDER_BAY = createSchool({
  id: 'alder-bay',
  name: 'Alder Bay University',
  shortName: 'Alder Bay',
  region: 'Oregon',
});

function createPlatform() {
  return createTestPlatform({ schools: [createSchool(), ALDER_BAY] });
}

test('lists each school with its region and latest term', async () => {
  await launchApp(createPlatform());

  expect(
    screen.getByRole('button', { name: 'Alder Bay University, Oregon · through Fall 2026' }),
  ).toBeOnTheScreen();
});

test('filters the list while typing', async () => {
  await launchApp(createPlatform());

  await typeText('School search', 'oregon');

  expect(screen.getAllByRole('button', { name: /University/ })).toHaveLength(1);
});

test('says when no school matches', async () => {
  await launchApp();

  await typeText('School search', 'hogwarts');

  expect(screen.getByText('No school matches')).toBeOnTheScreen();
});

test('shows a skeleton while the list loads', async () => {
  const platform = createPlatform();
  platform.transport.listDocuments.mockImplementation(createPendingPromise);

  await launchApp(platform);

  expect(screen.getByRole('progressbar', { name: 'Loading schools' })).toBeOnTheScreen();
});

test('asks for a connection when offline', async () => {
  await changeConnection(false);

  await launchApp();

  expect(screen.getByText('Connect to load schools')).toBeOnTheScreen();
});

test('loads the list by itself when the connection returns', async () => {
  await changeConnection(false);
  await launchApp();

  await changeConnection(true);

  expect(screen.getByText('Lakemont State University')).toBeOnTheScreen();
});

test('loads the list on retry after a server fault', async () => {
  const platform = createPlatform();
  platform.transport.listDocuments.mockRejectedValueOnce(new Error('internal'));
  await launchApp(platform);

  await pressControl('Try again');

  expect(screen.getByText('Alder Bay University')).toBeOnTheScreen();
});

test('shows the stored list after an offline relaunch', async () => {
  const platform = await launchApp(createPlatform());
  await changeConnection(false);

  await relaunchApp(platform);

  expect(screen.getByText('Alder Bay University')).toBeOnTheScreen();
});

test('changes the school from Home', async () => {
  await launchAtHome(createPlatform());

  await pressControl('Change school');
  await pressControl(/^Alder Bay University/);

  expect(screen.getByRole('heading', { name: 'Alder Bay University' })).toBeOnTheScreen();
});
