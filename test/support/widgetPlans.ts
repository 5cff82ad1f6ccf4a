import { toDayNumber } from '@/domain/dates';
import { buildSchedule } from '@/domain/schedule/buildSchedule';
import { planWidget } from '@/domain/sharing/widgetPlan';

import { buildRecords, US_FORMATTERS } from './builders';

export function buildWidgetPlan(recordFields, date = '2027-01-10', timeZone = 'America/Chicago') {
  const schedule = buildSchedule(buildRecords(recordFields));
  return planWidget({ schedule, today: toDayNumber(date), timeZone, formatters: US_FORMATTERS });
}
