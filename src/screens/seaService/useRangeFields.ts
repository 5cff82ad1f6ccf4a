import { useState } from 'react';

import { useParsedDate } from '@/components/form/DateField';
import type { DayRange } from '@/domain/dates';
import { parseDayParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

export type RangeParams = Partial<Record<keyof DayRange, string>>;
export type RangeFields = ReturnType<typeof useRangeFields>;

/** Holds the text of a From and a To field. Each starts as its route parameter, else its default. */
export function useRangeFields(defaultRange: DayRange, params: RangeParams = {}) {
  const today = useAppState(selectToday);
  const { formatDate } = useAppState(selectFormatters);

  /** An invalid parameter stays as text, so that its field shows the error. */
  function formatParam(param: string | undefined): string | undefined {
    const day = parseDayParam(param, today);
    return day === null ? param : formatDate(day);
  }

  // A field that is undefined follows `defaultRange`, which can change with the date or the records.
  const [typedFrom, setTypedFrom] = useState(() => formatParam(params.from));
  const [typedTo, setTypedTo] = useState(() => formatParam(params.to));
  const fromText = typedFrom ?? formatDate(defaultRange.from);
  const toText = typedTo ?? formatDate(defaultRange.to);
  const from = useParsedDate(fromText);
  const rangeStart = from.ok ? from.value : undefined;
  const to = useParsedDate(toText, rangeStart);
  const orderError =
    from.ok && to.ok && from.value > to.value ? 'The end can’t be before the start.' : undefined;

  return {
    range: from.ok && to.ok && !orderError ? { from: from.value, to: to.value } : null,
    isDefault: typedFrom === undefined && typedTo === undefined,
    fromField: {
      label: 'From',
      value: fromText,
      error: from.ok ? undefined : from.error,
      onChangeText: setTypedFrom,
    },
    toField: {
      label: 'To',
      value: toText,
      rangeStart,
      error: to.ok ? orderError : to.error,
      onChangeText: setTypedTo,
    },
    resetRange() {
      setTypedFrom(undefined);
      setTypedTo(undefined);
    },
  };
}
