import Papa from 'papaparse';

/** Matches a cell that a spreadsheet would evaluate. A plain negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r])/;
/**
 * Matches a separator inside a cell that a formula follows. A spreadsheet that splits on semicolons
 * or tabs ignores the quotes of a comma-separated cell, so it starts a new cell there.
 */
const INNER_FORMULA_PATTERN = /[;\t\r\n](?=[\s"]*[=+\-@＝＋－＠])/g;

function escapeInnerFormulas(cell: string | number): string | number {
  return typeof cell === 'string' ? cell.replace(INNER_FORMULA_PATTERN, "$&'") : cell;
}

/** Serializes `rows` with formulas escaped. The byte-order mark makes Excel decode it as UTF-8. */
export function serializeCsv(rows: (string | number)[][]): string {
  const escapedRows = rows.map((row) => row.map(escapeInnerFormulas));
  return `\uFEFF${Papa.unparse(escapedRows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
