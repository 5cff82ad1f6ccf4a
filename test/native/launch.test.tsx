import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { AppRoot } from '@/providers/AppRoot';

import { buildPayFields, buildRecords } from '../support/builders';
import { advanceTime, pressControl } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@/theme/global.css', () => ({}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `hitchlight://${path}`,
  getLinkingURL: () => 'hitchlight:///',
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('@/providers/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({ default: { reload() {} } }));
jest.mock('expo-dev-client', () => ({ registerDevMenuItems: jest.fn() }));

beforeEach(() => jest.useFakeTimers());

describe('an error while the services open', () => {
  const error = new Error('Injected failure.');
  let services;
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    services = createTestServices(buildRecords(buildPayFields()));
    const createServices = jest.fn(() => {
      throw error;
    });
    render(<AppRoot crashReporter={services.crashReporter} createServices={createServices} />);
    await advanceTime();
    createServices.mockImplementation(() => services);
  });
  afterEach(() => console.error.mockRestore());

  test('is reported', () => {
    expect(services.crashReporter.errors).toEqual([error]);
  });

  test('reaches a screen that can try again', async () => {
    await pressControl('Try again');
    expect(screen.getByTestId('home-day')).toHaveTextContent('Day 10 of 28');
  });
});

test('the dev entry loads the sample mariner from the developer menu', async () => {
  jest.requireActual('../../dev');
  const [[DevRoot]] = registerRootComponent.mock.calls;
  render(<DevRoot />);
  await advanceTime();
  const { createServices } = screen.UNSAFE_getByType(AppRoot).props;
  const services = createServices();
  registerDevMenuItems.mock.lastCall[0][0].callback();
  screen.unmount();
  render(<AppRoot {...createTestServices()} createServices={() => services} />);
  await advanceTime();
  expect(screen.getByTestId('home-day')).toHaveTextContent('Day 10 of 28');
});
