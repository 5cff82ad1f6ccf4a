import Papa from 'papaparse';

/** Matches a cell that a spreadsheet would evaluate. A plain negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Serializes `rows` with formulas escaped. The byte-order mark makes Excel decode it as UTF-8. */
export function serializeCsv(rows: (string | number)[][]): string {
  return `\uFEFF${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
