import { useState } from 'react';

import { useParsedDate } from '@/components/form/DateField';
import { toIsoDate, type DayRange } from '@/domain/dates';
import { getYearToDate } from '@/domain/seaService/quickRanges';
import { parseDayParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

export type RangeParams = Partial<Record<keyof DayRange, string>>;
export type ServiceQueryState = ReturnType<typeof useServiceQuery>;

/** Holds the calculator's typed range and vessel. The range starts as `params`, or as this year. */
export function useServiceQuery(params: RangeParams) {
  const today = useAppState(selectToday);
  const { formatDate } = useAppState(selectFormatters);

  /** An invalid parameter stays as text, so that its field shows the error. */
  function getInitialText(end: keyof DayRange): string {
    const param = params[end] ?? toIsoDate(getYearToDate(today)[end]);
    const day = parseDayParam(param, today);
    return day === null ? param : formatDate(day);
  }

  const [fromText, setFromText] = useState(() => getInitialText('from'));
  const [toText, setToText] = useState(() => getInitialText('to'));
  const [vesselName, setVesselName] = useState('');
  const from = useParsedDate(fromText);
  const to = useParsedDate(toText);
  const orderError =
    from.ok && to.ok && from.value > to.value ? 'The end can’t be before the start.' : undefined;

  return {
    range: from.ok && to.ok && !orderError ? { from: from.value, to: to.value } : null,
    fromField: {
      value: fromText,
      error: from.ok ? undefined : from.error,
      onChangeText: setFromText,
    },
    toField: { value: toText, error: to.ok ? orderError : to.error, onChangeText: setToText },
    vesselName,
    setVesselName,
    setRange(range: DayRange) {
      setFromText(formatDate(range.from));
      setToText(formatDate(range.to));
    },
  };
}
