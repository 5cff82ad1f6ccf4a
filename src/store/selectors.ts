import { createFormatters } from '@/domain/formatting';
import { createPayLedger } from '@/domain/pay/ledger';
import type { Records } from '@/domain/records';
import { buildSchedule, type Schedule } from '@/domain/schedule/schedule';
import { buildServiceLog } from '@/domain/seaService/serviceLog';
import { memoizeLast } from '@/lib/memoizeLast';

import type { AppState } from './appStore';

const getSchedule = memoizeLast(
  (rotations: Records['rotations'], overrides: Records['overrides']) =>
    buildSchedule({ rotations, overrides }),
);
const getFormatters = memoizeLast(createFormatters);
const getServiceLog = memoizeLast(buildServiceLog);
const getPayLedger = memoizeLast(
  (
    schedule: Schedule,
    payProfile: Records['payProfile'],
    deductions: Records['deductions'],
    rateChanges: Records['rateChanges'],
    extraPay: Records['extraPay'],
  ) => payProfile && createPayLedger({ payProfile, deductions, rateChanges, extraPay }, schedule),
);

export function selectToday(state: AppState) {
  return state.today;
}

export function selectSchedule({ records }: AppState) {
  return getSchedule(records.rotations, records.overrides);
}

export function selectCurrency({ records, locale }: AppState) {
  return records.settings.currency ?? records.payProfile?.currency ?? locale.currencyCode;
}

export function selectFormatters(state: AppState) {
  return getFormatters(state.locale, selectCurrency(state), state.today);
}

export function selectFirstWeekday({ records, locale }: AppState) {
  return records.settings.firstWeekday ?? locale.firstWeekday;
}

export function selectShowHolidays({ records, locale }: AppState) {
  return records.settings.showHolidays ?? locale.regionCode === 'US';
}

export function selectHasReminders({ records }: AppState) {
  return records.credentials.length > 0 || records.settings.crewChangeReminders;
}

export function selectPaperSize({ locale }: AppState) {
  return ['US', 'CA', 'MX', 'PH'].includes(locale.regionCode ?? 'US') ? 'letter' : 'a4';
}

/** Returns null if no pay profile exists. */
export function selectPayLedger(state: AppState) {
  const { payProfile, deductions, rateChanges, extraPay } = state.records;
  return getPayLedger(selectSchedule(state), payProfile, deductions, rateChanges, extraPay);
}

export function selectServiceLog(state: AppState) {
  return getServiceLog(selectSchedule(state), state.records.assignments, state.records.adjustments);
}
