import * as fc from 'fast-check';

import { toDayNumber, toIsoDate } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import { buildSchedule } from '@/domain/schedule/buildSchedule';
import { findCrewChange } from '@/domain/schedule/crewChangeMoves';
import { listCrewChanges } from '@/domain/schedule/crewChanges';
import { isAboard } from '@/domain/schedule/dayKinds';
import { getDayStatus, listDayStatuses, resolveDay } from '@/domain/schedule/schedule';
import { moveCrewChange, postponeRelief, removeCrewChangeMove } from '@/store/actions/crewChanges';
import { removeRecordDay } from '@/store/actions/scheduleRecords';
import { selectSchedule } from '@/store/selectors';

import { dayArbitrary, scheduleRecordsArbitrary, TEST_RANGE } from '../support/arbitraries';
import { buildEvent, buildRange, buildRotation, buildShift } from '../support/builders';
import { createTestStore } from '../support/testServices';

const KEEP = false;
const SHIFT = true;

function dispatchMove(store, date, actualDate, shiftsSchedule) {
  store.dispatch(moveCrewChange(toDayNumber(date), { actualDate, shiftsSchedule }));
}

function describeRecords(store) {
  const { shifts, events } = store.getState().records;
  return [
    ...shifts.map(({ scheduledDate, actualDate }) => `shift ${scheduledDate} ${actualDate}`),
    ...events.map(({ kind, from, to }) => `${kind} ${from} ${to}`).sort(),
  ];
}

test.each([
  ['a late relief', '2027-01-29', '2027-02-01', 'rideOver 2027-01-29 2027-01-31'],
  ['an early relief', '2027-01-29', '2027-01-26', 'homeEarly 2027-01-26 null'],
  ['an early return', '2027-02-12', '2027-02-10', 'rideOver 2027-02-10 2027-02-11'],
  ['a late return', '2027-02-12', '2027-02-15', 'homeEarly 2027-02-12 2027-02-14'],
  ['a return in a later hitch', '2027-02-12', '2027-04-01', 'homeEarly 2027-02-12 2027-03-31'],
])('%s that keeps the schedule is one event', (_name, date, actualDate, expected) => {
  const { store } = createTestStore();
  dispatchMove(store, date, actualDate, KEEP);
  expect(describeRecords(store)).toEqual([expected]);
});

describe('after any series of moves of one crew change', () => {
  const moveArbitrary = fc.record({
    offset: fc.integer({ min: -12, max: 12 }),
    shiftsSchedule: fc.boolean(),
  });

  function assertAfterMoves(check) {
    const scheduledDayArbitrary = fc.constantFrom('2027-01-29', '2027-02-12').map(toDayNumber);
    fc.assert(
      fc.property(
        scheduledDayArbitrary,
        fc.array(moveArbitrary, { minLength: 1 }),
        (scheduledDay, moves) => {
          const { store } = createTestStore();
          let day = scheduledDay;
          for (const { offset, shiftsSchedule } of moves) {
            dispatchMove(store, toIsoDate(day), toIsoDate(scheduledDay + offset), shiftsSchedule);
            day = scheduledDay + offset;
          }
          check({ store, scheduledDay, day, shiftsSchedule: moves.at(-1).shiftsSchedule });
        },
      ),
    );
  }

  test('the records are those of the last move alone', () => {
    assertAfterMoves(({ store, scheduledDay, day, shiftsSchedule }) => {
      const expectedStore = createTestStore().store;
      dispatchMove(expectedStore, toIsoDate(scheduledDay), toIsoDate(day), shiftsSchedule);
      expect(describeRecords(store)).toEqual(describeRecords(expectedStore));
    });
  });

  test('the crew change reports the last move', () => {
    assertAfterMoves(({ store, scheduledDay, day, shiftsSchedule }) => {
      const { move } = findCrewChange(selectSchedule(store.getState()), day);
      expect(move).toEqual(day === scheduledDay ? null : { scheduledDay, shiftsSchedule });
    });
  });

  test('removing the move leaves no record', () => {
    assertAfterMoves(({ store, day }) => {
      store.dispatch(removeCrewChangeMove(day));
      expect(describeRecords(store)).toEqual([]);
    });
  });
});

