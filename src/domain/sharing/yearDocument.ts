import { buildPrintDocument, html, type SafeHtml } from '@/lib/html';
import { WEEKDAY_NAMES } from '@/registry/calendarNames';

import { createDay, getYearRange, type DayNumber } from '../dates';
import type { Formatters } from '../formatting';
import { buildMonthGrid, listWeekdays } from '../monthGrid';
import { getLocation } from '../schedule/dayKinds';
import { listDayStatuses, type Schedule } from '../schedule/schedule';

interface YearDocumentInput {
  schedule: Schedule;
  year: number;
  /** Printed on the page, so that a reader can tell the newer of two. */
  today: DayNumber;
  firstWeekday: number;
  formatters: Formatters;
}

/** Days aboard are bold and ruled as well as shaded, so they survive a printer that omits fills. */
const STYLES = html`<style>
  .year { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8pt 16pt; margin-top: 10pt; }
  .month { display: grid; grid-template-columns: repeat(7, 1fr); grid-auto-rows: 16.5pt; row-gap: 2pt; }
  .month div { text-align: center; line-height: 14.5pt; font-size: 10pt; border: solid transparent; border-width: 1pt 0; }
  h2 { font-size: 11pt; margin: 0 0 3pt; }
  .month .aboard, .key.aboard { background: #d4d4d4; border-color: #000; font-weight: 700; }
  .month .none, .key.none { color: #666; font-style: italic; text-decoration: line-through; }
  .month .weekday { font-size: 7pt; }
  .key { padding: 1pt 8pt; border: solid transparent; border-width: 1pt 0; }
  .made { float: right; }
</style>`;

function renderMonth(
  day: DayNumber,
  { schedule, firstWeekday, formatters }: YearDocumentInput,
): SafeHtml {
  const { range, leadingCellCount } = buildMonthGrid(day, firstWeekday);
  const cells = [
    ...listWeekdays(firstWeekday).map(
      (weekday) => html`<div class="weekday">${WEEKDAY_NAMES[weekday]!.slice(0, 2)}</div>`,
    ),
    ...Array.from({ length: leadingCellCount }, () => html`<div></div>`),
    ...listDayStatuses(schedule, range).map(
      (status, index) => html`<div class="${getLocation(status) ?? 'none'}">${index + 1}</div>`,
    ),
  ];
  return html`<section><h2>${formatters.formatDate(day, 'monthYear')}</h2><div class="month">${cells}</div></section>`;
}

/** Returns a one-page calendar of `year` that shows only days aboard and days at home. */
export function buildYearDocument(input: YearDocumentInput): SafeHtml {
  const { schedule, year, today, formatters } = input;
  const months = Array.from({ length: 12 }, (_, index) =>
    renderMonth(createDay(year, index + 1, 1), input),
  );
  const hasUnscheduledDays = listDayStatuses(schedule, getYearRange(year)).includes('none');
  return buildPrintDocument(
    `Hitch schedule, ${year}`,
    html`${STYLES}
      <p>
        <span class="key aboard">On the boat</span> <span class="key">Unmarked: at home</span>
        ${hasUnscheduledDays ? html`<span class="key none">No schedule</span>` : ''}
        <span class="made">Made ${formatters.formatDate(today)}</span>
      </p>
      <div class="year">${months}</div>`,
  );
}
