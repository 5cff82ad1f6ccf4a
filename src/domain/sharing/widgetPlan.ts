import { getNextTwelveMonths, type DayNumber } from '../dates';
import { joinDetails, type Formatters } from '../formatting';
import { getHitchStatus, type HitchStatus, type WaitingStatus } from '../schedule/hitchStatus';
import { CREW_CHANGE_LABELS, formatDayCount } from '../schedule/labels';
import type { Schedule } from '../schedule/schedule';
import { getLocalDay, getLocalInstant } from '../timeZones';

/** The count of days after today that a plan covers. */
const PLANNED_DAY_COUNT = 60;

export interface WidgetCountdown {
  kind: 'countdown';
  /** The day that is shown, because the system can redraw late. */
  heading: string;
  remainingDays: string;
  remainingLabel: string;
  status: string;
  /** From 0 to 1. */
  progress: number;
  crewChangeLabel: string;
  crewChangeDate: string;
}

export interface WidgetMessage {
  kind: 'message';
  heading: string;
  title: string;
  detail: string;
}

/** No field may be null or undefined: iOS stores the content as a property list. */
export type WidgetContent = WidgetCountdown | WidgetMessage;

/** Applies until the next entry of its plan. The last entry applies indefinitely. */
export interface WidgetEntry {
  day: DayNumber;
  /** The start of `day` in the time zone of the plan, in epoch milliseconds. */
  startsAt: number;
  content: WidgetContent;
}

/** Shown with no rotation, and on any day that the plan does not cover. */
export const OPEN_APP_MESSAGE: WidgetMessage = {
  kind: 'message',
  heading: 'Hitchlight',
  title: 'Open the app',
  detail: 'to see your hitch here',
};

const WAITING_STATUSES: Record<WaitingStatus['reason'], string> = {
  noSchedule: 'Not on a hitch',
  betweenJobs: 'Between jobs',
  jobEnding: 'At home',
};

interface WidgetPlanInput {
  schedule: Schedule;
  today: DayNumber;
  timeZone: string;
  formatters: Formatters;
}

function buildContent(
  hitch: HitchStatus,
  day: DayNumber,
  { formatDate, formatTime }: Formatters,
): WidgetContent {
  const { crewChangeDay, crewChangeTime } = hitch;
  const isWaiting = hitch.location === 'waiting';
  const heading = formatDate(day, 'weekday');
  const status = isWaiting ? WAITING_STATUSES[hitch.reason] : formatDayCount(hitch);
  if (crewChangeDay === null) {
    return { kind: 'message', heading, title: status, detail: 'No next day on yet' };
  }

  const remainingDays = crewChangeDay - day - 1;
  const needsYear = crewChangeDay > getNextTwelveMonths(day).to;
  return {
    kind: 'countdown',
    heading,
    remainingDays: String(remainingDays),
    remainingLabel: remainingDays === 1 ? 'day remaining' : 'days remaining',
    status,
    progress: isWaiting ? 0 : hitch.currentDay / hitch.totalDays,
    crewChangeLabel: joinDetails([
      CREW_CHANGE_LABELS[hitch.location],
      crewChangeTime && formatTime(crewChangeTime),
    ]),
    crewChangeDate: formatDate(crewChangeDay, needsYear ? 'medium' : 'weekday'),
  };
}

/** Where a clock change skips midnight, as in Havana, the day starts at 01:00. */
function getDayStart(day: DayNumber, timeZone: string): number {
  const midnight = getLocalInstant(day, 0, timeZone);
  return getLocalDay(midnight, timeZone) === day ? midnight : getLocalInstant(day, 1, timeZone);
}

/** Returns an entry for each planned day and then OPEN_APP_MESSAGE. It is empty with no rotation. */
export function planWidget({
  schedule,
  today,
  timeZone,
  formatters,
}: WidgetPlanInput): WidgetEntry[] {
  const expiryDay = today + PLANNED_DAY_COUNT + 1;
  const plan: WidgetEntry[] = [];
  for (let day = today; day <= expiryDay; day++) {
    const hitch = getHitchStatus(schedule, day);
    if (!hitch) return [];
    const content = day === expiryDay ? OPEN_APP_MESSAGE : buildContent(hitch, day, formatters);
    plan.push({ day, startsAt: getDayStart(day, timeZone), content });
  }
  return plan;
}

export function findWidgetContent(plan: readonly WidgetEntry[], day: DayNumber): WidgetContent {
  return plan.find((entry) => entry.day === day)?.content ?? OPEN_APP_MESSAGE;
}

/** Returns the whole of `content` as the label that a screen reader speaks. */
export function describeWidgetContent(content: WidgetContent): string {
  if (content.kind === 'message') return `${content.heading}. ${content.title}, ${content.detail}`;
  return [
    content.heading,
    content.status,
    `${content.remainingDays} ${content.remainingLabel}`,
    `${content.crewChangeLabel}, ${content.crewChangeDate}`,
  ].join('. ');
}
