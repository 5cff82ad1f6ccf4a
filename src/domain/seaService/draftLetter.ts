import { buildPrintPage, html, type SafeHtml } from '@/lib/html';

import { intersectRanges, type DayNumber, type DayRange } from '../dates';
import { ValidationError } from '../errors';
import { formatCount, type Formatters } from '../formatting';
import { findJobServiceRange } from './letterSuggestion';
import { renderFields, renderTable, TABLE_STYLES } from './printTables';
import { buildAdjustmentTable, buildIntervalTable } from './recordTables';
import { buildServiceReport } from './report';
import { findVessel, type ServiceLog } from './serviceLog';
import { listVesselTotals, type VesselTotal } from './vesselTotals';
import type { Mariner } from '../records/settings';

const TITLE = 'Letter of sea service';
const BLANK = html`<span class="blank"></span>`;
const STYLES = html`<style>
  .letterhead { height: 96pt; }
  .blank { display: inline-block; width: 150pt; border-bottom: 0.5pt solid #000; }
  .signature { display: flex; flex-wrap: wrap; justify-content: space-between; font-size: 9pt; }
  .signature div { width: 47%; margin-top: 34pt; border-top: 0.5pt solid #000; }
  .attachment { break-before: page; }
</style>`;

export interface DraftLetterQuery {
  jobId: string | undefined;
  range: DayRange;
  today: DayNumber;
}

/** Returns the service that the job's office can attest, up to today. Null if there is none. */
export function buildJobService(log: ServiceLog, query: DraftLetterQuery) {
  const { jobId, today } = query;
  const jobRange = findJobServiceRange(log, jobId, today);
  const range = jobRange && intersectRanges(jobRange, query.range);
  if (!range) return null;
  const report = buildServiceReport(log, { range, vesselName: '', today, omitsOtherService: true });
  return report.intervals.length > 0 ? { range, report, totals: listVesselTotals(report) } : null;
}

function renderVessel(log: ServiceLog, total: VesselTotal, { formatRange }: Formatters) {
  const vessel = findVessel(log, total.service);
  return renderFields(formatRange(total), [
    ['Vessel name', vessel?.name],
    ['Official number', vessel?.officialNumber],
    ['Gross tonnage', vessel?.tonnage],
    ['Propulsion power (horsepower)', vessel?.horsepower],
    ['Mode of propulsion', vessel?.propulsion],
    ['Position', total.service?.position],
    ['Route', total.service?.route],
    ['Days served', total.dayCount],
    ['Of those, twelve-hour days', total.service ? total.twelveHourDayCount : null],
  ]);
}

/** Builds a letter with the items of 46 CFR 10.232(a), for the office to check, complete and sign. */
export function buildDraftLetter(
  log: ServiceLog,
  request: DraftLetterQuery & Mariner & { company: string },
  formatters: Formatters,
): SafeHtml {
  const service = buildJobService(log, request);
  if (!service) throw new ValidationError('You served no days at this job in those dates.');
  const { range, report, totals } = service;
  const formatDay = (day: DayNumber) => formatters.formatDate(day);
  const context = { log, report, formatDay, fallbackVesselName: '', hasCredit: false };
  const attachments = [buildIntervalTable(context), buildAdjustmentTable(context)];
  const name = request.marinerName || BLANK;
  const subject = html`<p><b>Mariner:</b> ${name}<br />
    <b>Reference number:</b> ${request.marinerReferenceNumber || BLANK}</p>`;

  return buildPrintPage(
    TITLE,
    html`${TABLE_STYLES}${STYLES}
      <div class="letterhead"></div>
      <h1>${TITLE}</h1>
      <p>To the U.S. Coast Guard, National Maritime Center</p>
      ${subject}
      <p>
        This letter certifies that ${name} served ${formatCount(report.total, 'day')} with
        ${request.company.trim() || BLANK} from ${formatDay(range.from)} to ${formatDay(range.to)},
        as set out below. The dates of service are attached.
      </p>
      ${totals.map((total) => renderVessel(log, total, formatters))}
      <div class="unbroken">
        <p>I certify that the service of ${name} stated in this letter agrees with the company’s records.</p>
        <div class="signature">
          <div>Signature</div><div>Date</div>
          <div>Printed name and title</div><div>Phone or email</div>
        </div>
      </div>
      <div class="attachment">
        <h1>Attachment</h1>
        ${subject}
        ${attachments.filter(({ rows }) => rows.length > 0).map(renderTable)}
      </div>`,
  );
}
