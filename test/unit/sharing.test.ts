import { sync as independentParser } from 'node-ical';

import { toDayNumber } from '@/domain/dates';
import { buildSchedule } from '@/domain/schedule/buildSchedule';
import { buildServiceLog } from '@/domain/seaService/serviceLog';
import { buildCalendarFile } from '@/domain/sharing/calendarFile';
import { buildScheduleText } from '@/domain/sharing/scheduleText';
import { buildYearDocument } from '@/domain/sharing/yearDocument';

import {
  buildVesselFields,
  buildEvent,
  buildRecords,
  buildRotation,
  TIMESTAMP,
  US_FORMATTERS as formatters,
} from '../support/builders';

function buildShares(recordFields, date = '2027-01-10') {
  const records = buildRecords(recordFields);
  const schedule = buildSchedule(records);
  const today = toDayNumber(date);
  const log = buildServiceLog(schedule, records);
  return {
    calendarFile: buildCalendarFile({ log, formatters, today, now: Date.parse(TIMESTAMP) }),
    text: buildScheduleText(schedule, today, formatters),
    page: buildYearDocument({ schedule, firstDay: today, firstWeekday: 0, formatters }).markup,
  };
}

function parseEvents(...args) {
  return Object.values(independentParser.parseICS(buildShares(...args).calendarFile))
    .filter(({ type }) => type === 'VEVENT')
    .map((event) => ({
      ...event,
      start: event.start.toLocaleDateString('sv-SE'),
      end: event.end.toLocaleDateString('sv-SE'),
    }));
}

function listUids(...args) {
  return parseEvents(...args).map(({ uid }) => uid);
}

test('a hitch is an all-day event that ends on the day after its last day', () => {
  expect(parseEvents()[0]).toMatchObject({
    datetype: 'date',
    start: '2027-01-01',
    end: '2027-01-29',
  });
});

test('the file holds every hitch of the next 12 months', () => {
  expect(
    parseEvents()
      .map(({ start }) => start.slice(5))
      .join(' '),
  ).toBe('01-01 02-12 03-26 05-07 06-18 07-30 09-10 10-22 12-03');
});

test('a later export keeps the ids of the same hitches', () => {
  expect(listUids({}, '2027-02-20').slice(0, 8)).toEqual(listUids().slice(1));
});

test('a late relief moves the end of the same event', () => {
  expect(parseEvents({ events: [buildEvent('2027-01-29', 'rideOver')] })[0]).toMatchObject({
    uid: listUids()[0],
    end: '2027-01-30',
  });
});

test('two installs share no ids', () => {
  const otherUids = listUids({ rotations: [buildRotation({ id: 'other-install' })] });
  expect(listUids().filter((uid) => otherUids.includes(uid))).toEqual([]);
});

test('commas, semicolons, accents and line breaks survive an independent parser', () => {
  const vesselName = 'Rivière, Émeraude; éééééééééééééééééééééééééééééééééé';
  expect(parseEvents(buildVesselFields(['2027-01-01', vesselName]))[0]).toMatchObject({
    summary: `Aboard ${vesselName}`,
    description: 'Aboard: Fri, Jan 1, 2027\nRelief: Fri, Jan 29, 2027',
  });
});

test('a line break in a vessel name cannot add a property', () => {
  const [event] = parseEvents(buildVesselFields(['2027-01-01', 'A\r\nLOCATION:B']));
  expect(event.summary).toBe('Aboard A LOCATION:B');
});

test('no format reveals a sick day or a note', () => {
  expect(
    buildShares({
      events: [buildEvent('2027-01-15', 'sick')],
      notes: [{ id: 'note', date: '2027-01-15', text: 'Flu' }],
    }),
  ).toEqual(buildShares());
});

test('the text lists the next crew changes in one ASCII SMS segment', () => {
  const { text } = buildShares({ rotations: [buildRotation({ crewChangeTime: '06:00' })] });
  expect(text).toContain('Home Fri, Jan 29 6:00 AM\nAboard Fri, Feb 12 6:00 AM');
  expect(text).toMatch(/^[\n -~]{1,160}$/);
});
