import { toDayNumber } from '@/domain/dates';
import { getDayStatus, listDayStatuses } from '@/domain/schedule/schedule';
import {
  logEvent,
  removeEvent,
  removeEventDays,
  saveEvent,
  saveShift,
} from '@/store/actions/events';
import { setDayNote } from '@/store/actions/notes';
import { changeRotation, correctRotation, extendRotationBack } from '@/store/actions/rotations';
import { saveTrade } from '@/store/actions/trades';
import { createAppStore } from '@/store/appStore';
import { selectSchedule } from '@/store/selectors';

import { buildEvent, buildRange, buildRotation, buildShift } from '../support/builders';
import { createTestStore } from '../support/testServices';

function getStatus(store, date) {
  return getDayStatus(selectSchedule(store.getState()), toDayNumber(date));
}

function listEventRanges(store) {
  return store
    .getState()
    .records.events.map(({ kind, from, to }) => `${from} ${to} ${kind}`)
    .sort();
}

test.each([
  ['a ride-over on an on day', buildEvent('2027-01-10', 'rideOver'), 'only be logged on a day off'],
  ['a sick day on an off day', buildEvent('2027-02-01', 'sick'), 'only be logged on a day on'],
  [
    'an early departure on an off day',
    buildEvent('2027-02-01', 'homeEarly'),
    'only be logged on a day on',
  ],
  ['a day before the first rotation', buildEvent('2026-12-31', 'rideOver'), 'no schedule'],
  [
    'a run that reaches the next hitch',
    buildEvent('2027-02-10', 'rideOver', { to: '2027-02-12' }),
    'Feb 12, 2027',
  ],
  ['a reversed run', buildEvent('2027-01-10', 'sick', { to: '2027-01-09' }), 'before the first'],
  ['a date over 20 years ahead', buildEvent('2047-01-11', 'sick'), '20 years'],
])('the store rejects %s', (_name, event, message) => {
  const { store } = createTestStore();
  expect(() => store.dispatch(saveEvent(event))).toThrow(message);
  expect(store.getState().records.events).toEqual([]);
});

test.each([
  [
    'splits an event',
    buildEvent('2027-01-05', 'otherWork', { to: '2027-01-10' }),
    buildEvent('2027-01-07', 'sick'),
    [
      '2027-01-05 2027-01-06 otherWork',
      '2027-01-07 2027-01-07 sick',
      '2027-01-08 2027-01-10 otherWork',
    ],
  ],
  [
    'shortens a sick run with an early departure',
    buildEvent('2027-01-05', 'sick', { to: '2027-01-10' }),
    buildEvent('2027-01-07', 'homeEarly'),
    ['2027-01-05 2027-01-06 sick', '2027-01-07 null homeEarly'],
  ],
  [
    'postpones an early departure',
    buildEvent('2027-01-07', 'homeEarly'),
    buildEvent('2027-01-05', 'sick', { to: '2027-01-08' }),
    ['2027-01-05 2027-01-08 sick', '2027-01-09 null homeEarly'],
  ],
])('logging over it %s', (_name, stored, logged, expected) => {
  const { store } = createTestStore({ events: [stored] });
  store.dispatch(saveEvent(logged));
  expect(listEventRanges(store)).toEqual(expected);
});

test('taking one day out of an event splits it', () => {
  const { store } = createTestStore({
    events: [buildEvent('2027-01-29', 'rideOver', { to: '2027-01-31' })],
  });
  store.dispatch(removeEventDays('event-2027-01-29', buildRange('2027-01-30', '2027-01-30')));
  expect(listEventRanges(store)).toEqual([
    '2027-01-29 2027-01-29 rideOver',
    '2027-01-31 2027-01-31 rideOver',
  ]);
});

test('a day turned off by an early departure rejects a sick day', () => {
  const { store } = createTestStore({ events: [buildEvent('2027-01-20', 'homeEarly')] });
  expect(() => store.dispatch(saveEvent(buildEvent('2027-01-23', 'sick')))).toThrow('day on');
});

test('a conflicting event counts again once it fits', () => {
  const { store } = createTestStore({
    events: [buildEvent('2027-01-20', 'homeEarly'), buildEvent('2027-01-23', 'sick')],
  });
  store.dispatch(removeEvent('event-2027-01-20'));
  expect(getStatus(store, '2027-01-23')).toBe('sick');
});

test('a sick day logged in Toronto keeps its date in Auckland', () => {
  const { store, services } = createTestStore();
  setProcessTimeZone((services.clock.timeZone = 'America/Toronto'));
  store.dispatch(saveEvent(buildEvent('2027-01-10', 'sick')));
  setProcessTimeZone((services.clock.timeZone = 'Pacific/Auckland'));
  expect(getStatus(createAppStore(services), '2027-01-10')).toBe('sick');
});

test('the store rejects a note of 2,001 characters', () => {
  expect(() =>
    createTestStore().store.dispatch(setDayNote('2027-01-11', 'x'.repeat(2001))),
  ).toThrow('2,000');
});

