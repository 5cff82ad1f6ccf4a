import { z } from 'zod/v3';

import { toDayNumber, toIsoDate, type DayNumber, type IsoDate } from '../dates';
import type { Locale } from '../locale';
import { parseDate } from './parseDate';
import {
  parseAmount,
  parseInteger,
  parsePercent,
  parseWholeDays,
  type AmountUnit,
} from './parseNumber';
import type { ParseResult } from './parseResult';
import { parseTime } from './parseTime';
import { moneySchema, percentSchema, shortTextSchema } from '../records/primitives';

/** A schema from typed text to `Output`. */
type TextSchema<Output> = z.ZodType<Output, z.ZodTypeDef, string>;

export interface FieldSchemas {
  date: TextSchema<IsoDate>;
  /** The end of a range that starts on `from`. It may leave out the year. */
  createEndDate(from: IsoDate | undefined): TextSchema<IsoDate>;
  time: TextSchema<string>;
  integer: TextSchema<number>;
  /** A count of days, whose fraction is dropped. */
  wholeDays: TextSchema<{ dayCount: number; isRounded: boolean }>;
  amount: TextSchema<string>;
  /** Like `amount`, but each accepts its own suffix, as in `325/day`. */
  amountPer: Record<AmountUnit, TextSchema<string>>;
  percent: TextSchema<string>;
}

function createTextSchema<Value>(
  parseText: (text: string) => ParseResult<Value>,
): TextSchema<Value> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: result.error, fatal: true });
    return z.NEVER;
  });
}

/** Outputs null for blank text, and applies `schema` to any other text. */
export function allowBlank<Output>(schema: TextSchema<Output>): TextSchema<Output | null> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

/** Returns schemas from typed text to record values. Pipe `integer` into the record's own schema. */
export function createFieldSchemas(locale: Locale, today: DayNumber): FieldSchemas {
  const createDateSchema = (from?: IsoDate) =>
    createTextSchema((text) =>
      parseDate(
        text,
        locale.dateOrder,
        today,
        typeof from === 'string' ? toDayNumber(from) : undefined,
      ),
    ).transform(toIsoDate);
  const createAmountSchema = (unit?: AmountUnit) =>
    createTextSchema((text) => parseAmount(text, locale, unit)).pipe(moneySchema);
  return {
    date: createDateSchema(),
    createEndDate: createDateSchema,
    time: createTextSchema(parseTime),
    integer: createTextSchema((text) => parseInteger(text, locale)),
    wholeDays: createTextSchema((text) => parseWholeDays(text, locale)),
    amount: createAmountSchema(),
    amountPer: {
      day: createAmountSchema('day'),
      year: createAmountSchema('year'),
      check: createAmountSchema('check'),
    },
    percent: createTextSchema(parsePercent).pipe(percentSchema),
  };
}

/**
 * For a form whose fields apply only in some cases: call the result inside a zod transform for each
 * field that applies. A failure becomes an issue at that field, and the transform's output is unused.
 */
export function createFieldReader<Values>(values: Values, context: z.RefinementCtx) {
  return function readField<Output>(
    name: keyof Values & string,
    schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  ): Output {
    const result = schema.safeParse(values[name]);
    if (result.success) return result.data;
    context.addIssue({ code: 'custom', path: [name], message: result.error.issues[0]?.message });
    return z.NEVER;
  };
}

/** A yes-or-no question that has no default: null is unanswered. */
export const answerSchema = z
  .boolean()
  .nullable()
  .pipe(z.boolean({ message: 'Choose one.' }));

export const optionalTextSchema = allowBlank(shortTextSchema);
