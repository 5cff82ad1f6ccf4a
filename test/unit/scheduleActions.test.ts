import { toDayNumber } from '@/domain/dates';
import { getDayNote } from '@/domain/schedule/notes';
import { getDayStatus } from '@/domain/schedule/schedule';
import { combineActions, revertChanges } from '@/store/actions/action';
import { logOverride, removeOverrides, setDayNote } from '@/store/actions/days';
import {
  changeRotation,
  correctRotation,
  extendRotationBack,
  shiftSchedule,
} from '@/store/actions/rotations';
import { createAppStore } from '@/store/appStore';
import { selectSchedule } from '@/store/selectors';

import { buildOverride, buildRotation } from '../support/builders';
import { createTestStore } from '../support/testServices';

function getStatus(store, date) {
  return getDayStatus(selectSchedule(store.getState()), toDayNumber(date));
}

test.each([
  [
    'a ride-over on an on day',
    { kind: 'rideOver', date: '2027-01-10' },
    'only be logged on a day off',
  ],
  ['a sick day on an off day', { kind: 'sick', date: '2027-02-01' }, 'only be logged on a day on'],
  [
    'an early departure on an off day',
    { kind: 'homeEarly', date: '2027-02-01' },
    'only be logged on a day on',
  ],
  ['a day before the first rotation', { kind: 'rideOver', date: '2026-12-31' }, 'no schedule'],
  [
    'a run that reaches the next hitch',
    { kind: 'rideOver', date: '2027-02-10', lastDate: '2027-02-12' },
    'day off',
  ],
  [
    'a reversed run',
    { kind: 'sick', date: '2027-01-10', lastDate: '2027-01-09' },
    'before the first',
  ],
  [
    'a return after the hitch',
    { kind: 'homeEarly', date: '2027-01-20', returnDate: '2027-01-29' },
    'same hitch',
  ],
  ['a date over 20 years ahead', { kind: 'sick', date: '2047-01-11' }, '20 years'],
])('the store rejects %s', (_name, request, message) => {
  const { store } = createTestStore();
  expect(() => store.dispatch(logOverride(request))).toThrow(message);
  expect(store.getState().records.overrides).toEqual([]);
});

test('a day turned off by an early departure rejects a sick day', () => {
  const { store } = createTestStore({ overrides: [buildOverride('2027-01-20', 'homeEarly')] });
  expect(() => store.dispatch(logOverride({ kind: 'sick', date: '2027-01-23' }))).toThrow('day on');
});

test('a flagged override counts again once it fits', () => {
  const { store } = createTestStore({
    overrides: [buildOverride('2027-01-20', 'homeEarly'), buildOverride('2027-01-23', 'sick')],
  });
  store.dispatch(removeOverrides('2027-01-20'));
  expect(getStatus(store, '2027-01-23')).toBe('sick');
});

test('a sick day logged in Toronto keeps its date in Auckland', () => {
  const { store, services } = createTestStore();
  setProcessTimeZone((services.clock.timeZone = 'America/Toronto'));
  store.dispatch(logOverride({ kind: 'sick', date: '2027-01-10' }));
  setProcessTimeZone((services.clock.timeZone = 'Pacific/Auckland'));
  expect(getStatus(createAppStore(services), '2027-01-10')).toBe('sick');
});

test('a note survives logging and removing an override on its day', () => {
  const { store } = createTestStore();
  store.dispatch(setDayNote('2027-01-11', 'Fog'));
  store.dispatch(logOverride({ kind: 'sick', date: '2027-01-10', lastDate: '2027-01-12' }));
  store.dispatch(removeOverrides('2027-01-10', '2027-01-12'));
  expect(getDayNote(store.getState().records, '2027-01-11')).toBe('Fog');
});

test('the store rejects a note of 2,001 characters', () => {
  expect(() =>
    createTestStore().store.dispatch(setDayNote('2027-01-11', 'x'.repeat(2001))),
  ).toThrow('2,000');
});

test('a shift starts the full time off on the first day home', () => {
  const { store } = createTestStore();
  store.dispatch(
    combineActions(
      logOverride({ kind: 'rideOver', date: '2027-01-29', lastDate: '2027-01-31' }),
      shiftSchedule('2027-01-29'),
    ),
  );
  expect(store.getState().records.rotations[1]).toMatchObject({
    effectiveFrom: '2027-02-01',
    startDate: '2027-02-15',
  });
});

test('a shift is rejected for a ride-over in the middle of the time off', () => {
  const { store } = createTestStore({ overrides: [buildOverride('2027-02-03', 'rideOver')] });
  expect(() => store.dispatch(shiftSchedule('2027-02-03'))).toThrow('late relief');
});

test('a rotation change replaces the rotations from its date on', () => {
  const { store } = createTestStore({
    rotations: [buildRotation(), buildRotation({ startDate: '2027-06-01' })],
  });
  store.dispatch(changeRotation(buildRotation({ startDate: '2027-03-01' })));
  expect(store.getState().records.rotations.map(({ startDate }) => startDate)).toEqual([
    '2027-01-01',
    '2027-03-01',
  ]);
});

test.each([0, 91, 1.5])('the store rejects %d days on', (daysOn) => {
  expect(() => createTestStore().store.dispatch(changeRotation(buildRotation({ daysOn })))).toThrow(
    '1 to 90',
  );
});

test('a correction cannot move a rotation past the next one', () => {
  const { store } = createTestStore({
    rotations: [buildRotation(), buildRotation({ startDate: '2027-06-01' })],
  });
  expect(() =>
    store.dispatch(
      correctRotation('rotation-2027-01-01', buildRotation({ startDate: '2027-07-01' })),
    ),
  ).toThrow('before the one after it');
});

test('extending a rotation back runs its cycle backwards', () => {
  const { store } = createTestStore();
  store.dispatch(extendRotationBack('2026-12-01'));
  expect(['2026-11-30', '2026-12-17', '2026-12-18'].map((date) => getStatus(store, date))).toEqual([
    'none',
    'on',
    'off',
  ]);
});

test('undo is rejected after a later change to the same records', () => {
  const { store } = createTestStore();
  const before = store.getState().records;
  store.dispatch(logOverride({ kind: 'sick', date: '2027-01-10' }));
  const undoAction = revertChanges(before, store.getState().records);
  store.dispatch(logOverride({ kind: 'sick', date: '2027-01-12' }));
  expect(() => store.dispatch(undoAction)).toThrow('another change');
});
