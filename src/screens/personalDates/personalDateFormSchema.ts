import { z } from 'zod/v3';

import { getDateParts, type DayNumber } from '@/domain/dates';
import { createFieldReader } from '@/domain/input/fieldSchemas';
import { parseDate, parseYearlyDate } from '@/domain/input/parseDate';
import { acceptValue, rejectInput, type ParseResult } from '@/domain/input/parseResult';
import type { DateOrder } from '@/domain/locale';
import { personalDateSchema, type PersonalDateFields } from '@/domain/records/personalDates';

interface PersonalDateValues {
  name: string;
  date: string;
  isYearly: boolean;
}

function parseDateFields(
  { date, isYearly }: PersonalDateValues,
  order: DateOrder,
  today: DayNumber,
): ParseResult<PersonalDateFields> {
  const yearly = parseYearlyDate(date, order, today);
  if (isYearly) return yearly;

  const once = parseDate(date, order, today);
  if (!once.ok) {
    return yearly.ok ? rejectInput(`${once.error} If it repeats, choose “Every year”.`) : once;
  }
  const { year, month, dayOfMonth } = getDateParts(once.value);
  return acceptValue({ year, month, dayOfMonth, firstYear: null });
}

export function createPersonalDateSchema(order: DateOrder, today: DayNumber) {
  return z
    .object({ name: z.string(), date: z.string(), isYearly: z.boolean() })
    .transform((values, context) => {
      const readField = createFieldReader(values, context);
      const name = readField('name', personalDateSchema.innerType().shape.name);
      const dateFields = parseDateFields(values, order, today);
      if (dateFields.ok) return { name, ...dateFields.value };
      context.addIssue({ code: 'custom', path: ['date'], message: dateFields.error });
      return z.NEVER;
    });
}
