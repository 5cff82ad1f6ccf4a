import { groupItems } from '@/lib/grouping';
import { buildPrintPage, html, type SafeHtml } from '@/lib/html';
import { MONTH_NAMES } from '@/registry/calendarNames';
import { ROUTE_PRESETS, type Waters } from '@/registry/seaService';

import { getDateParts, type DayRange } from '../dates';
import { ValidationError } from '../errors';
import { formatCount, type Formatters } from '../formatting';
import { describeUnknownRanges } from './coverage';
import { renderFields, TABLE_STYLES } from './printTables';
import { LETTER_SPREAD_NOTE } from './recordExport';
import {
  buildServiceReport,
  formatTotal,
  requirePastRange,
  type ServiceQuery,
  type ServiceReport,
} from './report';
import { getServiceTextKey, type ServiceTextField } from './serviceHistory';
import type { ServiceLog } from './serviceLog';
import {
  listServedVessels,
  listVesselTotals,
  sumDayCounts,
  type VesselTotal,
} from './vesselTotals';
import type { Vessel } from '../records/seaService';
import type { Mariner } from '../records/settings';

const TITLE = 'Worksheet for form CG-719S';
const DISCLAIMER =
  'This is not the form, and can’t be sent in its place. Copy its figures to the current CG-719S, one form for each vessel under 200 gross register tons.';
const STYLES = html`<style>
  section + section { break-before: page; }
  section h2 { margin-top: 10pt; }
  section th, section td { padding: 2pt 4pt; }
  .fields.months th { width: 20%; }
  .months span { display: inline-block; width: 64pt; }
  .note { font-size: 9pt; }
</style>`;

/** Returns null unless `route` names waters of exactly one kind. */
function findWaters(route: string | null | undefined): Waters | null {
  const key = getServiceTextKey(route);
  const [first, ...others] = ROUTE_PRESETS.filter(({ name }) =>
    key.includes(getServiceTextKey(name)),
  );
  return first && others.every(({ waters }) => waters === first.waters) ? first.waters : null;
}

/** Lists each position or route, with its days unless it accounts for all of them. */
function describeValues(totals: readonly VesselTotal[], field: ServiceTextField): string {
  const groups = [...groupItems(totals, ({ service }) => getServiceTextKey(service?.[field]))];
  return groups
    .filter(([key]) => key !== '')
    .map(([, group]) => {
      const value = group[0]!.service![field];
      return groups.length > 1 ? `${value} (${formatCount(sumDayCounts(group), 'day')})` : value;
    })
    .join('; ');
}

function renderMonths({ months }: ServiceReport): SafeHtml {
  const servedMonths = months.filter(({ dayCount }) => dayCount !== 0);
  const monthsByNumber = groupItems(servedMonths, ({ from }) => getDateParts(from).month);
  const rows = MONTH_NAMES.map((name, index) => {
    const entries = (monthsByNumber.get(index + 1) ?? []).map(
      ({ from, dayCount }) => html`<span>${getDateParts(from).year}: <b>${dayCount}</b></span>`,
    );
    return html`<tr><th>${name}</th><td>${entries}</td></tr>`;
  });
  return html`<h2>Days by month and year</h2><table class="fields months">${rows}</table>`;
}

function renderSheet(
  vessel: Vessel,
  report: ServiceReport,
  request: Mariner & { range: DayRange },
  formatters: Formatters,
): SafeHtml {
  const totals = listVesselTotals(report);
  const totalsByWaters = groupItems(totals, ({ service }) => findWaters(service?.route));
  const countDaysOn = (waters: Waters | null) => sumDayCounts(totalsByWaters.get(waters) ?? []);
  const unclassifiedCount = countDaysOn(null);
  const getWatersValue = (waters: Waters) => countDaysOn(waters) || (unclassifiedCount ? null : 0);
  const twelveHourDayCount = totals.reduce((sum, total) => sum + total.twelveHourDayCount, 0);
  const notes = [
    twelveHourDayCount > 0 && `Logged as twelve-hour days: ${twelveHourDayCount}.`,
    unclassifiedCount !== 0 &&
      `For ${formatCount(unclassifiedCount, 'day')}, the route doesn’t say which waters; add them to the last three boxes by hand.`,
    report.letters.length > 0 && LETTER_SPREAD_NOTE,
    describeUnknownRanges(report.unknownRanges, formatters, Infinity),
  ];

  return html`<section>
    <h1>${TITLE}</h1>
    <p><b>${DISCLAIMER}</b> It covers ${formatters.formatRange(request.range)}.</p>
    ${renderFields('Applicant and vessel', [
      ['Name', request.marinerName],
      ['Reference number', request.marinerReferenceNumber],
      ['Vessel name', vessel.name],
      ['Official number', vessel.officialNumber],
      ['Gross tons', vessel.tonnage],
      ['Length', vessel.length],
      ['Width', vessel.width],
      ['Depth', vessel.depth],
      ['Propulsion', vessel.propulsion],
      ['Served as', describeValues(totals, 'position')],
      ['Bodies of water', describeValues(totals, 'route')],
    ])}
    ${renderMonths(report)}
    ${renderFields(`Totals for ${vessel.name}`, [
      ['Days served on this vessel', formatTotal(report.total, report.isApproximate)],
      ['Average hours underway a day', twelveHourDayCount === report.total ? 12 : null],
      ['Average distance offshore'],
      ['Days on the Great Lakes', getWatersValue('greatLakes')],
      ['Days shoreward of the boundary line', getWatersValue('shoreward')],
      ['Days seaward of the boundary line', getWatersValue('seaward')],
    ])}
    <p class="note">${notes.filter(Boolean).join(' ')}</p>
  </section>`;
}

/** Builds one page for each vessel that has days in `request`, up to today. */
export function buildWorksheets(
  log: ServiceLog,
  request: ServiceQuery & Mariner,
  formatters: Formatters,
): SafeHtml {
  const query = { ...request, range: requirePastRange(request) };
  const vessels = listServedVessels(log, listVesselTotals(buildServiceReport(log, query)));
  if (vessels.length === 0) throw new ValidationError('No boat has days in those dates.');
  const sheets = vessels.map((vessel) => {
    const report = buildServiceReport(log, { ...query, vesselId: vessel.id });
    return renderSheet(vessel, report, query, formatters);
  });
  return buildPrintPage(TITLE, html`${TABLE_STYLES}${STYLES}${sheets}`);
}
