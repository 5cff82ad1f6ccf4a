import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { addEventListener } from 'expo-linking';
import { AppRegistry, Platform } from 'react-native';

import { AppRoot } from '@/providers/AppRoot';
import { HOME_URL } from '@/services/widget/homeWidget';

import { buildPayFields, buildRecords } from '../support/builders';
import { advanceTime, pressControl } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@/theme/global.css', () => ({}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `hitchlight://${path}`,
  getLinkingURL: () => 'hitchlight:///',
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('@/providers/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({ default: { reload() {} } }));
jest.mock('expo-dev-client', () => ({ registerDevMenuItems: jest.fn() }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-widgets', () => {
  mockEvaluatedLibraries.push('expo-widgets');
  return { createWidget: () => ({ updateTimeline() {}, updateSnapshot() {} }) };
});
jest.mock('react-native-android-widget', () => {
  mockEvaluatedLibraries.push('react-native-android-widget');
  return jest.requireActual('react-native-android-widget');
});

const mockEvaluatedLibraries = [];

async function launchApp() {
  const services = createTestServices(buildRecords());
  render(<AppRoot crashReporter={services.crashReporter} createServices={() => services} />);
  await advanceTime();
  await advanceTime();
  return services;
}

beforeAll(() => jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {}));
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

describe('the release entry', () => {
  let taskKeys;
  beforeAll(() => {
    AppRegistry.registerHeadlessTask.mockClear();
    jest.requireActual('../..');
    taskKeys = AppRegistry.registerHeadlessTask.mock.calls.map(([key]) => key);
  });

  test('evaluates only the widget library of its platform', () => {
    expect(mockEvaluatedLibraries).toEqual([
      Platform.select({ ios: 'expo-widgets', android: 'react-native-android-widget' }),
    ]);
  });

  test('registers the widget task on Android before anything renders', () => {
    expect(taskKeys).toEqual(Platform.select({ ios: [], android: ['RNWidgetBackgroundTask'] }));
  });
});

test('a launch hands the widget its plan', async () => {
  const { widget } = await launchApp();
  expect(widget.plan[0].content.status).toBe('Day 10 of 28');
});

test('the widget’s URL opens Home from another screen', async () => {
  await launchApp();
  await pressControl('Settings');
  expect(screen.queryByTestId('home-day')).toBeNull();
  await act(async () => addEventListener.mock.lastCall[1]({ url: HOME_URL }));
  await advanceTime();
  expect(screen.getByTestId('home-day')).toBeVisible();
});
