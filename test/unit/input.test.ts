import * as fc from 'fast-check';

import { toDayNumber, toIsoDate } from '@/domain/dates';
import { createFormatters } from '@/domain/formatting';
import { createFieldSchemas } from '@/domain/input/fieldSchemas';
import { parseYearlyDate } from '@/domain/input/parseDate';

import { dayArbitrary } from '../support/arbitraries';
import { US_LOCALE } from '../support/builders';

const TODAY = toDayNumber('2027-01-10');
const LOCALES = {
  'en-US': US_LOCALE,
  'en-CA': { ...US_LOCALE, dateOrder: 'YMD' },
  'de-DE': { ...US_LOCALE, dateOrder: 'DMY', decimalSeparator: ',', groupSeparator: '.' },
  'fr-FR': { ...US_LOCALE, dateOrder: 'DMY', decimalSeparator: ',', groupSeparator: '\u202F' },
};

function parseField(kind, text, languageTag = 'en-US') {
  const result = createFieldSchemas(LOCALES[languageTag], TODAY)[kind].safeParse(text);
  return { value: result.data, error: result.error?.issues[0].message };
}

describe('dates', () => {
  test.each([
    '1/5/2027',
    '01-05-27',
    '1.5.27',
    'Jan 5 2027',
    ' january 5th, 2027 ',
    '5 Jan 2027',
    '05JAN27',
    '2027-01-05',
    '20270105',
    '01052027',
    'Tue, Jan. 5, 2027',
    '１/５/２０２７',
    '1–5–2027',
  ])('reads %j as 2027-01-05', (text) => expect(parseField('date', text).value).toBe('2027-01-05'));

  test('reads the day first in de-DE', () => {
    expect(parseField('date', '1.5.2027', 'de-DE').value).toBe('2027-05-01');
  });

  test.each(['2028-02-29', '1970-01-01', '2047-01-10'])('accepts %s', (text) => {
    expect(parseField('date', text).value).toBe(text);
  });

  test.each([
    ['2027-02-29', 'February 2027 has 28 days'],
    ['13/5/2027', 'no month 13'],
    ['1/5', 'day, month and year'],
    ['1/5/202', 'four digits'],
    ['1969-12-31', 'before 1970'],
    ['2047-01-11', 'more than 20 years'],
    ['Mon Jan 5 2027', 'is a Tuesday'],
    ['soon', 'such as'],
    ['', 'Enter a date'],
  ])('rejects %j', (text, message) => expect(parseField('date', text).error).toContain(message));

  test('rejects a numeric date whose order a year-first locale does not define', () => {
    expect(parseField('date', '1/5/2027', 'en-CA').error).toContain('either way round');
  });

  test.each(Object.keys(LOCALES))('reads back every date that it formats in %s', (languageTag) => {
    const { formatDate } = createFormatters(LOCALES[languageTag], 'USD', TODAY);
    fc.assert(
      fc.property(dayArbitrary, fc.constantFrom('medium', 'full', 'weekdayYear'), (day, style) => {
        expect(parseField('date', formatDate(day, style), languageTag).value).toBe(toIsoDate(day));
      }),
    );
  });
});

describe('amounts', () => {
  test.each([
    ['$1,250.50', 'en-US', '1250.50'],
    [' 325 ', 'en-US', '325.00'],
    ['1,250', 'en-US', '1250.00'],
    ['.5', 'en-US', '0.50'],
    ['325 USD', 'en-US', '325.00'],
    ['9,999,999.99', 'en-US', '9999999.99'],
    ['312,50', 'de-DE', '312.50'],
    ['312,50', 'en-US', '312.50'],
    ['1.250,50 €', 'de-DE', '1250.50'],
    ['1.250', 'de-DE', '1250.00'],
    ['1\u202F250,5', 'fr-FR', '1250.50'],
  ])('reads %j in %s as %s', (text, languageTag, expected) => {
    expect(parseField('amount', text, languageTag).value).toBe(expected);
  });

  test.each([
    ['-5', 'negative'],
    ['$-5', 'negative'],
    ['(5)', 'negative'],
    ['1.250', 'thousands or decimals'],
    ['12.3456', 'two decimal places'],
    ['1,25,0', 'can’t be read'],
    ['3 25', 'can’t be read'],
    ['85k', 'can’t be read'],
    ['1e3', 'can’t be read'],
    ['.', 'can’t be read'],
    ['10,000,000', '9,999,999.99'],
  ])('rejects %j', (text, message) => expect(parseField('amount', text).error).toContain(message));
});

