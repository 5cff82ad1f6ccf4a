import * as Notifications from 'expo-notifications';
import nativeScheduler from 'expo-notifications/build/NotificationScheduler';
import { Platform } from 'react-native';

import { toDayNumber, toIsoDate } from '@/domain/dates';
import { createNotificationScheduler } from '@/services/notifications/notificationsAdapter';
import { createAppStore } from '@/store/appStore';

import { buildCredential, buildRecords } from '../../support/builders';
import { createTestServices } from '../../support/testServices';

// Scheduling runs through the library's own JavaScript, down to a mock of its native module.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
}));

beforeEach(() => {
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  nativeScheduler.getAllScheduledNotificationsAsync.mockResolvedValue([]);
});

test('a reminder reaches the native module as a date trigger under its own id', async () => {
  await createNotificationScheduler().scheduleReminder({
    id: 'credential:twic',
    day: 20_972,
    fireDate: 1_812_031_200_000,
    title: 'Title',
    body: 'Body',
  });
  expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'credential:twic',
    { title: 'Title', body: 'Body', sound: true, data: { day: 20_972 } },
    { type: 'date', timestamp: 1_812_031_200_000, channelId: 'reminders' },
  );
});

test('of 100 credentials, the soonest 60 are scheduled', async () => {
  const credentials = Array.from({ length: 100 }, (_, index) =>
    buildCredential({
      id: String(index),
      expiryDate: toIsoDate(toDayNumber('2028-01-01') + index),
    }),
  );
  const services = createTestServices(
    buildRecords({
      credentials: credentials.toReversed(),
      settings: { crewChangeReminders: true, followUpReminders: false },
    }),
  );
  await createAppStore({
    ...services,
    notifications: createNotificationScheduler(),
  }).rebuildReminders();
  expect(nativeScheduler.scheduleNotificationAsync.mock.calls.map(([id]) => id)).toEqual(
    credentials.slice(0, 60).map(({ id }) => `credential:${id}`),
  );
});

test('a pending request is listed with its day', async () => {
  nativeScheduler.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'credential:twic', content: { dataString: '{"day":20972}' } },
  ]);
  expect(await createNotificationScheduler().listPending()).toEqual([
    { id: 'credential:twic', day: 20_972 },
  ]);
});

test('cancelling passes the id to the native module', async () => {
  await createNotificationScheduler().cancelReminder('credential:twic');
  expect(nativeScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('credential:twic');
});

test('cancelling all reaches the native module', async () => {
  await createNotificationScheduler().cancelAll();
  expect(nativeScheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  [
    'granted',
    {
      status: 'undetermined',
      granted: false,
      ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL },
    },
  ],
])('the permission is %s for %j', async (expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await createNotificationScheduler().getPermission()).toBe(expected);
});

test('a muted Android channel counts as a refusal', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await createNotificationScheduler().getPermission()).toBe(
    Platform.OS === 'android' ? 'denied' : 'granted',
  );
});

test('the Android channel exists before the prompt', async () => {
  let channelCountAtPrompt;
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementation(() => {
    channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
  });
  await createNotificationScheduler().requestPermission();
  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('a reminder is shown while the app is in the foreground', async () => {
  createNotificationScheduler();
  const [[handler]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('the tap that launched the app is delivered and cleared', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'credential:twic' } },
  });
  createNotificationScheduler().subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith('credential:twic');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
