/** The result of parsing typed text. `error` is user-facing. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; error: string };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { ok: true, value };
}

export function rejectInput(error: string): ParseResult<never> {
  return { ok: false, error };
}

/** Maps full-width characters and Unicode dashes to ASCII, and removes invisible characters. */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200B-\u200F\u202A-\u202E\uFEFF]/g, '')
    .trim();
}
