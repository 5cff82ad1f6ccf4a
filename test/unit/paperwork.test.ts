import { parse as parseCsv } from 'papaparse';

import { toDayNumber } from '@/domain/dates';
import { buildDraftLetter } from '@/domain/seaService/draftLetter';
import { buildServiceCsv, buildServiceDocument } from '@/domain/seaService/recordExport';
import { buildWorksheets } from '@/domain/seaService/worksheet';

import {
  buildFigures,
  buildRange,
  buildVesselFields,
  JOB_ID,
  US_FORMATTERS,
} from '../support/builders';
import { buildLetter } from '../support/letterBuilder';

const REQUEST = {
  range: buildRange('2022-03-02', '2027-12-31'),
  today: toDayNumber('2027-03-01'),
  vesselName: '',
  jobId: JOB_ID,
  company: 'Acme Towing',
  marinerName: 'Test Mariner',
  marinerReferenceNumber: '1234567',
};
const KATE_FIELDS = {
  ...buildVesselFields(
    ['2027-01-01', 'kate', { position: 'Mate', route: 'Western Rivers', twelveHourDays: true }],
    ['2027-02-12', 'kate', { position: 'Mate', route: 'Great Lakes', twelveHourDays: true }],
  ),
  vessels: [
    {
      id: 'kate',
      name: 'M/V Miss Kate',
      officialNumber: '555001',
      tonnage: '199',
      horsepower: '2000',
      propulsion: 'Motor',
      length: '80 ft',
    },
  ],
};

function listCsvRows(recordFields, queryFields) {
  const text = buildServiceCsv(buildFigures(recordFields).serviceLog, {
    ...REQUEST,
    ...queryFields,
  });
  return parseCsv(text, { delimiter: ',' }).data;
}

function buildMarkup(buildDocument, recordFields = KATE_FIELDS) {
  return buildDocument(buildFigures(recordFields).serviceLog, REQUEST, US_FORMATTERS).markup;
}

/** Returns each labelled value of `markup` as "label: value". */
function listFields(markup) {
  return [...markup.matchAll(/<tr><th>([^<]*)<\/th><td>(.*?)<\/td>/g)].map(
    ([, label, value]) => `${label}: ${value.replace(/<[^>]+>/g, '')}`,
  );
}

describe('the exported record', () => {
  test('stops at today', () => {
    const rows = listCsvRows();
    expect(rows).toContainEqual(['2027-02-12', '2027-03-01', 'Not recorded', '', '', '18']);
    expect(rows).toContainEqual(['2027', '28', '17', '1', ...Array(9).fill(''), '46']);
  });

  test('leaves unknown months blank', () => {
    expect(listCsvRows()).toContainEqual(['2024', ...Array(13).fill('')]);
  });

  test('names the unknown dates', () => {
    expect(listCsvRows()).toContainEqual([
      expect.stringContaining('Nothing is recorded for 2022-03-02 to 2026-12-31.'),
    ]);
  });

  test('says “about” if it cuts through a letter', () => {
    expect(listCsvRows({ letters: [buildLetter()] }).flat()).toContain('about 487');
  });

  test('has a row for each route on one vessel', () => {
    expect(listCsvRows(KATE_FIELDS).filter(([name]) => name === 'M/V Miss Kate')).toEqual([
      ['M/V Miss Kate', 'Mate', 'Western Rivers', '555001', '199', '2000', '28', '42'],
      ['M/V Miss Kate', 'Mate', 'Great Lakes', '555001', '199', '2000', '18', '27'],
    ]);
  });

  test('has a row for each of two vessels with one name', () => {
    const rows = listCsvRows({
      ...buildVesselFields(['2027-01-01', '111'], ['2027-02-12', '222']),
      vessels: ['111', '222'].map((id) => ({ id, name: 'Kate', officialNumber: id })),
    });
    expect(rows.filter(([name]) => name.startsWith('Kate'))).toEqual([
      ['Kate (111)', '', '', '111', '', '', '28'],
      ['Kate (222)', '', '', '222', '', '', '18'],
    ]);
  });

  test('for “Kate” holds the days of M/V Miss Kate under her name', () => {
    const vessels = buildVesselFields(['2027-01-01', 'M/V Miss Kate'], ['2027-02-12', 'Second']);
    const cells = listCsvRows(vessels, { vesselName: 'Kate' }).flat();
    expect(cells).toContain('Summary: M/V Miss Kate');
    expect(cells).not.toContain('Second');
  });

  test('keeps a formula as text and a negative adjustment as a number', () => {
    const adjustments = [{ id: 'yard', date: '2027-02-03', days: -2, reason: '=HYPERLINK("x")' }];
    expect(listCsvRows({ adjustments })).toContainEqual([
      '2027-02-03',
      `'=HYPERLINK("x")`,
      'Not recorded',
      '-2',
    ]);
  });
});