test('a shift is rejected if no relief is near its date', () => {
  const { store } = createTestStore();
  expect(() => store.dispatch(saveShift(buildShift('2027-01-10', '2027-01-11')))).toThrow(
    'Jan 10, 2027',
  );
});

test('a rotation change keeps the rotations after its date', () => {
  const { store } = createTestStore({
    rotations: [buildRotation(), buildRotation({ startDate: '2027-06-01' })],
  });
  store.dispatch(changeRotation(buildRotation({ startDate: '2027-03-01' })));
  expect(store.getState().records.rotations).toHaveLength(3);
});

test.each([0, 91, 1.5])('the store rejects %d days on', (daysOn) => {
  expect(() => createTestStore().store.dispatch(changeRotation(buildRotation({ daysOn })))).toThrow(
    '1 to 90',
  );
});

test('a correction cannot give two rotations one date', () => {
  const { store } = createTestStore({
    rotations: [buildRotation(), buildRotation({ startDate: '2027-06-01' })],
  });
  expect(() =>
    store.dispatch(
      correctRotation('rotation-2027-01-01', buildRotation({ startDate: '2027-06-01' })),
    ),
  ).toThrow('Another rotation begins');
});

test('a rotation change on the day of a return leaves the absence as it was', () => {
  const { store } = createTestStore({
    events: [buildEvent('2027-02-24', 'homeEarly', { to: '2027-02-28' })],
  });
  const listFebruary = () =>
    listDayStatuses(selectSchedule(store.getState()), buildRange('2027-02-01', '2027-02-28'));
  const expected = listFebruary();
  store.dispatch(
    changeRotation(buildRotation({ startDate: '2027-03-01', daysOn: 20, daysOff: 10 })),
  );
  expect(listFebruary()).toEqual(expected);
});

test.each([
  [
    'joins the run before it',
    buildEvent('2027-01-05', 'sick'),
    buildEvent('2027-01-06', 'sick'),
    ['2027-01-05 2027-01-06 sick'],
  ],
  [
    'joins the absence after it',
    buildEvent('2027-02-12', 'homeEarly'),
    buildEvent('2027-01-20', 'homeEarly', { to: '2027-02-11' }),
    ['2027-01-20 2027-03-11 homeEarly'],
  ],
  [
    'stays apart from a run at another rate',
    buildEvent('2027-02-01', 'rideOver', { rate: '500.00' }),
    buildEvent('2027-02-02', 'rideOver'),
    ['2027-02-01 2027-02-01 rideOver', '2027-02-02 2027-02-02 rideOver'],
  ],
])('a new event %s', (_name, stored, logged, expected) => {
  const { store } = createTestStore({ events: [stored] });
  store.dispatch(logEvent(logged));
  expect(listEventRanges(store)).toEqual(expected);
});

describe('a trade', () => {
  const DATES = {
    offFrom: '2027-01-20',
    offTo: '2027-01-22',
    onFrom: '2027-02-03',
    onTo: '2027-02-05',
  };
  let store;
  const getEventId = () => store.getState().records.events[0].id;
  beforeEach(() => {
    ({ store } = createTestStore());
    store.dispatch(saveTrade(DATES));
  });

  test('is corrected on both sides at once', () => {
    store.dispatch(
      saveTrade(
        { ...DATES, offTo: '2027-01-20', onFrom: '2027-02-08', onTo: '2027-02-08' },
        getEventId(),
      ),
    );
    expect(listEventRanges(store)).toEqual([
      '2027-01-20 2027-01-20 tradeOff',
      '2027-02-08 2027-02-08 tradeOn',
    ]);
  });

  test('keeps a day that was taken out when it is corrected', () => {
    store.dispatch(removeEventDays(getEventId(), buildRange('2027-01-21', '2027-01-21')));
    store.dispatch(saveTrade({ ...DATES, offTo: '2027-01-23' }, getEventId()));
    expect(getStatus(store, '2027-01-21')).toBe('on');
  });

  test('is removed as a whole', () => {
    store.dispatch(removeEvent(getEventId()));
    expect(listEventRanges(store)).toEqual([]);
  });

  test('cannot lose one side to another event', () => {
    const rideOver = buildEvent('2027-02-02', 'rideOver', { to: '2027-02-06' });
    expect(() => store.dispatch(saveEvent(rideOver))).toThrow('Those days are traded');
  });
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

test('extending a rotation back stops after the latest letter', () => {
  const letter = {
    id: 'letter',
    company: 'Old company',
    from: '2026-01-01',
    to: '2026-10-31',
    days: 200,
    service: { twelveHourDays: false },
  };
  const { store } = createTestStore({ letters: [letter] });
  store.dispatch(extendRotationBack('2025-01-01'));
  expect(store.getState().records.rotations[0].effectiveFrom).toBe('2026-11-01');
});
