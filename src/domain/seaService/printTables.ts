import { html, type SafeHtml } from '@/lib/html';

export type Cell = string | number;

export interface Column {
  label: string;
  /** Dates and numbers have a fixed width. Text and `evenNumber` columns share the rest. */
  kind?: 'date' | 'number' | 'evenNumber';
}

export interface Table {
  title: string;
  columns: Column[];
  rows: Cell[][];
}

/** A table with more rows may continue on the next page. */
const MAX_UNBROKEN_ROW_COUNT = 8;

/** A fixed layout keeps every column on the page, however long the text in a cell is. */
export const TABLE_STYLES = html`<style>
  body { overflow-wrap: break-word; }
  h2 { font-size: 12pt; margin: 14pt 0 4pt; break-after: avoid; }
  p { margin: 6pt 0; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: 9pt; }
  tr, .unbroken { break-inside: avoid; }
  th, td { padding: 3pt 4pt; border-bottom: 0.5pt solid #999; text-align: left; vertical-align: top; }
  thead th { border-bottom: 1pt solid #000; vertical-align: bottom; }
  .figures { table-layout: auto; }
  .figures td { white-space: nowrap; }
  .date { width: 66pt; }
  .number { width: 54pt; }
  .number, .evenNumber { text-align: right; }
  .fields th, .fields td { border: 0.5pt solid #999; }
  .fields th { width: 45%; font-weight: normal; background: #f2f2f2; }
</style>`;

export function renderTable({ title, columns, rows }: Table): SafeHtml {
  const headings = columns.map(({ label, kind = '' }) => html`<th class="${kind}">${label}</th>`);
  const renderCell = (cell: Cell, index: number) =>
    html`<td class="${columns[index]?.kind ?? ''}">${cell}</td>`;
  const hasText = columns.some(({ kind }) => !kind);
  return html`<div class="${rows.length <= MAX_UNBROKEN_ROW_COUNT ? 'unbroken' : ''}">
    <h2>${title}</h2>
    <table class="${hasText ? '' : 'figures'}">
      <thead><tr>${headings}</tr></thead>
      <tbody>${rows.map((row) => html`<tr>${row.map(renderCell)}</tr>`)}</tbody>
    </table>
  </div>`;
}

/** Renders labelled values. A missing value leaves a box to fill in by hand. */
export function renderFields(
  title: string,
  fields: [label: string, value?: Cell | null][],
): SafeHtml {
  const rows = fields.map(
    ([label, value]) => html`<tr><th>${label}</th><td>${value ?? ''}</td></tr>`,
  );
  return html`<div class="unbroken"><h2>${title}</h2><table class="fields">${rows}</table></div>`;
}
