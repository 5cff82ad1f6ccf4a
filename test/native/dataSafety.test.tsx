import { screen } from 'expo-router/testing-library';

import {
  buildBackup,
  buildCredential,
  buildPayProfile,
  buildRecords,
  US_LOCALE,
} from '../support/builders';
import {
  fillFields,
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
  const services = createTestServices(buildRecords());
  for (const repository of Object.values(services.repositories)) repository.put('rotations', '[{');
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

test('a restore shows what the backup holds and what it replaces', async () => {
  const { files } = await renderApp('/settings');
  files.pickedText = JSON.stringify(buildBackup({ credentials: [buildCredential()] }));
  await pressControl('Restore from backup');
  expect(
    screen.getByText(/holds 1 rotation, 1 credential\. It replaces everything here: 1 rotation\./),
  ).toBeOnTheScreen();
});

test('after a restore on a new phone, Home offers to allow the reminders', async () => {
  const services = createTestServices();
  services.notifications.permission = 'undetermined';
  services.files.pickedText = JSON.stringify(buildBackup({ credentials: [buildCredential()] }));
  await renderApp('/', services);
  await pressControl('Restore from backup');
  await pressControl('Restore');
  await pressControl('Allow notifications');
  expect(services.notifications.pending).toHaveLength(1);
});

test('the user is told about a recovery', async () => {
  const services = createTestServices(buildRecords());
  services.repositories.primary.clearAll();
  await renderApp('/', services);
  expect(screen.getByText('Your records were recovered')).toBeOnTheScreen();
});

test('unreadable storage is not shown as a fresh install', async () => {
  await renderUnreadableStorage();
  expect(screen.getByText('Your records can’t be read')).toBeOnTheScreen();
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
    services = createTestServices(buildRecords({ payProfile: buildPayProfile() }));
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
    expect(screen.getByRole('tab', { name: 'Pay' })).toBeOnTheScreen();
  });
});
