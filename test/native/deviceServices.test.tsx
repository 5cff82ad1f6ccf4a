import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getCalendars } from 'expo-localization';
import { screen } from 'expo-router/testing-library';
import { Platform, Share } from 'react-native';

import { systemClock } from '@/services/clock/clockAdapter';
import { deviceFiles } from '@/services/files/filesAdapter';

import { buildBackup, buildCredential, buildRecords } from '../support/builders';
import {
  pressControl,
  pressTab,
  readStoredRecords,
  renderApp,
  resumeApp,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

// These run the screens on the real adapters. Only the native modules under them are mocks.
jest.unmock('expo-file-system');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const CANCELLED_ERROR = Object.assign(new Error('The file picker was cancelled by the user'), {
  code: 'ERR_PICKER_CANCELLED',
});

function renderWithDeviceFiles() {
  return renderApp('/settings', { ...createTestServices(buildRecords()), files: deviceFiles });
}

describe('an export', () => {
  const OUTCOMES = Platform.select({
    ios: {
      completed: async () => ({ action: Share.sharedAction }),
      cancelled: async () => ({ action: Share.dismissedAction }),
    },
    android: {
      completed: async () => new Directory(Paths.document),
      cancelled: () => Promise.reject(CANCELLED_ERROR),
    },
  });

  async function exportBackup(respond) {
    const spy =
      Platform.OS === 'ios'
        ? jest.spyOn(Share, 'share')
        : jest.spyOn(Directory, 'pickDirectoryAsync');
    spy.mockImplementation(respond);
    const services = await renderWithDeviceFiles();
    await pressControl('Export all data');
    return {
      isRecorded: readStoredRecords(services).settings.lastExportAt !== null,
      showsFailure: screen.queryByText(/Couldn’t export/) !== null,
    };
  }

  test('that completes is recorded', async () => {
    expect(await exportBackup(OUTCOMES.completed)).toEqual({
      isRecorded: true,
      showsFailure: false,
    });
  });

  test('that is cancelled is neither recorded nor a failure', async () => {
    expect(await exportBackup(OUTCOMES.cancelled)).toEqual({
      isRecorded: false,
      showsFailure: false,
    });
  });

  test('that fails says so and is not recorded', async () => {
    const failShare = () => Promise.reject(new Error('Injected failure.'));
    expect(await exportBackup(failShare)).toEqual({ isRecorded: false, showsFailure: true });
  });
});

describe('the picker', () => {
  test('restores the chosen file', async () => {
    const file = new File(Paths.cache, 'picked');
    file.write(JSON.stringify(buildBackup({ credentials: [buildCredential()] })));
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
    const services = await renderWithDeviceFiles();
    await pressControl('Restore from backup');
    await pressControl('Restore');
    expect(readStoredRecords(services).credentials).toHaveLength(1);
  });

  test('asks nothing after a cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await renderWithDeviceFiles();
    await pressControl('Restore from backup');
    expect(screen.queryByRole('heading', { name: /restore this/i })).toBeNull();
  });
});

describe('the system clock', () => {
  async function resumeAt(instant, timeZone) {
    jest.setSystemTime(Date.parse(instant));
    getCalendars.mockReturnValue([{ timeZone }]);
    await resumeApp();
  }

  beforeEach(async () => {
    getCalendars.mockReturnValue([{ timeZone: 'Etc/Unknown' }]);
    await renderApp('/', { ...createTestServices(buildRecords()), clock: systemClock });
    await resumeAt('2027-01-10T18:00:00Z', 'America/Chicago');
  });

  test.each([
    ['a date change', '2027-01-13T18:00:00Z', 'America/Chicago', 'Day 13 of 28'],
    ['a zone change', '2027-01-10T18:00:00Z', 'Pacific/Auckland', 'Day 11 of 28'],
    ['a fixed-offset zone that Intl refuses', '2027-01-13T05:00:00Z', 'GMT-06:00', 'Day 12 of 28'],
    ['an unknown zone', '2027-01-13T12:00:00', 'Etc/Unknown', 'Day 13 of 28'],
  ])('moves Home after %s in the background', async (_name, instant, timeZone, expected) => {
    await resumeAt(instant, timeZone);
    expect(screen.getByTestId('home-day')).toHaveTextContent(expected);
  });

  test('moves Home after a midnight on another tab', async () => {
    await pressTab('Pay');
    await resumeAt('2027-01-11T06:01:00Z', 'America/Chicago');
    await pressTab('Home');
    expect(screen.getByTestId('home-day')).toHaveTextContent('Day 11 of 28');
  });
});