test.each([
  ['percent', '6.2%', '6.2'],
  ['percent', '1,450', '1.450'],
  ['percent', '100', '100'],
  ['integer', ' 28 days', 28],
  ['integer', '−3', -3],
  ['integer', '1,080', 1080],
  ['time', '0600', '06:00'],
  ['time', '630', '06:30'],
  ['time', '6:30 p.m.', '18:30'],
  ['time', '12am', '00:00'],
  ['time', 'Noon', '12:00'],
])('reads the %s %j', (kind, text, expected) =>
  expect(parseField(kind, text).value).toBe(expected),
);

test.each([
  ['percent', '100.01', '0 to 100'],
  ['percent', '-1', '0 to 100'],
  ['integer', '2.5', 'whole number'],
  ['time', '25:00', 'doesn’t exist'],
  ['time', '13pm', 'doesn’t exist'],
])('rejects the %s %j', (kind, text, message) =>
  expect(parseField(kind, text).error).toContain(message),
);

describe('input as mariners type it', () => {
  const fields = createFieldSchemas(US_LOCALE, toDayNumber('2027-01-10'));
  const getMessage = (schema, text) => schema.safeParse(text).error?.issues[0].message;

  test.each([
    ['2400', '00:00'],
    ['0600 hours', '06:00'],
    ['12 noon', '12:00'],
    ['12:00 midnight', '00:00'],
  ])('reads the time %s', (text, expected) => {
    expect(fields.time.parse(text)).toBe(expected);
  });

  test.each(['Weds Jan 6 2027', 'Jan 6 ‘27', '6-Jan-27', 'Jan-6-27', '010627'])(
    'reads the date %s',
    (text) => {
      expect(fields.date.parse(text)).toBe('2027-01-06');
    },
  );

  test.each([
    ['Jan 5-19', 'range of days'],
    ['5–19 Jan', 'range of days'],
    ['112027', 'more than one date'],
  ])('rejects the ambiguous date %s', (text, message) => {
    expect(getMessage(fields.date, text)).toContain(message);
  });

  test.each([
    ['12/30', '2026-12-30'],
    ['Jan 3', '2027-01-03'],
    ['Sun Jan 3', '2027-01-03'],
  ])('reads %s as the end of a range from 2026-12-28', (text, expected) => {
    expect(fields.createEndDate('2026-12-28').parse(text)).toBe(expected);
  });

  test.each(['325/day', '$325 a day', '325 per day'])('reads the day rate %s', (text) => {
    expect(fields.amountPer.day.parse(text)).toBe('325.00');
  });

  test('rejects an hourly amount as a day rate', () => {
    expect(getMessage(fields.amountPer.day, '27/hr')).toBe('Enter the amount for one day.');
  });
});

describe('yearly dates', () => {
  test.each([
    ['3/14/1958', 'MDY', 1958],
    ['3/14/58', 'MDY', 1958],
    ['3/14/45', 'MDY', 1945],
    ['3/14/15', 'MDY', 2015],
    ['3/14/29', 'MDY', 2029],
    ['3/14/2060', 'MDY', 2060],
    ['March 14', 'MDY', null],
    ['Sunday, March 14th', 'MDY', null],
    ['3/14', 'MDY', null],
    ['14.3.', 'DMY', null],
    ['14.3.58', 'DMY', 1958],
    ['03-14', 'YMD', null],
    ['1958-03-14', 'YMD', 1958],
  ])('%s in the order %s is March 14 with the first year %s', (text, order, firstYear) => {
    expect(parseYearlyDate(text, order, TODAY).value).toEqual({
      year: null,
      firstYear,
      month: 3,
      dayOfMonth: 14,
    });
  });

  test.each([
    ['April 31', 'doesn’t exist'],
    ['2/29/1958', 'February 1958 has 28 days'],
    ['3/14/195', 'four digits'],
    ['March', 'Enter a date such as'],
  ])('%s is refused with its cause', (text, expected) => {
    expect(parseYearlyDate(text, 'MDY', TODAY).error).toContain(expected);
  });
});
