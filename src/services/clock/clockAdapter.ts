import { getCalendars } from 'expo-localization';

import type { Clock } from './clock';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  // Hermes keeps the time zone that it started with; expo-localization reads the current one.
  getTimeZone: () => getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
};
