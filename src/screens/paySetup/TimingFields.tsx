import { router } from 'expo-router';
import HistoryIcon from 'lucide-react-native/icons/history';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { z } from 'zod/v3';

import { DateField } from '@/components/form/DateField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { toIsoDate, type IsoDate } from '@/domain/dates';
import { allowBlank, createFieldReader, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { findEntryAt, sortHistory, type HistoryEntry } from '@/domain/pay/history';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import type { getHistoryHref } from './navigation';

const TIMING_OPTIONS = [
  { value: false, label: 'From now on' },
  { value: true, label: 'Correct the past' },
];

interface TimingValues {
  isCorrection: boolean;
  from: string;
}

/** A change needs a date. A correction without one applies from the start of the job. */
export function createTimingSchema(fields: FieldSchemas) {
  return z.object({ isCorrection: z.boolean(), from: z.string() }).transform((values, context) => {
    const dateSchema = values.isCorrection ? allowBlank(fields.date) : fields.date;
    return { ...values, from: createFieldReader(values, context)('from', dateSchema) };
  });
}

/** Returns a function that gives the values for correcting the entry from `entryFrom`, or for a change. */
export function useTimingValues(entryFrom: IsoDate | null | undefined) {
  const today = useAppState(selectToday);
  const { formatDate, formatIsoDate } = useAppState(selectFormatters);
  return (isCorrection: boolean): TimingValues => ({
    isCorrection,
    from: isCorrection ? formatIsoDate(entryFrom) : formatDate(today),
  });
}

/**
 * Returns `requested`, else the entry in force, else the first one. It is read once, so that midnight
 * cannot change which entry a form edits. A history that has not started `isPlanned`: it has no past.
 */
export function useOpenedEntry<Entry extends HistoryEntry>(history: Entry[], requested?: Entry) {
  const today = useAppState(selectToday);
  const [opened] = useState(() => {
    const current = findEntryAt(history, toIsoDate(today));
    const entry = requested ?? current ?? sortHistory(history).at(0);
    return { entry, isPlanned: !!entry && !current };
  });
  return opened;
}

/** Returns the date field of a record that applies by payday. */
export function getPaydayDateField(isEntry: boolean, isCorrection: boolean) {
  if (isEntry) return { label: 'Starting', hint: 'Leave it empty to start with your first check.' };
  return isCorrection ? null : { label: 'Starting', hint: 'Checks paid before this day stay.' };
}

interface TimingFieldsProps {
  form: {
    values: TimingValues;
    errors: FieldErrors<TimingValues>;
    setField(name: 'from', value: string): void;
    setField(name: 'isCorrection', value: boolean): void;
  };
  /** True if the form corrects one entry of a history, so that there is nothing to choose. */
  isEntry: boolean;
  entryFrom: IsoDate | null | undefined;
  /** Set if there is a history, from which the user must pick the entry to correct. */
  historyHref: ReturnType<typeof getHistoryHref> | null;
  dateField: { label: string; hint?: string } | null;
}

/** Asks whether a form makes a change from a date, or corrects the past. */
export function TimingFields({
  form,
  isEntry,
  entryFrom,
  historyHref,
  dateField,
}: TimingFieldsProps) {
  const getTimingValues = useTimingValues(entryFrom);
  const dateInput = dateField && (
    <DateField
      {...dateField}
      value={form.values.from}
      error={form.errors.from?.message}
      onChangeText={(text) => form.setField('from', text)}
    />
  );
  if (isEntry) return dateInput;

  function changeTiming(isCorrection: boolean) {
    form.setField('isCorrection', isCorrection);
    form.setField('from', getTimingValues(isCorrection).from);
  }

  return (
    <Card>
      {!historyHref && (
        <ChoiceField
          label="When it applies"
          options={TIMING_OPTIONS}
          value={form.values.isCorrection}
          onChange={changeTiming}
        />
      )}
      {dateInput}
      {historyHref && (
        <Button
          label="Correct the past"
          icon={HistoryIcon}
          onPress={() => router.replace(historyHref)}
        />
      )}
    </Card>
  );
}
