import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { toIsoDate } from '@/domain/dates';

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

async function setSwitch(label, isEnabled) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', isEnabled));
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
  expect(notifications.pending[0].fireDate).toBe(Date.parse('2027-02-14T09:00:00-06:00'));
});

test('a past reminder shows a notice and schedules nothing', async () => {
  const { notifications } = await fillNewCredential('2027-02-09', '90 days', {
    permission: 'granted',
  });
  expect(screen.getByText(/no reminder will be scheduled/)).toBeOnTheScreen();
  await pressControl('Save');
  expect(notifications.pending).toEqual([]);
});

test('the notice of a past reminder names the follow-ups that the user asks for', async () => {
  const { notifications } = await fillNewCredential('2027-03-11', '90 days');
  await setSwitch('Remind me nearer the date', true);
  expect(screen.getByText(/still be reminded on Feb 9, 2027 and Mar 4, 2027/)).toBeOnTheScreen();
  await pressControl('Save');
  expect(notifications.pending.map(({ day }) => toIsoDate(day))).toEqual([
    '2027-02-09',
    '2027-03-04',
  ]);
});

test('the notice of a reminder that has fired names its pending follow-ups', async () => {
  await renderWithRecords('/credential/twic', {
    credentials: [buildCredential({ expiryDate: '2027-03-11', updatedAt: '2026-06-01T12:00:00Z' })],
  });
  expect(screen.getByText(/still be reminded on Feb 9, 2027 and Mar 4, 2027/)).toBeOnTheScreen();
});

test('a lead that is no preset can be typed', async () => {
  const services = await fillNewCredential('2028-02-14', 'Another number of days');
  await fillFields({ 'Days before expiry': '45' });
  await pressControl('Save');
  expect(readStoredRecords(services).credentials).toMatchObject([{ reminderDays: 45 }]);
});

describe('a certificate with no expiry', () => {
  let services;
  beforeEach(async () => {
    services = await renderWithRecords('/credential/course', {
      credentials: [
        buildCredential({
          id: 'course',
          type: 'other',
          name: 'Firefighting',
          expiryDate: '2027-08-01',
        }),
        buildCredential(),
      ],
    });
    await setSwitch('No expiry', true);
    await pressControl('Save');
  });

  test('is listed last', () => {
    expect(screen.getAllByTestId(/^credential-/).at(-1)).toHaveTextContent(
      /Firefighting.*No expiry/,
    );
  });

  test('has no reminder', () => {
    expect(services.notifications.pending.filter(({ id }) => id.endsWith(':course'))).toEqual([]);
  });
});

test('a type that always expires asks only for its date', async () => {
  await renderApp('/credential/new');
  await setSwitch('No expiry', true);
  await chooseOption('Type', 'TWIC');
  expect(screen.getByLabelText('Expiry date')).toBeOnTheScreen();
  expect(screen.queryByLabelText('No expiry')).toBeNull();
});

test('the medical preset says which of the card’s dates to use', async () => {
  await fillNewCredential('2028-02-14', '90 days');
  expect(screen.getByText(/three expiry dates.*use the National one/)).toBeOnTheScreen();
});

test('the STCW date of a medical certificate can be added', async () => {
  const services = await fillNewCredential('2028-02-14', '90 days');
  await chooseOption('Type', 'Medical (STCW)');
  await pressControl('Save');
  expect(readStoredRecords(services).credentials).toMatchObject([
    { type: 'medical', name: 'Medical (STCW)' },
  ]);
});

test('Home shows every credential that is due soon', async () => {
  const credentials = ['2027-02-01', '2027-03-01'].map((id) =>
    buildCredential({ id, expiryDate: id }),
  );
  await renderWithRecords('/', { credentials });
  expect(screen.getAllByText('Due soon')).toHaveLength(2);
});

test('Coming up lists an expiry', async () => {
  await renderWithRecords('/calendar', {
    credentials: [buildCredential({ expiryDate: '2027-02-01' })],
  });
  expect(screen.getByText('TWIC card expires')).toBeOnTheScreen();
});

test('only Android advises turning off the pausing of unused apps', async () => {
  await renderWithRecords('/credentials', { credentials: [buildCredential()] });
  expect(screen.queryAllByRole('button', { name: 'Open app settings' })).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('the expiries can be shared as a calendar file', async () => {
  const { files } = await renderWithRecords('/credentials', { credentials: [buildCredential()] });
  await pressControl('Add expiries to my calendar');
  expect(files.cachedFiles).toMatchObject([
    { extension: 'ics', content: expect.stringContaining('BEGIN:VALARM') },
  ]);
});

test('a refused permission shows a banner that opens the system settings', async () => {
  await fillNewCredential('2028-02-14', '90 days', { permission: 'denied' });
  await pressControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a permission granted later schedules the reminder and its follow-ups on resume', async () => {
  const { notifications } = await fillNewCredential('2028-02-14', '90 days', {
    promptResult: 'denied',
  });
  await pressControl('Save');
  notifications.permission = 'granted';
  await resumeApp();
  expect(notifications.pending).toHaveLength(3);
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
  const services = await renderWithRecords('/credential/new', {
    credentials: [buildCredential({ type: 'mmc' })],
  });
  await chooseOption('Type', 'Tankerman');
  await setSwitch('Same as MMC', true);
  await pressControl('Save');
  expect(readStoredRecords(services).credentials[1]).toMatchObject({
    expiryDate: '2027-09-01',
    followsMmc: true,
  });
});

test('turning “Same as MMC” off again restores the saved expiry', async () => {
  await renderWithRecords('/credential/radar', {
    credentials: [
      buildCredential({ type: 'mmc' }),
      buildCredential({ id: 'radar', type: 'endorsement', expiryDate: '2029-04-01' }),
    ],
  });
  await setSwitch('Same as MMC', true);
  await setSwitch('Same as MMC', false);
  expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('Apr 1, 2029');
});

test('an endorsement whose MMC was deleted reopens with its own expiry', async () => {
  await renderWithRecords('/credential/radar', {
    credentials: [
      buildCredential({ id: 'expired-mmc', type: 'mmc', expiryDate: '2024-04-01' }),
      buildCredential({
        id: 'radar',
        type: 'endorsement',
        issueDate: '2025-01-01',
        expiryDate: '2029-04-01',
        followsMmc: true,
      }),
    ],
  });
  expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('Apr 1, 2029');
});

test('a reminder tapped on a cold start opens its credential', async () => {
  await launchFromReminder('credential:twic');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('TWIC card');
});

test('a reminder for a deleted credential opens the list', async () => {
  await launchFromReminder('credential:deleted');
  expect(screen).toHavePathname('/credentials');
});
