import { toDayNumber } from '@/domain/dates';
import { parseWholeDays } from '@/domain/input/parseNumber';
import { listUnknownRanges } from '@/domain/seaService/coverage';
import { compareLetter, describeComparison } from '@/domain/seaService/letterComparison';
import { findLetterSuggestion, measureSinceLastLetter } from '@/domain/seaService/letterSuggestion';
import { measureGoal, measureRenewal } from '@/domain/seaService/progress';
import { buildServiceReport } from '@/domain/seaService/report';
import { saveLetter } from '@/store/actions/letters';

import { buildFigures, buildRange, US_LOCALE } from '../support/builders';
import { buildLetter } from '../support/letterBuilder';
import { createTestStore } from '../support/testServices';

const TODAY = toDayNumber('2027-03-01');

function buildLog(letterFields) {
  return buildFigures({ letters: [buildLetter(letterFields)] }).serviceLog;
}

test.each([
  ['62', 62, false],
  ['62.0', 62, false],
  ['62.5', 62, true],
  ['62,5 days', 62, true],
  ['62½', 62, true],
  ['62 1/2', 62, true],
  ['1,080', 1080, false],
  ['1,080.75', 1080, true],
])('%j is %d whole days', (text, dayCount, isRounded) => {
  expect(parseWholeDays(text, US_LOCALE).value).toEqual({ dayCount, isRounded });
});

test.each([
  ['2020-01-01', 960, false],
  ['2023-07-01', 121, true],
])(
  'a total from %s has %d of a letter’s days, with isApproximate %s',
  (from, total, isApproximate) => {
    const query = { range: buildRange(from, '2023-12-31'), vesselName: '', today: TODAY };
    expect(buildServiceReport(buildLog(), query)).toMatchObject({ total, isApproximate });
  },
);

test('renewal counts only the last five years of a letter', () => {
  // 670 of the letter's 1,461 dates hold 441 of its days, and the schedule adds 46.
  expect(measureRenewal(buildLog(), TODAY)).toMatchObject({ dayCount: 487, isApproximate: true });
});

test('a goal counts a letter’s days in its position', () => {
  const goal = { targetDays: 1080, startDate: '2020-01-01', countsCredit: false, position: 'Mate' };
  expect(measureGoal(buildLog({ service: { position: 'Mate' } }), goal, TODAY).dayCount).toBe(960);
});

test('the day on which a letter reaches a goal is approximate', () => {
  const goal = { targetDays: 540, startDate: '2020-01-01', countsCredit: false };
  expect(measureGoal(buildLog(), goal, TODAY).isReachedDayApproximate).toBe(true);
});

test('the dates of a letter outside its rows are known', () => {
  const log = buildLog({ groupFrom: '2019-01-01', groupTo: '2026-12-31' });
  expect(listUnknownRanges(log, buildRange('2019-01-01', '2027-03-01'))).toEqual([]);
});

describe('comparing a letter with the schedule', () => {
  function compareFirstLetter(letterFields) {
    const log = buildLog(letterFields);
    return compareLetter(log, log.letterGroups[0], TODAY);
  }

  test.each([
    [{ from: '2027-01-01', to: '2027-02-28', days: 41 }, 'Your letter says 41; you logged 45.'],
    [
      { from: '2026-12-01', to: '2027-01-31', days: 40 },
      'Your letter says about 20; you logged 28.',
    ],
  ])('describes %j', (letterFields, expected) => {
    expect(describeComparison(compareFirstLetter(letterFields))).toBe(expected);
  });

  test('gives null if it covers no scheduled date', () => {
    expect(compareFirstLetter()).toBeNull();
  });
});

test('the days since the last letter start after its last date', () => {
  const log = buildLog({ from: '2027-01-01', to: '2027-01-20', days: 20 });
  expect(measureSinceLastLetter(log, TODAY).dayCount).toBe(26);
});

describe('300 days added on one date', () => {
  function buildAdjustedLog(date) {
    return buildFigures({
      letters: [buildLetter({ from: '2027-01-01', to: '2027-01-20', days: 20 })],
      adjustments: [{ id: 'earlier', date, days: 300, reason: 'Earlier employer' }],
    }).serviceLog;
  }

  test('are not compared with the letter that covers that date', () => {
    const log = buildAdjustedLog('2027-01-05');
    expect(compareLetter(log, log.letterGroups[0], TODAY)).toMatchObject({
      loggedDayCount: 20,
      adjustments: [],
    });
  });

  test('are not days since the last letter', () => {
    expect(measureSinceLastLetter(buildAdjustedLog('2027-02-15'), TODAY).dayCount).toBe(26);
  });
});

describe('the suggestion to ask for a letter', () => {
  const jobs = [{ id: 'job', lastDay: '2027-01-29' }];
  const letters = [buildLetter({ from: '2027-01-01', to: '2027-01-28', days: 28 })];
  const dismissal = { settings: { letterSuggestionDismissedOn: '2028-01-05' } };

  test.each([
    ['before a year has passed', '2027-12-31', {}, undefined],
    ['after a year', '2028-01-01', {}, 'yearly'],
    ['within a year of a letter', '2028-01-01', { letters }, undefined],
    ['after a dismissal', '2029-01-04', dismissal, undefined],
    ['a year after a dismissal', '2029-01-05', dismissal, 'yearly'],
    ['two weeks before a job ends', '2027-01-15', { jobs }, 'jobEnd'],
    ['once a letter covers the last day served', '2027-03-01', { jobs, letters }, undefined],
  ])('%s', (_, date, recordFields, expected) => {
    const { serviceLog, records } = buildFigures(recordFields);
    expect(findLetterSuggestion(serviceLog, records.settings, toDayNumber(date))?.reason).toBe(
      expected,
    );
  });
});

describe('saving a letter', () => {
  const range = { from: '2021-01-01', to: '2021-12-31' };
  const buildRow = (name, position, days) => ({
    ...range,
    days,
    service: { newVessel: { name, isDistinct: false }, position, twelveHourDays: false },
  });
  const saveRows = (...rows) => saveLetter({ company: 'Old company', ...range, rows });

  test('adds one vessel for two rows that name it', () => {
    const { store } = createTestStore();
    store.dispatch(
      saveRows(buildRow('First', 'Deckhand', 100), buildRow('M/V First', 'Mate', 100)),
    );
    expect(store.getState().records.vessels).toHaveLength(1);
  });

  test('names two of its rows that have the same vessel, position and dates', () => {
    const { store } = createTestStore();
    const action = saveRows(buildRow('First', 'Mate', 100), buildRow('First', 'Mate', 50));
    expect(() => store.dispatch(action)).toThrow('Rows 1 and 2 have the same boat and position.');
  });

  test('refuses more days than dates with a letter that it partly overlaps', () => {
    const { store } = createTestStore({
      letters: [buildLetter({ from: '2021-02-01', to: '2022-01-31', days: 240 })],
    });
    expect(() => store.dispatch(saveRows(buildRow('Second', 'Mate', 240)))).toThrow(
      '480 days into dates that hold only 396',
    );
  });

  test('refuses more days than dates, across letters', () => {
    const { store } = createTestStore();
    store.dispatch(saveRows(buildRow('First', 'Mate', 240)));
    expect(() => store.dispatch(saveRows(buildRow('Second', 'Mate', 240)))).toThrow(
      '480 days into dates that hold only 365',
    );
  });
});
