import { z } from 'zod/v3';

import type { FormOf } from '@/components/form/useRecordForm';
import { countDays, toDayNumber, toDayRange, toIsoDate } from '@/domain/dates';
import type { Formatters } from '@/domain/formatting';
import { createFieldReader, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { findPayCalendarError } from '@/domain/pay/calendarRules';
import {
  buildCycleFromAnswers,
  findHolidayAfter,
  type PaydayAnswers,
} from '@/domain/pay/paydayAnswers';
import { FIXED_PERIOD_DAYS, LAST_DAY_OF_MONTH } from '@/domain/pay/periods';
import { payCycleSchema } from '@/domain/records/pay';

import { createTimingSchema } from './TimingFields';

const DAY_OF_MONTH_MESSAGE = 'Enter a day from 1 to 31.';
const HALF_MONTH_DAYS = { min: 4, max: 27 };

/** Reads "15", "15th" or "last day". */
export const dayOfMonthSchema = z
  .string()
  .transform((text) =>
    /^\s*last( day)?\s*$/i.test(text)
      ? LAST_DAY_OF_MONTH
      : Number(/^\s*(\d\d?)(st|nd|rd|th)?\s*$/i.exec(text)?.[1]),
  )
  .refine((day) => day >= 1 && day <= LAST_DAY_OF_MONTH, DAY_OF_MONTH_MESSAGE);

function createAnswersSchema(fields: FieldSchemas) {
  return z
    .object({
      frequency: payCycleSchema.shape.frequency,
      payday: z.string(),
      isPaydayMoved: z.boolean(),
      periodStart: z.string(),
      periodEnd: z.string(),
      usualDay: z.string(),
      secondUsualDay: z.string(),
    })
    .transform((values, context): PaydayAnswers => {
      const readField = createFieldReader(values, context);
      const { frequency } = values;
      const payday = readField('payday', fields.date);
      const periodEnd = readField('periodEnd', fields.date);
      const answers = { frequency, payday, periodStart: null, periodEnd, usualDays: [] };
      if (FIXED_PERIOD_DAYS[frequency]) {
        const isMoved = values.isPaydayMoved && payday !== z.NEVER;
        const holiday = isMoved ? findHolidayAfter(toDayNumber(payday)) : null;
        return holiday === null ? answers : { ...answers, payday: toIsoDate(holiday) };
      }
      const usualDay = readField('usualDay', dayOfMonthSchema);
      if (frequency === 'monthly') return { ...answers, usualDays: [usualDay] };
      return {
        ...answers,
        periodStart: readField('periodStart', fields.date),
        usualDays: [usualDay, readField('secondUsualDay', dayOfMonthSchema)],
      };
    });
}

function toCycle(answers: PaydayAnswers, context: z.RefinementCtx) {
  function rejectField(field: string, message: string) {
    context.addIssue({ code: 'custom', path: [field], message });
    return z.NEVER;
  }

  if (answers.periodStart) {
    const dayCount = countDays(toDayRange(answers.periodStart, answers.periodEnd));
    if (dayCount < HALF_MONTH_DAYS.min || dayCount > HALF_MONTH_DAYS.max) {
      return rejectField('periodEnd', 'It must be about half a month after the first day.');
    }
  }
  const cycle = buildCycleFromAnswers(answers);
  if (!cycle) return rejectField('payday', 'That isn’t within three days of a usual payday.');
  const error = findPayCalendarError(cycle);
  if (!error) return { cycle };
  const formFields = {
    firstPayday: 'payday',
    secondPayday: 'secondUsualDay',
    secondPeriodAnchor: 'periodEnd',
  };
  return rejectField(formFields[error.field], error.message);
}

export function createPaydaysSchema(fields: FieldSchemas) {
  const optionsSchema = z.object({
    movesToBusinessDay: z.boolean(),
    countsBack: z.boolean(),
    // These two apply only to some calendars, so the form checks them when it builds its action.
    earlierDays: z.enum(['sameRotation', 'newJob', 'unknown']).nullable(),
    firstDay: z.string(),
  });
  return createAnswersSchema(fields)
    .transform(toCycle)
    .and(optionsSchema)
    .and(createTimingSchema(fields));
}

export type PaydaysFormState = FormOf<typeof createPaydaysSchema>;
export type PaydaysOutput = z.output<ReturnType<typeof createPaydaysSchema>>;

export function toAnswerValues(answers: PaydayAnswers | undefined, { formatIsoDate }: Formatters) {
  return {
    frequency: answers?.frequency ?? 'biweekly',
    payday: formatIsoDate(answers?.payday),
    isPaydayMoved: false,
    periodStart: formatIsoDate(answers?.periodStart),
    periodEnd: formatIsoDate(answers?.periodEnd),
    usualDay: String(answers?.usualDays[0] ?? ''),
    secondUsualDay: String(answers?.usualDays[1] ?? ''),
  } satisfies Partial<PaydaysFormState['values']>;
}
