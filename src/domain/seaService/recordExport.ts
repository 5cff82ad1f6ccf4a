import { serializeCsv } from '@/lib/csv';
import { buildPrintDocument, html, type SafeHtml } from '@/lib/html';

import { toIsoDate, type DayNumber, type DayRange } from '../dates';
import type { Formatters } from '../formatting';
import { describeUnknownRanges } from './coverage';
import { renderTable, TABLE_STYLES } from './printTables';
import {
  buildAdjustmentTable,
  buildIntervalTable,
  buildLetterTable,
  buildMonthTable,
  buildSummaryTable,
  buildVesselTable,
} from './recordTables';
import { buildServiceReport, requirePastRange, type ServiceQuery } from './report';
import type { ServiceLog } from './serviceLog';

const TITLE = 'Mariner’s own record of sea service';
const DISCLAIMER =
  'Kept by the mariner. This is not a company letter or a certificate of discharge. The Coast Guard decides what service counts.';
export const LETTER_SPREAD_NOTE =
  'A company letter’s days are spread evenly over its dates, so its monthly figures, and any total that cuts through it, are estimates.';

/** Builds the content that the PDF and the CSV share. It excludes every day after today. */
function buildRecord(log: ServiceLog, query: ServiceQuery, formatDay: (day: DayNumber) => string) {
  const range = requirePastRange(query);
  const report = buildServiceReport(log, { ...query, range });
  const hasCredit = report.credit !== report.total;
  const context = { log, report, hasCredit, formatDay, fallbackVesselName: 'Not recorded' };
  const typedName = query.vesselName.trim();
  const label = report.vesselIds?.map((id) => log.vesselLabels.get(id)).join(', ') || typedName;
  const formatRange = ({ from, to }: DayRange) => `${formatDay(from)} to ${formatDay(to)}`;
  const unknownNote = describeUnknownRanges(report.unknownRanges, { formatRange }, Infinity);

  const tables = [
    buildSummaryTable(context, range, label ? `Summary: ${label}` : 'Summary'),
    buildVesselTable(context),
    buildLetterTable(context),
    // A typed name labels the scheduled days, and not those from letters or adjustments.
    buildIntervalTable({ ...context, fallbackVesselName: typedName || context.fallbackVesselName }),
    buildAdjustmentTable(context),
    buildMonthTable(context),
  ];
  return {
    notes: [
      DISCLAIMER,
      ...(unknownNote ? [`${unknownNote} Those dates are unknown, not zero.`] : []),
      ...(report.letters.length > 0 ? [LETTER_SPREAD_NOTE] : []),
    ],
    tables: tables.filter((table) => table.rows.length > 0),
  };
}

export function buildServiceCsv(log: ServiceLog, query: ServiceQuery): string {
  const { notes, tables } = buildRecord(log, query, toIsoDate);
  return serializeCsv([
    [TITLE],
    ...notes.map((note) => [note]),
    ...tables.flatMap(({ title, columns, rows }) => [
      [],
      [title],
      columns.map(({ label }) => label),
      ...rows,
    ]),
  ]);
}

export function buildServiceDocument(
  log: ServiceLog,
  query: ServiceQuery,
  { formatDate }: Formatters,
): SafeHtml {
  const { notes, tables } = buildRecord(log, query, (day) => formatDate(day));
  const paragraphs = [`Printed ${formatDate(query.today)}.`, ...notes].map(
    (text) => html`<p>${text}</p>`,
  );
  return buildPrintDocument(TITLE, html`${TABLE_STYLES}${paragraphs}${tables.map(renderTable)}`);
}