describe('the draft letter', () => {
  test('has each item of 46 CFR 10.232(a)', () => {
    expect(listFields(buildMarkup(buildDraftLetter)).slice(0, 9)).toEqual([
      'Vessel name: M/V Miss Kate',
      'Official number: 555001',
      'Gross tonnage: 199',
      'Propulsion power (horsepower): 2000',
      'Mode of propulsion: Motor',
      'Position: Mate',
      'Route: Western Rivers',
      'Days served: 28',
      'Of those, twelve-hour days: 28',
    ]);
  });

  test('names the mariner and the reference number', () => {
    expect(buildMarkup(buildDraftLetter)).toMatch(/Test Mariner[^]*1234567/);
  });

  test('counts only the job’s own days up to today', () => {
    const markup = buildMarkup(buildDraftLetter, {
      letters: [buildLetter()],
      adjustments: [{ id: 'earlier', date: '2027-01-05', days: 300, reason: 'Earlier employer' }],
    });
    expect(markup).toMatch(/served 46 days with\s+Acme Towing from Jan 1, 2027 to Mar 1, 2027/);
  });
});

describe('the CG-719S worksheet', () => {
  test('gives the form’s figures in its order', () => {
    expect(
      listFields(buildMarkup(buildWorksheets)).filter((field) => !field.endsWith(': ')),
    ).toEqual([
      'Name: Test Mariner',
      'Reference number: 1234567',
      'Vessel name: M/V Miss Kate',
      'Official number: 555001',
      'Gross tons: 199',
      'Length: 80 ft',
      'Propulsion: Motor',
      'Served as: Mate',
      'Bodies of water: Western Rivers (28 days); Great Lakes (18 days)',
      'January: 2027: 28',
      'February: 2027: 17',
      'March: 2027: 1',
      'Days served on this vessel: 46',
      'Average hours underway a day: 12',
      'Days on the Great Lakes: 18',
      'Days shoreward of the boundary line: 28',
      'Days seaward of the boundary line: 0',
    ]);
  });

  test('leaves the waters blank for a route that names two kinds', () => {
    const vessels = buildVesselFields(['2027-01-01', 'First', { route: 'Great Lakes and Inland' }]);
    expect(listFields(buildMarkup(buildWorksheets, vessels))).toContain(
      'Days on the Great Lakes: ',
    );
  });

  test('names the vessel over its totals, which can fall on a second page', () => {
    expect(buildMarkup(buildWorksheets)).toContain('Totals for M/V Miss Kate');
  });

  test('says on each vessel’s page that it is not the form', () => {
    const vessels = buildVesselFields(['2027-01-01', 'First'], ['2027-02-12', 'Second']);
    expect(buildMarkup(buildWorksheets, vessels).match(/This is not the form/g)).toHaveLength(2);
  });
});

describe.each([buildServiceDocument, buildDraftLetter, buildWorksheets])('%p', (buildDocument) => {
  test('escapes markup in a vessel name', () => {
    const markup = buildMarkup(buildDocument, buildVesselFields(['2027-01-01', '<img src=x>']));
    expect(markup).toContain('&lt;img src=x&gt;');
    expect(markup).not.toContain('<img');
  });

  test('asks for no Social Security number', () => {
    expect(buildMarkup(buildDocument)).not.toMatch(/social security|SSN/i);
  });
});
