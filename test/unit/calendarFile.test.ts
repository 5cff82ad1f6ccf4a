import * as fc from 'fast-check';
import { sync as independentParser } from 'node-ical';

import { getNextTwelveMonths, toDayNumber, toIsoDate } from '@/domain/dates';
import { deriveFigures } from '@/domain/figures';
import { MAX_SENT_EVENT_COUNT } from '@/domain/records/sentEvents';
import { getLocation } from '@/domain/schedule/dayKinds';
import { getDayStatus } from '@/domain/schedule/schedule';
import { buildCalendarFile } from '@/domain/sharing/calendarFile';
import { serializeCalendar } from '@/domain/sharing/icalendar';
import { mergeSentEvents, planCalendarEvents } from '@/domain/sharing/sentEvents';

import {
  buildEvent,
  buildRange,
  buildRecords,
  buildRotation,
  buildShift,
  buildVesselFields,
  JOB_ID,
  TIMESTAMP,
  US_FORMATTERS as formatters,
} from '../support/builders';

const NOW = Date.parse(TIMESTAMP);
const LATE_RELIEF = { shifts: [buildShift('2027-01-29', '2027-02-01')] };
const ENDING_JOB = { jobs: [{ id: JOB_ID, lastDay: '2027-02-05' }] };

function parseEvents(fileText) {
  return Object.values(independentParser.parseICS(fileText))
    .filter(({ type }) => type === 'VEVENT')
    .map((event) => ({
      ...event,
      sequence: Number(event.sequence),
      start: event.start.toLocaleDateString('sv-SE'),
      end: event.end.toLocaleDateString('sv-SE'),
    }));
}

/** Returns the export function of one install. Unless `now` is given, its clock never advances. */
function createExporter() {
  let sentEvents = [];
  return function exportEvents(
    recordFields,
    { date = '2027-01-10', location = 'aboard', now = NOW } = {},
  ) {
    const { schedule, serviceLog: log } = deriveFigures(buildRecords(recordFields));
    const today = toDayNumber(date);
    const events = planCalendarEvents({ schedule, location, sentEvents, today, now });
    sentEvents = mergeSentEvents(sentEvents, events);
    return parseEvents(buildCalendarFile({ events, log, formatters, today, now }));
  };
}

/** Imports `files` in order as a calendar does: by UID, applying only a higher sequence. */
function importFiles(...files) {
  const eventsByUid = new Map();
  for (const event of files.flat()) {
    if (event.sequence > (eventsByUid.get(event.uid)?.sequence ?? -1))
      eventsByUid.set(event.uid, event);
  }
  return [...eventsByUid.values()]
    .filter(({ status }) => status !== 'CANCELLED')
    .sort((left, right) => left.start.localeCompare(right.start));
}

const listUids = (events) => events.map(({ uid }) => uid);
const listDates = (events) => events.map(({ start, end }) => `${start} ${end}`);

let exportEvents;
beforeEach(() => {
  exportEvents = createExporter();
});

describe('a first file', () => {
  test('has an all-day event that ends on the day after the last day of a hitch', () => {
    expect(exportEvents()[0]).toMatchObject({
      datetype: 'date',
      start: '2027-01-01',
      end: '2027-01-29',
    });
  });

  test('holds every hitch of the next 12 months', () => {
    expect(
      exportEvents()
        .map(({ start }) => start.slice(5))
        .join(' '),
    ).toBe('01-01 02-12 03-26 05-07 06-18 07-30 09-10 10-22 12-03');
  });

  test('can hold the time at home instead', () => {
    expect(exportEvents({}, { location: 'home' })[0]).toMatchObject({
      start: '2027-01-29',
      end: '2027-02-12',
      summary: 'Home from the boat',
      description: 'Relief: Fri, Jan 29, 2027\nAboard: Fri, Feb 12, 2027',
    });
  });

  test('ends the time at home after the last job at 12 months', () => {
    expect(listDates(exportEvents(ENDING_JOB, { location: 'home' }))).toEqual([
      '2027-01-29 2028-01-10',
    ]);
  });

  test('gives an unmoved hitch the UID that version 1 gave it', () => {
    const rotations = [buildRotation({ id: '123456789' })];
    // cbf43926 is the published CRC-32 check value of "123456789".
    expect(exportEvents({ rotations })[1].uid).toBe('hitchlight-cbf43926-28-14-2027-02-12');
  });

  test('shares no UID with that of another install', () => {
    const otherUids = listUids(createExporter()({ rotations: [buildRotation({ id: 'other' })] }));
    expect(listUids(exportEvents()).filter((uid) => otherUids.includes(uid))).toEqual([]);
  });

  test('reveals neither a sick day nor a note', () => {
    const events = [buildEvent('2027-01-15', 'sick')];
    const notes = [{ id: 'note', date: '2027-01-15', text: 'Flu' }];
    expect(exportEvents({ events, notes })).toEqual(createExporter()());
  });
});

