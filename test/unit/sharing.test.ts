import { toDayNumber } from '@/domain/dates';
import { buildSchedule } from '@/domain/schedule/buildSchedule';
import { buildChangeMessage } from '@/domain/sharing/changeMessage';
import { buildScheduleText } from '@/domain/sharing/scheduleText';
import { buildYearDocument } from '@/domain/sharing/yearDocument';

import {
  buildEvent,
  buildRecords,
  buildRotation,
  buildShift,
  JOB_ID,
  US_FORMATTERS as formatters,
} from '../support/builders';

const today = toDayNumber('2027-01-10');
const LATE_RELIEF = { shifts: [buildShift('2027-01-29', '2027-02-01')] };
const SICK_DAY = { events: [buildEvent('2027-01-15', 'sick')] };

function createSchedule(recordFields) {
  return buildSchedule(buildRecords(recordFields));
}

function buildText(recordFields) {
  return buildScheduleText(createSchedule(recordFields), today, formatters);
}

function buildPage(recordFields, year = 2027) {
  const schedule = createSchedule(recordFields);
  return buildYearDocument({ schedule, year, today, firstWeekday: 0, formatters }).markup;
}

function buildMessage(before, after, date = '2027-01-10') {
  return buildChangeMessage(
    createSchedule(before),
    createSchedule(after),
    toDayNumber(date),
    formatters,
  );
}

test.each([
  ['text', buildText],
  ['year page', buildPage],
])('the %s reveals no sick day', (_name, buildContent) => {
  expect(buildContent(SICK_DAY)).toEqual(buildContent());
});

test('the text lists the next crew changes in one ASCII SMS segment', () => {
  const text = buildText({ rotations: [buildRotation({ crewChangeTime: '06:00' })] });
  expect(text).toContain('Home Fri, Jan 29 6:00 AM\nAboard Fri, Feb 12 6:00 AM');
  expect(text).toMatch(/^[\n -~]{1,160}$/);
});

describe('the year page', () => {
  test('runs from January to December of the given year', () => {
    const headings = buildPage({}, 2028).match(/(?<=<h2>)[^<]+/g);
    expect([headings.length, headings[0], headings.at(-1)]).toEqual([
      12,
      'January 2028',
      'December 2028',
    ]);
  });

  test('states the date on which it was made', () => {
    expect(buildPage({}, 2028)).toContain('Made Jan 10, 2027');
  });
});

describe('the change message', () => {
  test.each([
    ['a shifted relief', LATE_RELIEF, 'Now home Mon Feb 1 (was Fri Jan 29). Back Feb 15.'],
    [
      'a ride-over',
      { events: [buildEvent('2027-01-29', 'rideOver', { to: '2027-01-31' })] },
      'Now home Mon Feb 1 (was Fri Jan 29). Back Feb 12.',
    ],
    [
      'going home early',
      { events: [buildEvent('2027-01-20', 'homeEarly')] },
      'Now home Wed Jan 20 (was Fri Jan 29). Back Feb 12.',
    ],
    [
      'a shifted return',
      { shifts: [buildShift('2027-02-12', '2027-02-10', 'aboard')] },
      'Now back aboard Wed Feb 10 (was Fri Feb 12). Home Mar 10.',
    ],
    [
      'a shift of a later hitch',
      { shifts: [buildShift('2027-03-12', '2027-03-13')] },
      'Now home Sat Mar 13 (was Fri Mar 12). Back Mar 27.',
    ],
    [
      'days off inside a hitch',
      { events: [buildEvent('2027-01-15', 'tradeOff', { to: '2027-01-17' })] },
      'Now home Fri Jan 15. Back Jan 18.',
    ],
    [
      'a ride-over through the time off',
      { events: [buildEvent('2027-01-29', 'rideOver', { to: '2027-02-11' })] },
      'Now home Fri Mar 12 (was Fri Jan 29). Back Mar 26.',
    ],
    [
      'a job that ends aboard',
      { jobs: [{ id: JOB_ID, lastDay: '2027-01-19' }] },
      'Now home Wed Jan 20 (was Fri Jan 29).',
    ],
    [
      'a job that ends at home',
      { jobs: [{ id: JOB_ID, lastDay: '2027-02-05' }] },
      'No longer back aboard Fri Feb 12. No new date yet.',
    ],
  ])('describes %s', (_name, after, expected) => {
    expect(buildMessage({}, after)).toBe(expected);
  });

  test.each(['2027-01-29', '2027-01-31', '2027-02-01'])(
    'names the missed relief date on %s',
    (date) => {
      expect(buildMessage({}, LATE_RELIEF, date)).toBe(
        'Now home Mon Feb 1 (was Fri Jan 29). Back Feb 15.',
      );
    },
  );

  test('describes the removal of a shift', () => {
    expect(buildMessage(LATE_RELIEF, {})).toBe('Now home Fri Jan 29 (was Mon Feb 1). Back Feb 12.');
  });

  test('describes the coming crew change that a past shift moves', () => {
    expect(buildMessage({}, LATE_RELIEF, '2027-02-05')).toBe(
      'Now back aboard Mon Feb 15 (was Fri Feb 12). Home Mar 15.',
    );
  });

  test.each([
    ['a sick day', {}, SICK_DAY, '2027-01-10'],
    [
      'a ride-over that has passed',
      {},
      { events: [buildEvent('2027-01-29', 'rideOver')] },
      '2027-02-02',
    ],
    ['the first rotation', { rotations: [] }, {}, '2027-01-10'],
  ])('is absent for %s', (_name, before, after, date) => {
    expect(buildMessage(before, after, date)).toBeNull();
  });
});
