import { screen } from 'expo-router/testing-library';

import { saveCredential } from '@/store/actions/credentials';
import { createAppStore } from '@/store/appStore';

import {
  buildBackup,
  buildCredential,
  buildPayFields,
  buildRecords,
  US_LOCALE,
} from '../support/builders';
import {
  fillFields,
  getTab,
  pressControl,
  readStoredRecords,
  renderApp,
  renderWithRecords,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

async function deleteAllData(typedWord) {
  await pressControl('Delete all data');
  await fillFields({ 'Type DELETE to confirm': typedWord });
  await pressControl('Delete everything');
}

function renderUnreadableStorage() {
  const services = createTestServices(buildRecords({ credentials: [buildCredential()] }));
  for (const repository of Object.values(services.repositories))
    repository.put('credentials.v2', '[{');
  return renderApp('/', services);
}

test('deleting all data leaves nothing and returns to onboarding', async () => {
  const { repositories, notifications, files } = await renderWithRecords('/', {
    credentials: [buildCredential()],
  });
  await pressControl('Settings');
  await pressControl('Export all data');
  await deleteAllData('delete ');
  expect(screen).toHavePathname('/onboarding');
  expect([
    ...repositories.primary.values,
    ...repositories.mirror.values,
    ...notifications.pending,
    ...files.cachedFiles,
  ]).toEqual([]);
});

test('nothing is deleted without the confirmation word', async () => {
  const services = await renderApp('/settings');
  await deleteAllData('yes');
  expect(readStoredRecords(services)).toEqual(buildRecords());
});

describe('restoring a backup from before a renewal', () => {
  let services;
  beforeEach(async () => {
    services = await renderWithRecords('/settings', {
      credentials: [buildCredential({ expiryDate: '2032-09-01' })],
      settings: { lastChangeAt: '2027-01-09T12:00:00.000Z' },
    });
    services.files.pickedText = JSON.stringify(buildBackup({ credentials: [buildCredential()] }));
    await pressControl('Restore from backup');
  });

  test('names the renewal that would go', () => {
    expect(screen.getByText(/Replaces TWIC card, expires Sep 1, 2032/)).toBeOnTheScreen();
  });

  test('says that the device is newer', () => {
    expect(screen.getByText(/on this device is newer/)).toBeOnTheScreen();
  });

  test('can be undone after a restart', async () => {
    await pressControl('Restore');
    screen.unmount();
    await renderApp('/settings', services);
    await pressControl('Undo last restore');
    await pressControl('Restore');
    expect(readStoredRecords(services).credentials[0].expiryDate).toBe('2032-09-01');
  });
});

test('the restore of an empty backup can be undone from onboarding', async () => {
  const services = await renderWithRecords('/settings', { credentials: [buildCredential()] });
  services.files.pickedText = JSON.stringify(buildBackup({ jobs: [], rotations: [] }));
  await pressControl('Restore from backup');
  await pressControl('Restore');
  screen.unmount();
  await renderApp('/', services);
  await pressControl('Undo last restore');
  await pressControl('Restore');
  expect(readStoredRecords(services).credentials).toHaveLength(1);
});

test('a cancelled export does not count as one', async () => {
  const services = await renderApp('/settings');
  services.files.completesSave = false;
  await pressControl('Export all data');
  expect(readStoredRecords(services).settings.lastExportAt).toBeNull();
});

test('an export holds a record that another window added', async () => {
  const services = await renderApp('/settings');
  createAppStore(services).dispatch(saveCredential(buildCredential()));
  await pressControl('Export all data');
  expect(JSON.parse(services.files.cachedFiles[0].content).credentials).toHaveLength(1);
});

test('after a restore on a new phone, Home offers to allow the reminders', async () => {
  const services = createTestServices();
  services.notifications.permission = 'undetermined';
  services.files.pickedText = JSON.stringify(buildBackup({ credentials: [buildCredential()] }));
  await renderApp('/', services);
  await pressControl('Restore from backup');
  await pressControl('Restore');
  await pressControl('Allow notifications');
  expect(services.notifications.pending.map(({ id }) => id)).toContain('credential:twic');
});

test('the user is told about a recovery', async () => {
  const services = createTestServices(buildRecords());
  services.repositories.primary.clearAll();
  await renderApp('/', services);
  expect(screen.getByText('Your records were recovered')).toBeOnTheScreen();
});

test('unreadable storage says what is damaged and what is intact', async () => {
  await renderUnreadableStorage();
  expect(screen.getByText(/damaged: credentials\. Still intact: 1 rotation/)).toBeOnTheScreen();
});

test('the user can carry on with the intact records', async () => {
  await renderUnreadableStorage();
  await pressControl('Carry on with what is intact');
  expect(screen.getByTestId('home-day')).toHaveTextContent('Day 10 of 28');
});

test('a backup can be restored over unreadable storage', async () => {
  const { files } = await renderUnreadableStorage();
  files.pickedText = JSON.stringify(buildBackup());
  await pressControl('Restore from backup');
  await pressControl('Restore');
  expect(screen.getByTestId('home-day')).toHaveTextContent('Day 10 of 28');
});

describe('after a rendering error', () => {
  let services;
  let locale;
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    services = createTestServices(buildRecords({ ...buildPayFields() }));
    locale = { ...US_LOCALE, languageTag: 'not a language tag' };
    services.localeSource.getLocale = () => locale;
    await renderApp('/pay', services);
  });
  afterEach(() => console.error.mockRestore());

  test('the error is reported', () => {
    expect(services.crashReporter.errors).toMatchObject([{ name: 'RangeError' }]);
  });

  test('the data can be exported', async () => {
    await pressControl('Export all data');
    expect(JSON.parse(services.files.cachedFiles[0].content).rotations).toHaveLength(1);
  });

  test('trying again returns to the app', async () => {
    locale.languageTag = 'en-US';
    await pressControl('Try again');
    expect(getTab('Pay')).toBeOnTheScreen();
  });
});