/** A conflicting record can start to count after a move, and then moves days of its own. */
function omitConflicts(records) {
  const conflicting = buildSchedule(records).conflicts.map(({ record }) => record);
  const isCounted = (record) => !conflicting.includes(record);
  return {
    ...records,
    shifts: records.shifts.filter(isCounted),
    events: records.events.filter(isCounted),
  };
}

describe('on any schedule, an accepted move that keeps it', () => {
  function assertAfterMove(check) {
    const offsetArbitrary = fc.integer({ min: -5, max: 5 });
    fc.assert(
      fc.property(
        scheduleRecordsArbitrary,
        dayArbitrary,
        offsetArbitrary,
        (records, from, offset) => {
          const { store } = createTestStore(omitConflicts(records));
          const before = selectSchedule(store.getState());
          const [crewChange] = listCrewChanges(before, { from, to: from + 200 });
          fc.pre(
            crewChange !== undefined &&
              !findCrewChange(before, crewChange.day).move?.shiftsSchedule,
          );
          // No event can start on a day of a late relief, which only an imported shift puts first in a hitch.
          fc.pre(resolveDay(before, crewChange.day).shift === null);
          const newDay = crewChange.day + offset;
          try {
            dispatchMove(store, toIsoDate(crewChange.day), toIsoDate(newDay), KEEP);
          } catch (error) {
            fc.pre(!(error instanceof ValidationError));
            throw error;
          }
          check({ ...crewChange, newDay, before, after: selectSchedule(store.getState()) });
        },
      ),
      { numRuns: 200 },
    );
  }

  test('puts the crew change on the new day', () => {
    assertAfterMove(({ after, newDay, destination }) => {
      const areAboard = [newDay - 1, newDay].map((day) => isAboard(getDayStatus(after, day)));
      expect(areAboard).toEqual(destination === 'aboard' ? [false, true] : [true, false]);
    });
  });

  test('changes no earlier day', () => {
    assertAfterMove(({ before, after, day, newDay }) => {
      const range = { from: TEST_RANGE.from, to: Math.min(day, newDay) - 1 };
      expect(listDayStatuses(after, range)).toEqual(listDayStatuses(before, range));
    });
  });
});

test('a shift leaves a planned rotation in place', () => {
  const plan = buildRotation({ startDate: '2027-06-01', daysOn: 20, daysOff: 10 });
  const { store } = createTestStore({ rotations: [buildRotation(), plan] });
  const listSummer = () =>
    listDayStatuses(selectSchedule(store.getState()), buildRange('2027-06-01', '2027-08-31'));
  const expected = listSummer();
  dispatchMove(store, '2027-01-29', '2027-02-01', SHIFT);
  expect(listSummer()).toEqual(expected);
});

test.each([
  ['the next day on', '2027-02-12', 'before your crew change on Feb 12'],
  ['the first day of its hitch', '2027-01-01', 'after your crew change on Jan 1'],
])('a kept relief cannot move to %s', (_name, actualDate, message) => {
  expect(() => dispatchMove(createTestStore().store, '2027-01-29', actualDate, KEEP)).toThrow(
    message,
  );
});

test.each([
  ['a later return lengthens the absence', '2027-01-14', '2027-01-15', '2027-01-17', '2027-01-16'],
  ['a return to the same hitch ends the absence', null, '2027-02-12', '2027-01-20', '2027-01-19'],
  [
    'a return moves back from a later hitch',
    '2027-02-19',
    '2027-02-20',
    '2027-01-20',
    '2027-01-19',
  ],
])('%s', (_name, to, date, actualDate, expectedTo) => {
  const { store } = createTestStore({ events: [buildEvent('2027-01-10', 'homeEarly', { to })] });
  dispatchMove(store, date, actualDate, KEEP);
  expect(describeRecords(store)).toEqual([`homeEarly 2027-01-10 ${expectedTo}`]);
});

