import { getCalendars } from 'expo-localization';

import { formatFixedZone, isTimeZoneSupported } from '@/domain/timeZones';

import type { Clock } from './clock';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  getTimeZone() {
    // Hermes keeps the time zone that it started with; expo-localization reads the current one.
    const { timeZone } = getCalendars()[0];
    if (timeZone && isTimeZoneSupported(timeZone)) return timeZone;
    return formatFixedZone(-new Date().getTimezoneOffset());
  },
};
