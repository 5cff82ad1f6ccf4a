import { createFormatters } from '@/domain/formatting';
import type { Records } from '@/domain/records';
import { findCurrentJob } from '@/domain/schedule/jobs';
import { findLetterSuggestion } from '@/domain/seaService/letterSuggestion';
import { findNearestGoal } from '@/domain/seaService/progress';
import { listRecentServices } from '@/domain/seaService/serviceHistory';
import { buildVesselLabels, sortVessels } from '@/domain/seaService/vessels';
import { memoizeLast } from '@/lib/memoize';

import type { AppState } from './appStore';

const getFormatters = memoizeLast(createFormatters);
const getNearestGoal = memoizeLast(findNearestGoal);
const getLetterSuggestion = memoizeLast(findLetterSuggestion);
const getRecentServices = memoizeLast(listRecentServices);
const getVesselOptions = memoizeLast((vessels: Records['vessels']) => {
  const labels = buildVesselLabels(vessels);
  return sortVessels(vessels).map(({ id }) => ({ value: id, label: labels.get(id)! }));
});

export function selectToday(state: AppState) {
  return state.today;
}

export function selectSchedule(state: AppState) {
  return state.figures.schedule;
}

export function selectPayLedger(state: AppState) {
  return state.figures.ledger;
}

export function selectServiceLog(state: AppState) {
  return state.figures.serviceLog;
}

export function selectNearestGoal({ figures, records, today }: AppState) {
  return records.goals.length > 0 ? getNearestGoal(figures.serviceLog, records.goals, today) : null;
}

export function selectLetterSuggestion({ figures, records, today }: AppState) {
  return getLetterSuggestion(figures.serviceLog, records.settings, today);
}

export function selectRecentServices({ records }: AppState) {
  return getRecentServices(records);
}

export function selectHasVessels({ records }: AppState) {
  return records.vessels.length > 0;
}

/** Returns the id and label of each saved vessel, in order of name. */
export function selectVesselOptions({ records }: AppState) {
  return getVesselOptions(records.vessels);
}

export function selectConflicts(state: AppState) {
  return state.figures.listConflicts();
}

/** Returns the job that holds today, else the next one, else the last one. */
export function selectCurrentJob({ records, today }: AppState) {
  return findCurrentJob(records.jobs, today);
}

export function selectCurrency({ records, locale }: AppState) {
  return records.settings.currency ?? locale.currencyCode;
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
  const hasExpiries = records.credentials.some(({ expiryDate }) => expiryDate !== null);
  return hasExpiries || records.settings.crewChangeReminders;
}

/** Returns the stored values on which the reminders depend, for a shallow comparison. */
export function selectReminderInputs({ records, figures, storageStatus }: AppState) {
  const { followUpReminders, crewChangeReminders } = records.settings;
  const schedule = crewChangeReminders ? figures.schedule : null;
  return { credentials: records.credentials, followUpReminders, schedule, storageStatus };
}

export function selectPaperSize({ locale }: AppState) {
  return ['US', 'CA', 'MX', 'PH'].includes(locale.regionCode ?? 'US') ? 'letter' : 'a4';
}