test('taking out the only day of a late relief keeps the days before it', () => {
  const shift = buildShift('2027-01-31', '2027-02-01');
  const { store } = createTestStore({ shifts: [shift] });
  store.dispatch(removeRecordDay({ key: 'shifts', record: shift }, toDayNumber('2027-01-31')));
  expect(
    listDayStatuses(selectSchedule(store.getState()), buildRange('2027-01-30', '2027-01-31')),
  ).toEqual(['on', 'off']);
});

describe('postponing a relief twice', () => {
  const lateShift = buildShift('2027-01-29', '2027-01-30');
  test.each([
    ['extends one ride-over', {}, '2027-01-29', 'rideOver 2027-01-29 2027-01-30'],
    ['extends its shift', { shifts: [lateShift] }, '2027-01-30', 'shift 2027-01-29 2027-02-01'],
    ['shifts after a shift', { shifts: [lateShift] }, '2027-03-13', 'shift 2027-03-13 2027-03-15'],
    [
      'keeps after a shift and a kept relief',
      { shifts: [lateShift], events: [buildEvent('2027-03-13', 'rideOver')] },
      '2027-04-24',
      'rideOver 2027-04-24 2027-04-25',
    ],
    [
      'extends a trip at its own rate',
      { events: [buildEvent('2027-02-03', 'rideOver', { rate: '500.00' })] },
      '2027-02-04',
      'rideOver 2027-02-03 2027-02-05',
    ],
    [
      'can use up the time off',
      { events: [buildEvent('2027-01-29', 'rideOver', { to: '2027-02-09' })] },
      '2027-02-10',
      'rideOver 2027-01-29 2027-02-11',
    ],
    [
      'postpones an early departure',
      { events: [buildEvent('2027-01-20', 'homeEarly')] },
      '2027-01-20',
      'homeEarly 2027-01-22 null',
    ],
  ])('%s', (_name, records, date, expected) => {
    const { store } = createTestStore(records);
    store.dispatch(postponeRelief(toDayNumber(date)));
    store.dispatch(postponeRelief(toDayNumber(date) + 1));
    expect(describeRecords(store).at(-1)).toBe(expected);
  });
});

test.each([
  ['an absence', buildEvent('2027-01-20', 'homeEarly', { to: '2027-02-11' })],
  ['paid days ashore', buildEvent('2027-02-08', 'paidAshore', { to: '2027-02-11' })],
])('an earlier return that shifts the schedule shortens %s', (_name, event) => {
  const { store } = createTestStore({ events: [event] });
  dispatchMove(store, '2027-02-12', '2027-02-10', SHIFT);
  expect(describeRecords(store)).toEqual([
    'shift 2027-02-12 2027-02-10',
    `${event.kind} ${event.from} 2027-02-09`,
  ]);
});

test.each([
  ['after its rotation ends', '2027-02-15', '2027-02-17', 'rotation ends on Feb 14'],
  ['before its rotation starts', '2027-02-12', '2027-02-10', 'open Rotation in Settings'],
])('a shift to a day %s is refused', (_name, startDate, actualDate, message) => {
  const plan = buildRotation({ startDate, daysOn: 20, daysOff: 10 });
  const { store } = createTestStore({ rotations: [buildRotation(), plan] });
  expect(() => dispatchMove(store, '2027-02-12', actualDate, SHIFT)).toThrow(message);
});

test('moving the first day of an absence over several hitches keeps its return', () => {
  const events = [buildEvent('2027-01-20', 'homeEarly', { to: '2027-02-28' })];
  const { store } = createTestStore({ events });
  dispatchMove(store, '2027-01-20', '2027-01-18', SHIFT);
  expect(describeRecords(store)).toEqual(['homeEarly 2027-01-18 2027-02-28']);
});
