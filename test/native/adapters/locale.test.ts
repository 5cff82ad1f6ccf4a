import { getCalendars, getLocales } from 'expo-localization';

import { systemClock } from '@/services/clock/clockAdapter';
import { deviceLocaleSource } from '@/services/locale/localeAdapter';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

test.each([
  ['en-US', 1, { dateOrder: 'MDY', currencyCode: 'USD', firstWeekday: 0 }],
  ['de-DE', 2, { dateOrder: 'DMY', currencyCode: 'EUR', firstWeekday: 1 }],
  ['sv-SE', 2, { dateOrder: 'YMD', currencyCode: 'SEK', firstWeekday: 1 }],
])(
  'derives the conventions of %s without a currency code',
  (languageTag, firstWeekday, expected) => {
    getLocales.mockReturnValue([
      { languageTag, regionCode: languageTag.slice(3), currencyCode: null },
    ]);
    getCalendars.mockReturnValue([{ firstWeekday }]);
    expect(deviceLocaleSource.getLocale()).toMatchObject(expected);
  },
);

test('the time zone comes from the system, not from the JavaScript engine', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Pacific/Auckland' }]);
  expect(systemClock.getTimeZone()).toBe('Pacific/Auckland');
});