describe('a second file', () => {
  test.each([
    ['no change', {}],
    ['a late relief that shifts the schedule', LATE_RELIEF],
    [
      'an early relief that shifts the schedule',
      { shifts: [buildShift('2027-01-29', '2027-01-26')] },
    ],
    [
      'a shift that is longer than a hitch',
      { shifts: [buildShift('2027-02-12', '2027-03-16', 'aboard')] },
    ],
    ['a ride-over before a hitch', { events: [buildEvent('2027-02-11', 'rideOver')] }],
    ['a first day traded off', { events: [buildEvent('2027-02-12', 'tradeOff')] }],
    ['going home early', { events: [buildEvent('2027-01-20', 'homeEarly')] }],
    [
      'a corrected start date',
      { rotations: [buildRotation({ id: buildRotation().id, startDate: '2027-01-03' })] },
    ],
    ['a corrected pattern', { rotations: [buildRotation({ daysOn: 30, daysOff: 12 })] }],
    [
      'a new rotation',
      {
        rotations: [
          buildRotation(),
          buildRotation({ startDate: '2027-02-12', daysOn: 21, daysOff: 21 }),
        ],
      },
    ],
  ])('keeps the UID of every hitch after %s', (_name, recordFields) => {
    const expectedUids = listUids(exportEvents());
    expect(listUids(exportEvents(recordFields))).toEqual(expectedUids);
  });

  test('leaves only the new dates after a shift of three days', () => {
    const calendar = importFiles(exportEvents(), exportEvents(LATE_RELIEF));
    expect(calendar.map(({ end }) => end.slice(5)).join(' ')).toBe(
      '02-01 03-15 04-26 06-07 07-19 08-30 10-11 11-22 01-03',
    );
  });

  test('replaces the first even if the sent events were lost', () => {
    const second = createExporter()(LATE_RELIEF, { now: NOW + 60_000 });
    expect(importFiles(exportEvents(), second)).toEqual(second);
  });

  test.each([
    ['has stopped', NOW],
    ['was set back', NOW - 86_400_000],
  ])('raises the sequence if the clock %s', (_name, now) => {
    const [first] = exportEvents();
    expect(exportEvents({}, { now })[0].sequence).toBe(first.sequence + 1);
  });

  test('cancels the hitches after a job’s last day', () => {
    expect(listDates(importFiles(exportEvents(), exportEvents(ENDING_JOB)))).toEqual([
      '2027-01-01 2027-01-29',
    ]);
  });

  test('marks a cancelled hitch in its summary', () => {
    exportEvents();
    expect(exportEvents(ENDING_JOB)[1].summary).toBe('Canceled: On the boat');
  });

  test('corrects a sent hitch that has since passed', () => {
    const calendar = importFiles(exportEvents(), exportEvents(LATE_RELIEF, { date: '2027-06-01' }));
    expect(calendar[0]).toMatchObject({ start: '2027-01-01', end: '2027-02-01' });
  });

  test('of the time at home removes the time aboard', () => {
    const calendar = importFiles(exportEvents(), exportEvents({}, { location: 'home' }));
    expect([...new Set(calendar.map(({ summary }) => summary))]).toEqual(['Home from the boat']);
  });
});

