import { MONTH_NAMES } from '@/registry/calendarNames';

import { countDays, getDateParts, type DayNumber, type DayRange } from '../dates';
import type { Column, Table } from './printTables';
import { formatTotal, groupMonthsByYear, type ServiceReport } from './report';
import { findVessel, findVesselLabel, getDayCredit, type ServiceLog } from './serviceLog';
import { listSumTerms } from './sumTerms';
import { listVesselTotals } from './vesselTotals';
import type { Service } from '../records/service';

const DATE_COLUMNS: Column[] = [
  { label: 'From', kind: 'date' },
  { label: 'To', kind: 'date' },
];
const SERVICE_COLUMNS: Column[] = [{ label: 'Vessel' }, { label: 'Position' }, { label: 'Route' }];
const DAYS_COLUMN: Column = { label: 'Days', kind: 'number' };
const CREDIT_COLUMN: Column = { label: 'Estimated credit', kind: 'number' };

export interface TableContext {
  log: ServiceLog;
  report: ServiceReport;
  /** The vessel name of days that have none. */
  fallbackVesselName: string;
  hasCredit: boolean;
  formatDay(day: DayNumber): string;
}

function listServiceCells({ log, fallbackVesselName }: TableContext, service: Service | null) {
  const vesselName = findVesselLabel(log, service) ?? fallbackVesselName;
  return [vesselName, service?.position ?? '', service?.route ?? ''];
}

/** Removes the last column of `table`, which holds the credit, unless the record shows credit. */
function omitUnusedCredit({ hasCredit }: TableContext, table: Table): Table {
  if (hasCredit) return table;
  const rows = table.rows.map((row) => row.slice(0, -1));
  return { ...table, columns: table.columns.slice(0, -1), rows };
}

export function buildSummaryTable(context: TableContext, range: DayRange, title: string): Table {
  const { report, formatDay } = context;
  const terms = listSumTerms(report);
  const labels = [...terms.map(({ label }) => label), 'Days served'];
  const row = [
    formatDay(range.from),
    formatDay(range.to),
    ...terms.map(({ dayCount }) => dayCount),
    formatTotal(report.total, report.isApproximate),
    formatTotal(report.credit, report.isApproximate),
  ];
  const termColumns = labels.map((label): Column => ({ label, kind: 'evenNumber' }));
  const columns = [...DATE_COLUMNS, ...termColumns, CREDIT_COLUMN];
  return omitUnusedCredit(context, { title, columns, rows: [row] });
}

export function buildVesselTable(context: TableContext): Table {
  const totals = listVesselTotals(context.report);
  const particularLabels = ['Official number', 'Tonnage', 'Horsepower'];
  return omitUnusedCredit(context, {
    title: 'Vessels',
    columns: [
      ...SERVICE_COLUMNS,
      ...particularLabels.map((label) => ({ label })),
      DAYS_COLUMN,
      CREDIT_COLUMN,
    ],
    rows: (totals.some(({ service }) => service) ? totals : []).map((total) => {
      const vessel = findVessel(context.log, total.service);
      return [
        ...listServiceCells(context, total.service),
        vessel?.officialNumber ?? '',
        vessel?.tonnage ?? '',
        vessel?.horsepower ?? '',
        total.dayCount,
        total.credit,
      ];
    }),
  });
}

export function buildLetterTable(context: TableContext): Table {
  return {
    title: 'Company letters',
    columns: [
      ...DATE_COLUMNS,
      { label: 'Company' },
      ...SERVICE_COLUMNS,
      { label: 'Days in letter', kind: 'number' },
      { label: 'Days counted', kind: 'number' },
    ],
    rows: context.report.letters.map(({ from, to, letter, dayCount }) => [
      context.formatDay(from),
      context.formatDay(to),
      letter.company,
      ...listServiceCells(context, letter.service),
      letter.days,
      dayCount,
    ]),
  };
}

export function buildIntervalTable(context: TableContext): Table {
  return omitUnusedCredit(context, {
    title: 'Dates of service',
    columns: [...DATE_COLUMNS, ...SERVICE_COLUMNS, DAYS_COLUMN, CREDIT_COLUMN],
    rows: context.report.intervals.map((interval) => [
      context.formatDay(interval.from),
      context.formatDay(interval.to),
      ...listServiceCells(context, interval.service),
      countDays(interval),
      countDays(interval) * getDayCredit(interval.service),
    ]),
  });
}

export function buildAdjustmentTable(context: TableContext): Table {
  return {
    title: 'Adjustments',
    columns: [
      { label: 'Date', kind: 'date' },
      { label: 'Reason' },
      { label: 'Vessel' },
      DAYS_COLUMN,
    ],
    rows: context.report.adjustments.map(({ day, adjustment }) => [
      context.formatDay(day),
      adjustment.reason,
      findVesselLabel(context.log, adjustment.service) ?? context.fallbackVesselName,
      adjustment.days,
    ]),
  };
}

/** Has one row per year. A month that is unknown or outside the range has an empty cell. */
export function buildMonthTable({ report }: TableContext): Table {
  const getCell = (period?: { dayCount: number; isUnknown: boolean }) =>
    !period || period.isUnknown ? '' : period.dayCount;
  const labels = [...MONTH_NAMES.map((name) => name.slice(0, 3)), 'Total'];
  return {
    title: 'Monthly totals',
    columns: [{ label: 'Year' }, ...labels.map((label): Column => ({ label, kind: 'evenNumber' }))],
    rows: groupMonthsByYear(report.months).map((group) => [
      String(group.year),
      ...MONTH_NAMES.map((_, index) =>
        getCell(group.months.find(({ from }) => getDateParts(from).month === index + 1)),
      ),
      getCell(group),
    ]),
  };
}
