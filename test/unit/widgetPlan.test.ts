import { toDayNumber } from '@/domain/dates';
import {
  describeWidgetContent,
  findWidgetContent,
  OPEN_APP_MESSAGE,
} from '@/domain/sharing/widgetPlan';

import {
  buildCredential,
  buildEvent,
  buildPayFields,
  buildRotation,
  buildShift,
  JOB_ID,
} from '../support/builders';
import { buildWidgetPlan } from '../support/widgetPlans';

/** Replays `plan` by instant, as WidgetKit does. */
function findContentAt(plan, timestamp) {
  return plan.findLast(({ startsAt }) => startsAt <= Date.parse(timestamp)).content;
}

function describeDay(recordFields, date) {
  return describeWidgetContent(findWidgetContent(buildWidgetPlan(recordFields), toDayNumber(date)));
}

test.each([
  ['2027-01-10T23:59:59', 'Sun, Jan 10. Day 10 of 28. 18 days remaining. Relief, Fri, Jan 29'],
  ['2027-01-11T00:00:00', 'Mon, Jan 11. Day 11 of 28. 17 days remaining. Relief, Fri, Jan 29'],
  ['2027-01-13T12:00:00', 'Wed, Jan 13. Day 13 of 28. 15 days remaining. Relief, Fri, Jan 29'],
  ['2027-01-27T12:00:00', 'Wed, Jan 27. Day 27 of 28. 1 day remaining. Relief, Fri, Jan 29'],
  ['2027-01-28T23:59:59', 'Thu, Jan 28. Day 28 of 28. 0 days remaining. Relief, Fri, Jan 29'],
  [
    '2027-01-29T00:00:00',
    'Fri, Jan 29. Day 1 of 14 off. 13 days remaining. Next day on, Fri, Feb 12',
  ],
  ['2027-02-12T00:00:00', 'Fri, Feb 12. Day 1 of 28. 27 days remaining. Relief, Fri, Mar 12'],
  ['2027-03-11T23:59:59', 'Thu, Mar 11. Day 28 of 28. 0 days remaining. Relief, Fri, Mar 12'],
])('planned on 01-10, at %s in Chicago it reads “%s”', (localTime, expected) => {
  expect(describeWidgetContent(findContentAt(buildWidgetPlan(), `${localTime}-06:00`))).toBe(
    expected,
  );
});

test('after 60 days it asks for the app to be opened', () => {
  expect(findContentAt(buildWidgetPlan(), '2027-03-12T00:00:00-06:00')).toBe(OPEN_APP_MESSAGE);
});

test('on a day before the plan it asks for the app to be opened', () => {
  expect(findWidgetContent(buildWidgetPlan(), toDayNumber('2027-01-09'))).toBe(OPEN_APP_MESSAGE);
});

test.each([
  'America/Chicago',
  'America/Havana',
  'America/Santiago',
  'Africa/Cairo',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
])(
  'across both clock changes in %s, each entry starts at the first instant of its day',
  (timeZone) => {
    const format = new Intl.DateTimeFormat('sv-SE', { timeZone });
    const getDay = (instant) => toDayNumber(format.format(instant));
    const entries = ['2027-03-05', '2027-09-01', '2027-10-15'].flatMap((date) =>
      buildWidgetPlan({}, date, timeZone),
    );
    expect(entries.map(({ startsAt }) => [getDay(startsAt - 1), getDay(startsAt)])).toEqual(
      entries.map(({ day }) => [day - 1, day]),
    );
  },
);

test.each([
  ['2027-03-14T23:59:00-05:00', 'Day 3 of 14 off'],
  ['2027-03-15T00:00:00-05:00', 'Day 4 of 14 off'],
])('after the clocks go forward, %s is %s', (timestamp, expected) => {
  expect(findContentAt(buildWidgetPlan({}, '2027-03-01'), timestamp).status).toBe(expected);
});

test('a late relief extends the count', () => {
  expect(describeDay({ shifts: [buildShift('2027-01-29', '2027-02-01')] }, '2027-01-30')).toBe(
    'Sat, Jan 30. Day 30 of 31. 1 day remaining. Relief, Mon, Feb 1',
  );
});

test('a crew-change time is shown', () => {
  expect(
    describeDay({ rotations: [buildRotation({ crewChangeTime: '06:00' })] }, '2027-01-10'),
  ).toContain('Relief · 6:00 AM');
});

test('a crew change more than a year away has its year', () => {
  expect(
    describeDay({ rotations: [buildRotation({ startDate: '2028-03-01' })] }, '2027-01-10'),
  ).toContain('First day on, Mar 1, 2028');
});

describe('between jobs', () => {
  const endedJob = { id: JOB_ID, lastDay: '2027-01-20' };
  const twoJobs = {
    jobs: [endedJob, { id: 'next', firstDay: '2027-02-01' }],
    rotations: [
      buildRotation(),
      buildRotation({ jobId: 'next', startDate: '2027-02-01', daysOn: 14 }),
    ],
  };

  test('it counts down to the next job', () => {
    expect(describeDay(twoJobs, '2027-01-21')).toBe(
      'Thu, Jan 21. Between jobs. 10 days remaining. First day on, Mon, Feb 1',
    );
  });

  test('it continues into the next job', () => {
    expect(describeDay(twoJobs, '2027-02-01')).toContain('Day 1 of 14');
  });

  test('it shows no count without a next job', () => {
    expect(describeDay({ jobs: [endedJob] }, '2027-01-21')).toBe(
      'Thu, Jan 21. Between jobs, No next day on yet',
    );
  });
});

test('the plan is empty without a rotation', () => {
  expect(buildWidgetPlan({ rotations: [] })).toEqual([]);
});

test('the plan reveals no pay, credential or sick day', () => {
  const privateFields = {
    ...buildPayFields(),
    credentials: [buildCredential()],
    events: [buildEvent('2027-01-15', 'sick')],
  };
  expect(buildWidgetPlan(privateFields)).toEqual(buildWidgetPlan());
});