describe('merging any two files of one install', () => {
  const toDate = (offset) => toIsoDate(toDayNumber('2027-01-01') + offset);
  const offsetArbitrary = fc.nat(150);
  const createUniqueList = (fields, minLength, maxLength) =>
    fc.uniqueArray(fc.record({ offset: offsetArbitrary, ...fields }), {
      minLength,
      maxLength,
      selector: ({ offset }) => offset,
    });
  const lengthArbitrary = fc.integer({ min: 3, max: 35 });
  const exportArbitrary = fc.record({
    lastDay: fc.option(offsetArbitrary.map(toDate), { freq: 2 }),
    rotations: createUniqueList({ daysOn: lengthArbitrary, daysOff: lengthArbitrary }, 1, 2),
    shifts: createUniqueList(
      {
        distance: fc.integer({ min: -9, max: 20 }),
        destination: fc.constantFrom('home', 'aboard'),
      },
      0,
      3,
    ),
    events: createUniqueList(
      { length: fc.nat(20), kind: fc.constantFrom('rideOver', 'homeEarly', 'tradeOn', 'tradeOff') },
      0,
      6,
    ),
    date: offsetArbitrary.map(toDate),
    location: fc.constantFrom('aboard', 'aboard', 'home'),
  });

  function toRecordFields({ lastDay, rotations, shifts, events }) {
    return {
      jobs: [{ id: JOB_ID, lastDay }],
      rotations: rotations.map(({ offset, ...pattern }, index) =>
        buildRotation({ ...pattern, id: `rotation-${index}`, startDate: toDate(offset) }),
      ),
      shifts: shifts.map(({ offset, distance, destination }) =>
        buildShift(toDate(offset), toDate(offset + distance), destination),
      ),
      events: events.map(({ offset, length, kind }) =>
        buildEvent(toDate(offset), kind, { to: toDate(offset + length) }),
      ),
    };
  }

  /** Calls `check` with the merged calendar and the newer export of each pair of random exports. */
  function checkEveryPair(check) {
    const property = fc.property(
      fc.array(exportArbitrary, { minLength: 2, maxLength: 4 }),
      (inputs) => {
        const exportFromInstall = createExporter();
        const files = inputs.map((input) => exportFromInstall(toRecordFields(input), input));
        files.forEach((newerFile, index) => {
          for (const olderFile of files.slice(0, index))
            check(importFiles(olderFile, newerFile), newerFile, inputs[index]);
        });
      },
    );
    fc.assert(property);
  }

  function listDays(from, to) {
    return Array.from({ length: to - from + 1 }, (_, index) => from + index);
  }

  test('leaves exactly the events of the newer', () => {
    checkEveryPair((calendar, newerFile) =>
      expect(listDates(calendar)).toEqual(listDates(importFiles(newerFile))),
    );
  });

  test('covers each coming day at the chosen location once, and no other', () => {
    checkEveryPair((calendar, _newerFile, input) => {
      const { schedule } = deriveFigures(buildRecords(toRecordFields(input)));
      const { from, to } = getNextTwelveMonths(toDayNumber(input.date));
      const coveredDays = calendar
        .flatMap(({ start, end }) => listDays(toDayNumber(start), toDayNumber(end) - 1))
        .filter((day) => day >= from && day <= to);
      expect(coveredDays).toEqual(
        listDays(from, to).filter(
          (day) => getLocation(getDayStatus(schedule, day)) === input.location,
        ),
      );
    });
  });
});

test('over the count limit, the sent events that ended first are dropped', () => {
  const events = Array.from({ length: MAX_SENT_EVENT_COUNT + 1 }, (_, day) => ({
    id: `event-${day}`,
    to: toIsoDate(day),
    sequence: 1,
  }));
  expect(mergeSentEvents(events.slice(1), events.slice(0, 1))).toEqual(events.slice(1));
});

describe('text', () => {
  const getSummary = (vesselName) =>
    exportEvents(buildVesselFields(['2027-01-01', vesselName]))[0].summary;

  test('keeps its commas, semicolons and accents', () => {
    const vesselName = 'Rivière, Émeraude; éééééééééééééééééééééééééééééééééé';
    expect(getSummary(vesselName)).toBe(`Aboard ${vesselName}`);
  });

  test('cannot add a property with a line break', () => {
    expect(getSummary('A\r\nLOCATION:B')).toBe('Aboard A LOCATION:B');
  });

  test('loses its control characters in every property', () => {
    const text = 'A\u0000\u0007\u001b\u007f\u0085B';
    const event = {
      uid: text,
      summary: text,
      description: text,
      sequence: 1,
      range: buildRange('2027-01-01', '2027-01-01'),
    };
    expect(parseEvents(serializeCalendar([event], NOW))).toMatchObject([
      { uid: 'AB', summary: 'AB', description: 'AB' },
    ]);
  });
});

test.each([
  [0, 'TRIGGER:PT9H'],
  [90, 'TRIGGER:-P89DT15H'],
])('an alarm at 09:00, %i days before an event, is %s', (daysBefore, expected) => {
  const range = buildRange('2027-09-01', '2027-09-01');
  const event = {
    uid: 'uid',
    sequence: 1,
    range,
    summary: 'Expiry',
    alarms: [{ daysBefore, hour: 9 }],
  };
  expect(serializeCalendar([event], NOW)).toContain(expected);
});
