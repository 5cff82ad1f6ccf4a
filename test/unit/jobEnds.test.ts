import { toDayNumber } from '@/domain/dates';
import { getDayStatus } from '@/domain/schedule/schedule';
import { buildEventAction } from '@/screens/events/eventFormAction';
import { moveCrewChange, postponeRelief } from '@/store/actions/crewChanges';
import { saveJobChange } from '@/store/actions/jobChanges';
import { removeRecordDay, removeScheduleRecord } from '@/store/actions/scheduleRecords';
import { saveTrade } from '@/store/actions/trades';
import { selectSchedule } from '@/store/selectors';

import { createTestStore } from '../support/testServices';

let store;
beforeEach(() => {
  ({ store } = createTestStore());
});

const getRecords = () => store.getState().records;
const getLastDay = () => getRecords().jobs[0].lastDay;
const getEventEntry = () => ({ key: 'events', record: getRecords().events[0] });
const getStatus = (date) => getDayStatus(selectSchedule(store.getState()), toDayNumber(date));

function endJob(previousLastDay, firstDay = null) {
  const rotation = firstDay && { segments: [{ daysOn: 20, daysOff: 10 }], crewChangeTime: null };
  store.dispatch(saveJobChange({ previousLastDay, firstDay, name: null, rotation }));
}

function submitEventForm(kind, from, to, event) {
  const values = { kind, from, to, rate: null, label: null, service: null, shiftsSchedule: false };
  store.dispatch(buildEventAction(selectSchedule(store.getState()), { event }, values));
}

function shiftCrewChange(date, actualDate) {
  store.dispatch(moveCrewChange(toDayNumber(date), { actualDate, shiftsSchedule: true }));
}

describe('after a ride-over from the last day of a job', () => {
  beforeEach(() => {
    endJob('2027-01-29');
    submitEventForm('rideOver', '2027-01-29', '2027-01-31');
  });

  test('the job ends with the relief', () => {
    expect(getLastDay()).toBe('2027-02-01');
  });

  test.each([
    ['shortening', '2027-01-29', '2027-01-30'],
    ['lengthening', '2027-02-03', '2027-02-04'],
  ])('%s it moves the last day', (_name, to, expected) => {
    submitEventForm('rideOver', '2027-01-29', to, getRecords().events[0]);
    expect(getLastDay()).toBe(expected);
  });

  test.each([
    ['2027-01-30', '2027-02-01'],
    ['2027-01-31', '2027-01-31'],
  ])('taking out %s ends the job on %s', (date, expected) => {
    store.dispatch(removeRecordDay(getEventEntry(), toDayNumber(date)));
    expect(getLastDay()).toBe(expected);
  });

  test('removing it restores the last day', () => {
    store.dispatch(removeScheduleRecord(getEventEntry()));
    expect(getLastDay()).toBe('2027-01-29');
  });
});

test('a ride-over through the whole time off adds no day of the next hitch', () => {
  endJob('2027-01-29');
  submitEventForm('rideOver', '2027-01-29', '2027-02-11');
  expect(getStatus('2027-02-12')).toBe('homeEarly');
});

test('a ride-over up to the next job ends the old job on the day before it', () => {
  endJob('2027-01-29', '2027-02-01');
  submitEventForm('rideOver', '2027-01-29', '2027-01-31');
  expect(getLastDay()).toBe('2027-01-31');
});

test('a ride-over into the next job is refused', () => {
  endJob('2027-01-29', '2027-02-01');
  expect(() => submitEventForm('rideOver', '2027-01-29', '2027-02-01')).toThrow('starts on Feb 1');
});

test('a relief can be postponed to the first day of the next job', () => {
  endJob('2027-01-20', '2027-01-21');
  store.dispatch(postponeRelief(toDayNumber('2027-01-20')));
  expect(getStatus('2027-01-20')).toBe('on');
});

test('days traded on extend the job', () => {
  endJob('2027-01-29');
  store.dispatch(
    saveTrade({
      offFrom: '2027-01-12',
      offTo: '2027-01-13',
      onFrom: '2027-01-29',
      onTo: '2027-01-30',
    }),
  );
  expect(getLastDay()).toBe('2027-01-31');
});

test('a last day after the final relief stays when that relief moves', () => {
  endJob('2027-02-05');
  shiftCrewChange('2027-01-29', '2027-01-27');
  expect(getLastDay()).toBe('2027-02-05');
});

test('an earlier final relief stores no shift outside the job', () => {
  endJob('2027-01-29');
  shiftCrewChange('2027-01-29', '2027-01-25');
  expect(getRecords()).toMatchObject({ shifts: [], events: [{ from: '2027-01-25' }] });
});

test('a corrected last day replaces an earlier move of the final relief', () => {
  endJob('2027-01-29');
  shiftCrewChange('2027-01-29', '2027-01-25');
  endJob('2027-01-27');
  expect(getRecords().events).toMatchObject([{ kind: 'homeEarly', from: '2027-01-27' }]);
});

test('a shift that puts the last day inside a hitch leaves that day at home', () => {
  endJob('2027-03-12');
  shiftCrewChange('2027-01-29', '2027-02-01');
  expect(getStatus('2027-03-12')).toBe('homeEarly');
});

test('a shift that puts the last day after its hitch removes the departure', () => {
  endJob('2027-03-11');
  shiftCrewChange('2027-01-29', '2027-01-26');
  expect(getRecords().events).toEqual([]);
});

test('an absence from the first day of a job does not join the previous job’s departure', () => {
  endJob('2027-01-20', '2027-01-21');
  submitEventForm('homeEarly', '2027-01-21', '2027-01-23');
  expect(getStatus('2027-01-23')).toBe('off');
});
