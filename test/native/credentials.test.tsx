import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildCredential, buildRecords } from '../support/builders';
import {
  chooseOption,
  fillFields,
  pressControl,
  readStoredRecords,
  renderApp,
  renderWithRecords,
  resumeApp,
} from '../support/renderApp';
import { createTestServices, injectWriteFailures } from '../support/testServices';

async function fillNewCredential(expiryDate, lead, notificationState = {}) {
  const services = createTestServices(buildRecords());
  Object.assign(services.notifications, { permission: 'undetermined' }, notificationState);
  await renderApp('/credentials', services);
  await pressControl('Add your first credential');
  await chooseOption('Type', 'Medical');
  await fillFields({ 'Expiry date': expiryDate });
  await chooseOption('Remind me', lead);
  return services;
}

function launchFromReminder(reminderId) {
  const services = createTestServices(buildRecords({ credentials: [buildCredential()] }));
  services.notifications.tapNotification(reminderId);
  return renderApp('/', services);
}

test('a credential that expires in 60 days is due soon', async () => {
  await fillNewCredential('2027-03-11', '30 days');
  await pressControl('Save');
  expect(screen.getByTestId(/^credential-/)).toHaveTextContent(/Due soon.*60 days left/);
});

test('a 365-day reminder for an expiry in 400 days fires in 35 days', async () => {
  const { notifications } = await fillNewCredential('2028-02-14', '365 days');
  await pressControl('Save');
  expect(notifications.pending).toMatchObject([
    { fireDate: Date.parse('2027-02-14T09:00:00-06:00') },
  ]);
});

test('a past reminder shows a notice and schedules nothing', async () => {
  const { notifications } = await fillNewCredential('2027-02-09', '90 days', {
    permission: 'granted',
  });
  expect(screen.getByText(/no reminder will be scheduled/)).toBeOnTheScreen();
  await pressControl('Save');
  expect(notifications.pending).toEqual([]);
});

test('a refused permission shows a banner that opens the system settings', async () => {
  await fillNewCredential('2028-02-14', '90 days', { permission: 'denied' });
  await pressControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a permission granted later schedules the reminder on resume', async () => {
  const { notifications } = await fillNewCredential('2028-02-14', '90 days', {
    promptResult: 'denied',
  });
  await pressControl('Save');
  notifications.permission = 'granted';
  await resumeApp();
  expect(notifications.pending).toHaveLength(1);
});

test('a failed schedule keeps the credential and says so', async () => {
  const services = await fillNewCredential('2028-02-14', '90 days', { isFailing: true });
  await pressControl('Save');
  expect(screen.getByText('Saved, but a reminder couldn’t be scheduled.')).toBeOnTheScreen();
  expect(readStoredRecords(services).credentials).toHaveLength(1);
});

test('a failed write schedules nothing', async () => {
  const services = await fillNewCredential('2028-02-14', '90 days', { permission: 'granted' });
  injectWriteFailures(services);
  await pressControl('Save');
  expect(services.notifications.pending).toEqual([]);
});

test('a double tap saves once', async () => {
  const services = await fillNewCredential('2028-02-14', '90 days');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect(readStoredRecords(services).credentials).toHaveLength(1);
});

test('an impossible date is rejected at its field', async () => {
  await fillNewCredential('2027-02-29', '30 days');
  await pressControl('Save');
  expect(screen.getByHintText(/February 2027 has 28 days/)).toHaveDisplayValue('2027-02-29');
});

test('a renewal sets new dates and keeps the other fields', async () => {
  const services = await renderWithRecords('/credential/twic', {
    credentials: [buildCredential({ number: 'T-1' })],
  });
  await pressControl('Renewed');
  await pressControl(/^5 years/);
  await pressControl('Save');
  expect(readStoredRecords(services).credentials).toMatchObject([
    { number: 'T-1', issueDate: '2027-01-10', expiryDate: '2032-01-10' },
  ]);
});

test('an endorsement takes the MMC’s expiry in one tap', async () => {
  await renderWithRecords('/credential/new', { credentials: [buildCredential({ type: 'mmc' })] });
  await chooseOption('Type', 'Tankerman');
  await pressControl(/^Same as MMC/);
  expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('Sep 1, 2027');
});

test('a reminder tapped on a cold start opens its credential', async () => {
  await launchFromReminder('credential:twic');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('TWIC card');
});

test('a reminder for a deleted credential opens the list', async () => {
  await launchFromReminder('credential:deleted');
  expect(screen).toHavePathname('/credentials');
});
