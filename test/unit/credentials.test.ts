import { getCredentialStatus, getRenewalWindow, listUrgentCredentials } from '@/domain/credentials';
import { toDayNumber } from '@/domain/dates';
import { buildSchedule } from '@/domain/schedule/buildSchedule';
import { saveCredential } from '@/store/actions/credentials';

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

test('the urgent credentials are the expired ones and the next one due', () => {
  const credentials = ['2027-03-01', '2026-12-01', '2027-02-01', '2028-01-01'].map((expiryDate) =>
    buildCredential({ expiryDate }),
  );
  expect(listUrgentCredentials(credentials, TODAY)).toEqual({
    expired: [credentials[1]],
    nextDue: credentials[2],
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
