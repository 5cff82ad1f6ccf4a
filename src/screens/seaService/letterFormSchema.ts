import { z } from 'zod/v3';

import type { FormOf } from '@/components/form/useRecordForm';
import { countDays, toDayRange, type IsoDate } from '@/domain/dates';
import { formatCount, type Formatters } from '@/domain/formatting';
import { allowBlank, createFieldReader, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { END_BEFORE_START_MESSAGE } from '@/domain/records/primitives';
import { letterFieldsSchema } from '@/domain/records/seaService';
import type { LetterGroup } from '@/domain/seaService/letters';
import {
  getServiceValues,
  requiredServiceSchema,
  type ServiceValues,
} from '@/domain/seaService/serviceInput';

const OUTSIDE_LETTER_MESSAGE = 'This is outside the letter’s dates.';

/** A blank `from` or `to` means that of the letter. */
export function createRowValues(service: ServiceValues) {
  return { service, days: '', from: '', to: '' };
}

export function getLetterValues(group: LetterGroup, { formatDate }: Formatters) {
  return {
    company: group.company,
    from: formatDate(group.from),
    to: formatDate(group.to),
    rows: group.rows.map(({ from, to, letter }) => ({
      service: getServiceValues(letter.service),
      days: String(letter.days),
      from: from === group.from ? '' : formatDate(from),
      to: to === group.to ? '' : formatDate(to),
    })),
  };
}

type DateRange = Record<'from' | 'to', IsoDate>;

function findRowError(row: DateRange & { days: number }, letter: DateRange) {
  for (const field of ['from', 'to'] as const) {
    const isOutside = row[field] < letter.from || row[field] > letter.to;
    if (isOutside) return { field, message: OUTSIDE_LETTER_MESSAGE };
  }
  const dateCount = countDays(toDayRange(row.from, row.to));
  if (dateCount < 1) return { field: 'to', message: END_BEFORE_START_MESSAGE };
  if (row.days <= dateCount) return null;
  const message = `Those dates hold only ${formatCount(dateCount, 'day')}. Enter the days worked, before any twelve-hour credit.`;
  return { field: 'days', message };
}

export function createLetterFormSchema(fields: FieldSchemas) {
  const { company, days } = letterFieldsSchema.shape;
  const rowSchema = z.object({
    service: requiredServiceSchema,
    days: fields.wholeDays.transform(({ dayCount }) => dayCount).pipe(days),
    from: allowBlank(fields.date),
    to: z.string(),
  });

  // The end of a range may leave out the year, so it is read once the start is known.
  return z
    .object({
      company,
      from: fields.date,
      to: z.string().trim().min(1, 'Enter a date.'),
      rows: z.array(rowSchema),
    })
    .transform((values, context) => {
      const addIssue = (path: (string | number)[], message?: string) =>
        context.addIssue({ code: 'custom', path, message });
      const { from } = values;
      const to = createFieldReader(values, context)('to', fields.createEndDate(from));
      if (typeof to !== 'string') return z.NEVER;
      if (to < from) {
        addIssue(['to'], END_BEFORE_START_MESSAGE);
        return z.NEVER;
      }

      const rows = values.rows.map((input, index) => {
        const end = allowBlank(fields.createEndDate(input.from ?? from)).safeParse(input.to);
        const row = { ...input, from: input.from ?? from, to: end.data ?? to };
        const error = end.success
          ? findRowError(row, { from, to })
          : { field: 'to', message: end.error.issues[0]?.message };
        if (error) addIssue(['rows', index, error.field], error.message);
        return row;
      });
      return { company: values.company, from, to, rows };
    });
}

export type LetterFormState = FormOf<typeof createLetterFormSchema>;
