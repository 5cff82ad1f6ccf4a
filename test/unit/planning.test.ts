import { toDayNumber, toIsoDate } from '@/domain/dates';
import { listHolidays } from '@/domain/planning/holidays';
import {
  compareOccasions,
  findNextPersonalDate,
  getDayLocation,
  listOccasions,
} from '@/domain/planning/occasions';
import { buildSchedule } from '@/domain/schedule/buildSchedule';

import { buildRange, buildRecords, buildRotation } from '../support/builders';

const LEAP_DAY = {
  id: 'leap',
  name: 'Birthday',
  year: null,
  firstYear: null,
  month: 2,
  dayOfMonth: 29,
};

function getHolidayDate(name, year) {
  return toIsoDate(listHolidays(year).find(({ label }) => label === name).day);
}

test('the holidays of 2027 fall on their actual dates, not the observed ones', () => {
  expect(
    listHolidays(2027)
      .map(({ day }) => toIsoDate(day).slice(5))
      .join(' '),
  ).toBe(
    '01-01 01-18 02-15 03-28 05-09 05-31 06-19 06-20 07-04 09-06 10-11 10-31 11-11 11-25 12-25',
  );
});

test.each([
  [
    'Easter',
    [
      '1981-04-19',
      '2000-04-23',
      '2008-03-23',
      '2019-04-21',
      '2024-03-31',
      '2025-04-20',
      '2026-04-05',
      '2038-04-25',
      '2049-04-18',
    ],
  ],
  ['Thanksgiving', ['2023-11-23', '2024-11-28', '2025-11-27', '2029-11-22']],
  ['Memorial Day', ['2024-05-27', '2025-05-26', '2026-05-25']],
  ['Mother’s Day', ['2022-05-08', '2023-05-14', '2026-05-10']],
  ['Labor Day', ['2024-09-02', '2025-09-01', '2026-09-07']],
])('%s matches its known dates', (name, dates) => {
  expect(dates.map((date) => getHolidayDate(name, Number(date.slice(0, 4))))).toEqual(dates);
});

test('a yearly February 29 falls on February 28 in a common year', () => {
  const occasions = listOccasions(
    { personalDates: [LEAP_DAY], showHolidays: false },
    buildRange('2027-01-01', '2028-12-31'),
  );
  expect(occasions.map(({ day }) => toIsoDate(day))).toEqual(['2027-02-28', '2028-02-29']);
});

describe('a yearly date with a future first year', () => {
  const personalDates = [{ ...LEAP_DAY, firstYear: 2030, month: 6, dayOfMonth: 12 }];

  test('does not occur before that year', () => {
    const occasions = listOccasions(
      { personalDates, showHolidays: false },
      buildRange('2027-01-01', '2031-12-31'),
    );
    expect(occasions.map(({ day }) => toIsoDate(day))).toEqual(['2030-06-12', '2031-06-12']);
  });

  test('comes next in that year', () => {
    const { day } = findNextPersonalDate(personalDates, toDayNumber('2027-01-10'));
    expect(toIsoDate(day)).toBe('2030-06-12');
  });
});

test.each([
  ['2027-02-28', '2027-02-28'],
  ['2027-03-01', '2028-02-29'],
])('on %s, a birthday of 1960-02-29 comes next on %s', (today, expected) => {
  const { day } = findNextPersonalDate([{ ...LEAP_DAY, firstYear: 1960 }], toDayNumber(today));
  expect(toIsoDate(day)).toBe(expected);
});

test('a one-time date that has passed never comes next', () => {
  expect(
    findNextPersonalDate([{ ...LEAP_DAY, year: 2024 }], toDayNumber('2027-01-10')),
  ).toBeUndefined();
});

test.each([
  ['2026-12-31', 'none'],
  ['2027-01-28', 'aboard'],
  ['2027-01-29', 'crewChange'],
  ['2027-01-30', 'home'],
  ['2027-02-12', 'crewChange'],
])('%s is marked %s', (date, expected) => {
  expect(getDayLocation(buildSchedule(buildRecords()), toDayNumber(date))).toBe(expected);
});

test('a schedule change reports the dates gained and lost at home', () => {
  const personalDates = [
    { id: 'first', name: 'Dentist', year: 2027, month: 1, dayOfMonth: 30 },
    { id: 'second', name: 'Wedding', year: 2027, month: 2, dayOfMonth: 13 },
  ];
  const after = buildSchedule(
    buildRecords({ rotations: [buildRotation({ startDate: '2027-01-04' })] }),
  );
  expect(
    compareOccasions(
      { personalDates, showHolidays: false },
      buildSchedule(buildRecords()),
      after,
      toDayNumber('2027-01-10'),
    ),
  ).toMatchObject({
    gained: [{ label: 'Wedding' }],
    lost: [{ label: 'Dentist' }],
  });
});

test('a date that is left without a schedule is not reported as lost', () => {
  const personalDates = [{ id: 'first', name: 'Dentist', year: 2027, month: 1, dayOfMonth: 30 }];
  const rotations = [buildRotation({ startDate: '2027-03-01' })];
  const { lost } = compareOccasions(
    { personalDates, showHolidays: false },
    buildSchedule(buildRecords()),
    buildSchedule(buildRecords({ rotations })),
    toDayNumber('2027-01-10'),
  );
  expect(lost).toEqual([]);
});
