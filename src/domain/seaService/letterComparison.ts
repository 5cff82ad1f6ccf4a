import { countDays, intersectRanges, type DayNumber, type DayRange } from '../dates';
import { formatCount, formatSigned, joinDetails, type Formatters } from '../formatting';
import { isBulkAdjustment } from './adjustments';
import { subtractRanges } from './coverage';
import { isShareApproximate, spreadLetterDays, type LetterGroup } from './letters';
import { buildServiceReport, countLoggedDays, formatTotal, type ServiceReport } from './report';
import { findVesselLabel, type ServiceLog } from './serviceLog';

export interface LetterComparison extends Pick<ServiceReport, 'intervals' | 'adjustments'> {
  /** From the first to the last date of the letter that has a schedule. */
  range: DayRange;
  letterDayCount: number;
  loggedDayCount: number;
  /** True if `letterDayCount` is a share of a row that also covers dates with no schedule. */
  isApproximate: boolean;
}

/** Compares `group` with the app's count on its scheduled dates. Returns null if it has none. */
export function compareLetter(
  log: ServiceLog,
  group: LetterGroup,
  today: DayNumber,
): LetterComparison | null {
  const ranges = subtractRanges(group, subtractRanges(group, log.schedule.cycles));
  if (ranges.length === 0) return null;
  const reports = ranges.map((range) => buildServiceReport(log, { range, vesselName: '', today }));
  const shares = group.rows.flatMap((row) => ranges.map((range) => spreadLetterDays(row, range)));
  return {
    range: { from: ranges[0]!.from, to: ranges.at(-1)!.to },
    letterDayCount: shares.reduce((sum, share) => sum + share, 0),
    loggedDayCount: reports.reduce((sum, report) => sum + countLoggedDays(report), 0),
    isApproximate: group.rows.some((row) =>
      isShareApproximate(
        row,
        ranges.flatMap((range) => intersectRanges(row, range) ?? []),
      ),
    ),
    intervals: reports.flatMap(({ intervals }) => intervals),
    adjustments: reports
      .flatMap(({ adjustments }) => adjustments)
      .filter(({ adjustment }) => !isBulkAdjustment(adjustment)),
  };
}

export function describeComparison(comparison: LetterComparison): string {
  const { letterDayCount, loggedDayCount, isApproximate } = comparison;
  return `Your letter says ${formatTotal(letterDayCount, isApproximate)}; you logged ${loggedDayCount}.`;
}

/** Returns the lines whose values add up to `comparison.loggedDayCount`. */
export function listLoggedLines(
  log: ServiceLog,
  { intervals, adjustments }: LetterComparison,
  { formatDate, formatRange }: Formatters,
) {
  return [
    ...intervals.map((interval) => ({
      label: formatRange(interval),
      detail: findVesselLabel(log, interval.service) ?? undefined,
      value: String(countDays(interval)),
    })),
    ...adjustments.map(({ day, adjustment }) => ({
      label: formatDate(day),
      detail: adjustment.reason,
      value: formatSigned(adjustment.days),
    })),
  ];
}

/** Returns a message to the company's office that lists the logged days. */
export function buildComparisonText(
  log: ServiceLog,
  comparison: LetterComparison,
  formatters: Formatters,
): string {
  const { range, letterDayCount, loggedDayCount, isApproximate } = comparison;
  return [
    `For ${formatters.formatRange(range)}, my letter says ${formatTotal(letterDayCount, isApproximate)} and I logged ${formatCount(loggedDayCount, 'day')}:`,
    ...listLoggedLines(log, comparison, formatters).map(({ label, detail, value }) =>
      joinDetails([`${label}: ${value}`, detail]),
    ),
  ].join('\n');
}
