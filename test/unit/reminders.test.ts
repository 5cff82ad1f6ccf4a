import * as fc from 'fast-check';

import { serializeBackup } from '@/domain/backup';
import { toDayNumber, toIsoDate } from '@/domain/dates';
import { removeItem, saveItem } from '@/store/actions/action';
import { saveCredential } from '@/store/actions/credentials';
import { updateSettings } from '@/store/actions/settings';
import { createAppStore } from '@/store/appStore';
import { parseRestoreFile } from '@/store/storage/restoreFile';

import { dayArbitrary } from '../support/arbitraries';
import { buildCredential, buildEvent, TIMESTAMP } from '../support/builders';
import { createTestStore, injectWriteFailures } from '../support/testServices';

const WITHOUT_FOLLOW_UPS = { followUpReminders: false };
const DEFAULT_SETTINGS = {};

async function launchWithCredential(credentialFields, settings = WITHOUT_FOLLOW_UPS) {
  const app = createTestStore({ credentials: [buildCredential(credentialFields)], settings });
  await app.store.rebuildReminders();
  return app;
}

/** Waits for the rebuilds that are already queued, without starting another. */
async function listFireDates(services) {
  await new Promise(setImmediate);
  return services.notifications.pending.map(({ fireDate }) => new Date(fireDate).toISOString());
}

test('a relaunch restores a reminder that the system dropped', async () => {
  const { services } = await launchWithCredential();
  services.notifications.pending = [];
  await createAppStore(services).rebuildReminders();
  expect(await listFireDates(services)).toEqual(['2027-06-03T14:00:00.000Z']);
});

test('a reminder moves to 09:00 of a new time zone', async () => {
  const { store, services } = await launchWithCredential();
  services.clock.timeZone = 'America/Los_Angeles';
  store.refreshAll();
  expect(await listFireDates(services)).toEqual(['2027-06-03T16:00:00.000Z']);
});

test('a new expiry date replaces the reminder', async () => {
  const { store, services } = await launchWithCredential();
  store.dispatch(saveCredential(buildCredential({ expiryDate: '2032-09-01' })));
  expect(await listFireDates(services)).toEqual(['2032-06-03T14:00:00.000Z']);
});

test('deleting a credential cancels its reminder', async () => {
  const { store, services } = await launchWithCredential();
  store.dispatch(removeItem('credentials', 'twic'));
  expect(await listFireDates(services)).toEqual([]);
});

test('restoring twice after deleting all data gives one reminder', async () => {
  const { store, services } = await launchWithCredential();
  const backupText = serializeBackup({ exportedAt: TIMESTAMP, records: store.getState().records });
  await store.deleteAllData();
  store.restoreRecords(parseRestoreFile(backupText).records);
  store.restoreRecords(parseRestoreFile(backupText).records);
  expect(store.getState().records.credentials).toHaveLength(1);
  expect(await listFireDates(services)).toEqual(['2027-06-03T14:00:00.000Z']);
});

test.each([
  ['2027-06-03T13:59:00Z', 1],
  ['2027-06-03T14:00:00Z', 0],
])('at %s, %d reminders are scheduled for today', async (now, expected) => {
  const { store, services } = await launchWithCredential();
  services.notifications.pending = [];
  services.clock.now = Date.parse(now);
  store.refreshAll();
  expect(await listFireDates(services)).toHaveLength(expected);
});

test('opening the app does not cancel a reminder that the system is late to deliver', async () => {
  const { store, services } = await launchWithCredential();
  services.clock.now = Date.parse('2027-06-03T14:10:00Z');
  store.refreshAll();
  expect(await listFireDates(services)).toEqual(['2027-06-03T14:00:00.000Z']);
});

test('moving a reminder to earlier today cancels the old one', async () => {
  const { store, services } = await launchWithCredential();
  store.dispatch(saveCredential(buildCredential({ expiryDate: '2027-01-10', reminderDays: 0 })));
  expect(await listFireDates(services)).toEqual([]);
});

test('a rebuild never prompts for permission', async () => {
  const { store, services } = createTestStore({ credentials: [buildCredential()] });
  services.notifications.permission = 'undetermined';
  await store.rebuildReminders();
  expect(services.notifications.promptCount).toBe(0);
});

test('unreadable storage leaves the pending reminders in place', async () => {
  const { services } = await launchWithCredential();
  for (const repository of Object.values(services.repositories)) repository.put('credentials', '?');
  await createAppStore(services).rebuildReminders();
  expect(await listFireDates(services)).toHaveLength(1);
});

test('reminder text omits the credential number, even where the name repeats it', async () => {
  const { services } = await launchWithCredential({ name: 'TWIC 7654321', number: '7654321' });
  expect(services.notifications.pending).toMatchObject([
    { title: 'TWIC expires in 90 days', body: 'Renew it by Sep 1, 2027.' },
  ]);
});

test.each([
  ['Master 100 GRT', '100', 'Master 100 GRT'],
  ['Master 1600 GRT', '1600', 'Master 1600 GRT'],
  ['TWIC 4821', '4821', 'TWIC'],
  ['MMC 000-123-456', '000123456', 'MMC'],
  ['MMC (000123456)', '#000 123 456', 'MMC'],
  ['Radar #ab-12.345 course', 'AB-12.345', 'Radar course'],
])('the name %j with the number %j reads %j in a reminder', async (name, number, expected) => {
  const { services } = await launchWithCredential({ name, number });
  expect(services.notifications.pending[0].title).toBe(`${expected} expires in 90 days`);
});

