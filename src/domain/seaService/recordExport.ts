import { serializeCsv } from '@/lib/csv';
import { buildPrintDocument, html, type SafeHtml } from '@/lib/html';
import { MONTH_NAMES } from '@/registry/calendarNames';

import { countDays, getDateParts, toIsoDate, type DayNumber } from '../dates';
import { ValidationError } from '../errors';
import type { Formatters } from '../formatting';
import {
  buildServiceReport,
  groupMonthsByYear,
  listSumTerms,
  type ServiceQuery,
  type ServiceReport,
} from './report';
import { findVessel, getDayCredit, type ServiceLog } from './serviceLog';
import { listVesselTotals } from './vesselTotals';
import type { Service } from '../records/service';

const TITLE = 'Mariner’s own record of sea service';
const DISCLAIMER =
  'Kept by the mariner. This is not a company letter or a certificate of discharge. The Coast Guard decides what service counts.';

type Cell = string | number;

interface Table {
  title: string;
  columns: string[];
  rows: Cell[][];
}

/** Returns one row per year, with an empty cell for each month outside the range. */
function listYearRows(report: ServiceReport): Cell[][] {
  return groupMonthsByYear(report.months).map(({ year, months, dayCount }) => [
    String(year),
    ...MONTH_NAMES.map(
      (_, index) =>
        months.find(({ from }) => getDateParts(from).month === index + 1)?.dayCount ?? '',
    ),
    dayCount,
  ]);
}

/** Builds the content that the PDF and the CSV share. It excludes every day after today. */
function buildTables(
  log: ServiceLog,
  query: ServiceQuery,
  formatDay: (day: DayNumber) => string,
): Table[] {
  const range = { from: query.range.from, to: Math.min(query.range.to, query.today) };
  if (range.from > range.to) {
    throw new ValidationError('A record holds only days up to today, and this range starts later.');
  }
  const report = buildServiceReport(log, { ...query, range });
  const label = query.vesselName.trim();
  const vesselTotals = listVesselTotals(report);
  const withCredit = <Value extends Cell>(cell: Value) =>
    report.credit === report.total ? [] : [cell];
  const getVesselName = (service: Service | null) =>
    findVessel(log, service)?.name ?? (label || 'Not recorded');
  const getVesselCells = (service: Service | null) => [
    getVesselName(service),
    service?.position ?? '',
  ];
  const sumTerms = listSumTerms(report);

  const tables: Table[] = [
    {
      title: label ? `Summary: ${label}` : 'Summary',
      columns: [
        'From',
        'To',
        ...sumTerms.map((term) => term.label),
        'Days served',
        ...withCredit('Estimated credit'),
      ],
      rows: [
        [
          formatDay(range.from),
          formatDay(range.to),
          ...sumTerms.map(({ dayCount }) => dayCount),
          report.total,
          ...withCredit(report.credit),
        ],
      ],
    },
    {
      title: 'Vessels',
      columns: [
        'Vessel',
        'Position',
        'Official number',
        'Tonnage',
        'Horsepower',
        'Route',
        'Days',
        ...withCredit('Estimated credit'),
      ],
      rows: (vesselTotals.some(({ service }) => service) ? vesselTotals : []).map(
        ({ service, dayCount, credit }) => [
          ...getVesselCells(service),
          findVessel(log, service)?.officialNumber ?? '',
          findVessel(log, service)?.tonnage ?? '',
          findVessel(log, service)?.horsepower ?? '',
          service?.route ?? '',
          dayCount,
          ...withCredit(credit),
        ],
      ),
    },
    {
      title: 'Service',
      columns: ['From', 'To', 'Vessel', 'Position', 'Days', ...withCredit('Estimated credit')],
      rows: report.intervals.map((interval) => [
        formatDay(interval.from),
        formatDay(interval.to),
        ...getVesselCells(interval.service),
        countDays(interval),
        ...withCredit(countDays(interval) * getDayCredit(interval.service)),
      ]),
    },
    {
      title: 'Adjustments',
      columns: ['Date', 'Reason', 'Vessel', 'Days'],
      rows: report.adjustments.map(({ day, adjustment }) => [
        formatDay(day),
        adjustment.reason,
        getVesselName(adjustment.service),
        adjustment.days,
      ]),
    },
    {
      title: 'Monthly totals',
      columns: ['Year', ...MONTH_NAMES.map((name) => name.slice(0, 3)), 'Total'],
      rows: listYearRows(report),
    },
  ];
  return tables.filter((table) => table.rows.length > 0);
}

export function buildServiceCsv(log: ServiceLog, query: ServiceQuery): string {
  const tables = buildTables(log, query, toIsoDate);
  return serializeCsv([
    [TITLE],
    [DISCLAIMER],
    ...tables.flatMap(({ title, columns, rows }) => [[], [title], columns, ...rows]),
  ]);
}

const STYLES = html`<style>
  h2 { font-size: 12pt; margin: 16pt 0 4pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; font-size: 9pt; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 5pt; border-bottom: 0.5pt solid #999; text-align: left; vertical-align: top; }
  th { border-bottom: 1pt solid #000; vertical-align: bottom; }
  td { max-width: 170pt; overflow-wrap: break-word; }
  .number { text-align: right; }
</style>`;

function renderTable({ title, columns, rows }: Table): SafeHtml {
  const isNumeric = columns.map((_, index) => rows.some((row) => typeof row[index] === 'number'));
  const getCellClass = (index: number) => (isNumeric[index] ? 'number' : '');
  const headings = columns.map(
    (column, index) => html`<th class="${getCellClass(index)}">${column}</th>`,
  );
  const renderCell = (cell: Cell, index: number) =>
    html`<td class="${getCellClass(index)}">${cell}</td>`;
  return html`<h2>${title}</h2>
    <table>
      <thead><tr>${headings}</tr></thead>
      <tbody>${rows.map((row) => html`<tr>${row.map(renderCell)}</tr>`)}</tbody>
    </table>`;
}

export function buildServiceDocument(
  log: ServiceLog,
  query: ServiceQuery,
  { formatDate }: Formatters,
): SafeHtml {
  // Non-breaking spaces keep a date on one line.
  const tables = buildTables(log, query, (day) => formatDate(day).replaceAll(' ', '\u00A0'));
  return buildPrintDocument(
    TITLE,
    html`${STYLES}<p>${DISCLAIMER} Printed ${formatDate(query.today)}.</p>${tables.map(renderTable)}`,
  );
}
