import { sync as icalParser } from 'node-ical';

import {
  getCredentialStatus,
  getRenewalWindow,
  isRenewalNear,
  listUrgentCredentials,
} from '@/domain/credentials';
import { toDayNumber } from '@/domain/dates';
import { buildExpiryCalendar } from '@/domain/expiryCalendar';
import { buildSchedule } from '@/domain/schedule/buildSchedule';
import { removeCredential, saveCredential } from '@/store/actions/credentials';
import { createAppStore } from '@/store/appStore';

import { buildCredential, buildRange, buildRecords } from '../support/builders';
import { createTestStore } from '../support/testServices';

const TODAY = toDayNumber('2027-01-10');

test.each([
  [-1, 'expired'],
  [0, 'dueSoon'],
  [90, 'dueSoon'],
  [91, 'valid'],
])('%d days left is %s', (daysLeft, expected) => {
  expect(getCredentialStatus(daysLeft)).toBe(expected);
});

test('the urgent credentials are the expired ones and all that are due soon', () => {
  const credentials = ['2027-03-01', '2026-12-01', '2027-02-01', '2028-01-01'].map((expiryDate) =>
    buildCredential({ expiryDate }),
  );
  expect(listUrgentCredentials(credentials, TODAY)).toEqual({
    expired: [credentials[1]],
    dueSoon: [credentials[2], credentials[0]],
  });
});

test.each([
  ['2027-01-20', { homeDayCount: 0, lastHomeRange: null, expiresAboard: true }],
  [
    '2027-02-01',
    {
      homeDayCount: 3,
      lastHomeRange: buildRange('2027-01-29', '2027-01-31'),
      expiresAboard: false,
    },
  ],
  [
    '2027-04-01',
    {
      homeDayCount: 28,
      lastHomeRange: buildRange('2027-03-12', '2027-03-25'),
      expiresAboard: true,
    },
  ],
])('the time at home before an expiry on %s', (expiryDate, expected) => {
  expect(getRenewalWindow(buildSchedule(buildRecords()), toDayNumber(expiryDate), TODAY)).toEqual(
    expected,
  );
});

test.each([
  [{ issueDate: '2027-09-02' }, 'after the expiry date'],
  [{ reminderDays: 366 }, '0 to 365'],
  [{ name: ' ' }, 'Enter a name'],
  [{ expiryDate: '2027-02-29' }, 'doesn’t exist'],
])('the store rejects a credential with %j', (fields, message) => {
  expect(() => createTestStore().store.dispatch(saveCredential(buildCredential(fields)))).toThrow(
    message,
  );
});

test.each([
  ['2027-04-10', 30, true],
  ['2027-04-11', 30, false],
  ['2027-07-09', 180, true],
  ['2027-07-10', 180, false],
  [null, 365, false],
])(
  'renewal for an expiry on %s with a %d-day lead is near: %s',
  (expiryDate, reminderDays, expected) => {
    expect(isRenewalNear({ expiryDate, reminderDays }, TODAY)).toBe(expected);
  },
);

test('a credential with no expiry is read back after a relaunch', () => {
  const { store, services } = createTestStore();
  store.dispatch(saveCredential(buildCredential({ expiryDate: null })));
  expect(createAppStore(services).getState().records.credentials).toMatchObject([
    { expiryDate: null },
  ]);
});

describe('endorsements of an MMC', () => {
  const mmc = buildCredential({ id: 'mmc', type: 'mmc' });
  const renewedMmc = { ...mmc, expiryDate: '2032-09-01' };

  /** Returns the endorsement's expiry date after `actions`. */
  function runActions(followsMmc, ...actions) {
    const endorsement = buildCredential({ id: 'radar', type: 'endorsement', followsMmc });
    const { store } = createTestStore({ credentials: [endorsement, mmc] });
    for (const action of actions) store.dispatch(action);
    return store.getState().records.credentials[0].expiryDate;
  }

  test('follow its renewal if they are set to', () => {
    expect(runActions(true, saveCredential(renewedMmc))).toBe('2032-09-01');
  });

  test('otherwise keep their date', () => {
    expect(runActions(false, saveCredential(renewedMmc))).toBe('2027-09-01');
  });

  test('return to the earlier MMC if a later one is deleted', () => {
    const addition = saveCredential({ ...renewedMmc, id: 'later' });
    expect(runActions(true, addition, removeCredential('later'))).toBe('2027-09-01');
  });

  test('keep their date if the only MMC is deleted', () => {
    expect(runActions(true, removeCredential('mmc'))).toBe('2027-09-01');
  });
});

describe('the expiry calendar', () => {
  const buildText = (...credentials) =>
    buildExpiryCalendar(credentials, Date.parse('2027-01-10T18:00:00Z'), 'America/Chicago');
  const listEvents = (...credentials) =>
    Object.values(icalParser.parseICS(buildText(...credentials))).filter(
      ({ type }) => type === 'VEVENT',
    );

  test('has an all-day event on the expiry date', () => {
    expect(buildText(buildCredential())).toContain('DTSTART;VALUE=DATE:20270901');
  });

  test('has alarms at 09:00 on the days of the reminder and its follow-ups', () => {
    expect(buildText(buildCredential()).match(/(?<=TRIGGER:)\S+/g)).toEqual([
      '-P89DT15H',
      '-P29DT15H',
      '-P6DT15H',
    ]);
  });

  test('omits credentials that have expired or never do', () => {
    expect(
      listEvents(...['2027-01-09', null].map((expiryDate) => buildCredential({ expiryDate }))),
    ).toEqual([]);
  });

  test('keeps an event’s id after a renewal', () => {
    const [{ uid }] = listEvents(buildCredential());
    expect(listEvents(buildCredential({ expiryDate: '2032-09-01' }))).toMatchObject([{ uid }]);
  });

  test('omits the credential’s number', () => {
    expect(buildText(buildCredential({ name: 'TWIC 7654321', number: '7654321' }))).not.toContain(
      '7654321',
    );
  });
});