test('by default, a reminder is followed up 30 and 7 days before expiry', async () => {
  const { services } = await launchWithCredential({}, DEFAULT_SETTINGS);
  expect(await listFireDates(services)).toEqual([
    '2027-06-03T14:00:00.000Z',
    '2027-08-02T14:00:00.000Z',
    '2027-08-25T14:00:00.000Z',
  ]);
});

test.each([
  [false, 0],
  [true, 2],
])(
  'a reminder that was past on save, with followUpsRequested %s, has %d follow-ups',
  async (followUpsRequested, expected) => {
    const { services } = await launchWithCredential(
      { expiryDate: '2027-03-01', followUpsRequested },
      DEFAULT_SETTINGS,
    );
    expect(await listFireDates(services)).toHaveLength(expected);
  },
);

test('renaming a credential after its reminder keeps its follow-ups', async () => {
  const { store, services } = await launchWithCredential({}, DEFAULT_SETTINGS);
  services.clock.now = Date.parse('2027-07-01T18:00:00Z');
  store.dispatch(saveCredential(buildCredential({ name: 'Port card' })));
  expect(await listFireDates(services)).toHaveLength(2);
});

test.each([
  ['a change of theme', updateSettings({ theme: 'dark' })],
  ['a sick day', saveItem('events', buildEvent('2027-01-12', 'sick'))],
])('%s makes no call to the scheduler', async (_, action) => {
  const { store, services } = await launchWithCredential({}, { crewChangeReminders: true });
  const spies = ['listPending', 'getPermission', 'scheduleReminder', 'cancelReminder'].map((name) =>
    jest.spyOn(services.notifications, name),
  );
  store.dispatch(action);
  await listFireDates(services);
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('a return to the foreground restores a reminder that the system dropped', async () => {
  const { store, services } = await launchWithCredential();
  services.notifications.pending = [];
  store.refreshAll();
  expect(await listFireDates(services)).toHaveLength(1);
});

test('follow-ups do not duplicate a reminder with the same lead', async () => {
  const { services } = await launchWithCredential(
    { reminderDays: 30 },
    { followUpReminders: true },
  );
  expect(await listFireDates(services)).toEqual([
    '2027-08-02T14:00:00.000Z',
    '2027-08-25T14:00:00.000Z',
  ]);
});

test('crew-change reminders fire the day before each crew change', async () => {
  const { services } = await launchWithCredential(
    {},
    { ...WITHOUT_FOLLOW_UPS, crewChangeReminders: true },
  );
  expect(services.notifications.pending.slice(1, 3)).toMatchObject([
    { title: 'Relief comes tomorrow', fireDate: Date.parse('2027-01-28T15:00:00Z') },
    { title: 'Back aboard tomorrow', fireDate: Date.parse('2027-02-11T15:00:00Z') },
  ]);
});

test('after any sequence of events, a rebuild leaves exactly the soonest 60 due reminders', async () => {
  const idArbitrary = fc.nat(69).map((index) => `id-${index}`);
  const eventArbitrary = fc.oneof(
    fc
      .record({
        id: idArbitrary,
        expiryDate: dayArbitrary.map(toIsoDate),
        reminderDays: fc.nat(365),
      })
      .map((fields) => ({ action: saveCredential(buildCredential(fields)) })),
    idArbitrary.map((id) => ({ action: removeItem('credentials', id) })),
    fc.record({
      notificationState: fc.record({
        isFailing: fc.boolean(),
        permission: fc.constantFrom('granted', 'denied'),
      }),
    }),
    fc.record({ failsWrites: fc.boolean() }),
    fc.constant({ relaunches: true }),
  );
  const firstExpiryDay = toDayNumber('2027-05-01');
  const getReminderDate = ({ expiryDate, reminderDays }) =>
    toIsoDate(toDayNumber(expiryDate) - reminderDays);

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 5, 60),
      fc.array(eventArbitrary, { maxLength: 12 }),
      async (credentialCount, events) => {
        const credentials = Array.from({ length: credentialCount }, (_, index) =>
          buildCredential({ id: `id-${index}`, expiryDate: toIsoDate(firstExpiryDay + index) }),
        );
        let { store, services } = createTestStore({ credentials, settings: WITHOUT_FOLLOW_UPS });
        for (const { action, notificationState, failsWrites, relaunches } of events) {
          Object.assign(services.notifications, notificationState);
          if (failsWrites !== undefined) injectWriteFailures(services, () => failsWrites);
          if (relaunches) store = createAppStore(services);
          try {
            if (action) store.dispatch(action);
          } catch (error) {
            expect(error.cause.message).toBe('Injected write failure.');
          }
          await listFireDates(services);
        }

        Object.assign(services.notifications, { isFailing: false, permission: 'granted' });
        await store.rebuildReminders();

        const stored = createAppStore(services).getState().records.credentials;
        const datesById = new Map(
          stored.map((credential) => [`credential:${credential.id}`, getReminderDate(credential)]),
        );
        const pendingDates = (await listFireDates(services)).map((instant) => instant.slice(0, 10));
        expect(services.notifications.pending.map(({ id }) => datesById.get(id))).toEqual(
          pendingDates,
        );
        expect(pendingDates.sort()).toEqual(
          [...datesById.values()]
            .filter((date) => date > '2027-01-10')
            .sort()
            .slice(0, 60),
        );
      },
    ),
  );
});
