import { toDayNumber } from '@/domain/dates';
import { listDifferences } from '@/domain/records/differences';
import { getDayStatus } from '@/domain/schedule/schedule';
import { combineActions, saveItem } from '@/store/actions/action';
import { moveCrewChange } from '@/store/actions/crewChanges';
import { removeJob, reopenJob, saveJobChange } from '@/store/actions/jobChanges';
import { changeRotation, correctRotation } from '@/store/actions/rotations';
import { selectPayLedger, selectSchedule } from '@/store/selectors';

import {
  buildEvent,
  buildPayFields,
  buildPayTerms,
  buildRange,
  buildRotation,
  buildShift,
} from '../support/builders';
import { createTestStore } from '../support/testServices';

const CHANGE = {
  previousLastDay: '2027-02-20',
  firstDay: '2027-03-19',
  name: 'New company',
  rotation: { segments: [{ daysOn: 20, daysOff: 10 }], crewChangeTime: null },
};

const END_ONLY = { ...CHANGE, firstDay: null, name: null, rotation: null };

let store;
beforeEach(() => {
  ({ store } = createTestStore(buildPayFields()));
});

const getRecords = () => store.getState().records;
const getNewJob = () => getRecords().jobs[1];

function listStatuses(...dates) {
  return dates.map((date) => getDayStatus(selectSchedule(store.getState()), toDayNumber(date)));
}

test('leaving mid-hitch ends the days aboard on the day before', () => {
  store.dispatch(saveJobChange(CHANGE));
  expect(listStatuses('2027-02-19', '2027-02-20', '2027-02-21', '2027-03-19')).toEqual([
    'on',
    'homeEarly',
    'betweenJobs',
    'on',
  ]);
});

test('the old job’s earlier checks stay', () => {
  const listGross = () =>
    selectPayLedger(store.getState())
      .listChecks(buildRange('2027-01-01', '2027-02-28'))
      .map(({ gross }) => gross);
  store.dispatch(saveJobChange(CHANGE));
  expect(listGross()).toEqual([140_000, 140_000, 0]);
});

test('without a first day, the old job only ends', () => {
  store.dispatch(saveJobChange(END_ONLY));
  expect(getRecords().jobs).toMatchObject([{ lastDay: '2027-02-20' }]);
});

test('a change is refused if a future shift of the old job would move the new job’s crew changes', () => {
  store.dispatch(saveItem('shifts', buildShift('2027-03-26', '2027-03-28', 'aboard')));
  expect(() => store.dispatch(saveJobChange(CHANGE))).toThrow('Mar 28, 2027 for the other job');
});

test.each([
  ['starts on the day off the old boat', { firstDay: '2027-02-20' }, 'after you get off'],
  ['has a company and rotation but no first day', { firstDay: null }, 'Enter this day'],
  ['ends the old job before it began', { previousLastDay: '2026-02-20' }, 'only began on Jan 1'],
])('a change is refused if it %s', (_name, fields, message) => {
  expect(() => store.dispatch(saveJobChange({ ...CHANGE, ...fields }))).toThrow(message);
});

test('a corrected day off replaces the departure', () => {
  store.dispatch(saveJobChange(CHANGE));
  store.dispatch(saveJobChange({ ...CHANGE, id: getNewJob().id, previousLastDay: '2027-02-25' }));
  expect(getRecords().events).toMatchObject([{ kind: 'homeEarly', from: '2027-02-25' }]);
});

test('the rotation follows a corrected first day', () => {
  store.dispatch(saveJobChange(CHANGE));
  store.dispatch(saveJobChange({ ...CHANGE, id: getNewJob().id, firstDay: '2027-03-10' }));
  expect(listStatuses('2027-03-10', '2027-03-29', '2027-03-30')).toEqual(['on', 'on', 'off']);
});

test('the first day follows a corrected rotation', () => {
  store.dispatch(saveJobChange(CHANGE));
  const rotation = getRecords().rotations[1];
  store.dispatch(
    correctRotation(rotation.id, {
      ...rotation,
      startDate: '2027-03-10',
      effectiveFrom: '2027-03-10',
    }),
  );
  expect(getNewJob().firstDay).toBe('2027-03-10');
});

test.each(['2027-02-18', '2027-02-22'])('the last day follows its relief to %s', (actualDate) => {
  store.dispatch(saveJobChange(CHANGE));
  store.dispatch(moveCrewChange(toDayNumber('2027-02-20'), { actualDate, shiftsSchedule: false }));
  const { jobs, events } = getRecords();
  expect([jobs[0], events]).toMatchObject([
    { lastDay: actualDate },
    [{ id: jobs[0].departureEventId, from: actualDate }],
  ]);
});

test('a rotation after the last job is refused', () => {
  store.dispatch(saveJobChange(END_ONLY));
  expect(() => store.dispatch(changeRotation(buildRotation({ startDate: '2027-04-01' })))).toThrow(
    'New job',
  );
});

test('a rotation that would end before its job starts is refused', () => {
  store.dispatch(saveJobChange(CHANGE));
  expect(() => store.dispatch(changeRotation(buildRotation({ startDate: '2027-03-01' })))).toThrow(
    'before this job starts',
  );
});

describe('taking a job back', () => {
  let original, beforeRemoval, undoAction;
  beforeEach(() => {
    original = getRecords();
    store.dispatch(saveJobChange(CHANGE));
    const jobId = getNewJob().id;
    store.dispatch(
      combineActions(
        saveItem('payTerms', buildPayTerms({ id: 'new-terms', jobId })),
        saveItem('shifts', buildShift('2027-04-08', '2027-04-09')),
      ),
    );
    beforeRemoval = getRecords();
    undoAction = store.dispatch(removeJob(jobId));
  });

  test('leaves the records as if it had never been entered', () => {
    expect(listDifferences(original, getRecords())).toEqual([]);
  });

  test('can be undone', () => {
    store.dispatch(undoAction);
    expect(listDifferences(beforeRemoval, getRecords())).toEqual([]);
  });
});

test('reopening a job keeps an early departure that the user logged', () => {
  ({ store } = createTestStore({ events: [buildEvent('2027-02-20', 'homeEarly')] }));
  store.dispatch(saveJobChange(END_ONLY));
  store.dispatch(reopenJob(getRecords().jobs[0]));
  expect(listStatuses('2027-02-20')).toEqual(['homeEarly']);
});
