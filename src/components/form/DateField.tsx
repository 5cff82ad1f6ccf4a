import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { DatePicker } from '@/components/calendar/DatePicker';
import { IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { getDateParts, type DayNumber } from '@/domain/dates';
import { parseDate, parseYearlyDate } from '@/domain/input/parseDate';
import { describeYearlyDate, getOccurrenceDay } from '@/domain/planning/personalDates';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

const PLACEHOLDERS = { MDY: 'MM/DD/YYYY', DMY: 'DD/MM/YYYY', YMD: 'YYYY-MM-DD' };

export function useParsedDate(text: string, rangeStart?: DayNumber) {
  return parseDate(
    text,
    useAppState((state) => state.locale.dateOrder),
    useAppState(selectToday),
    rangeStart,
  );
}

interface DateTextFieldProps extends TextFieldProps {
  value: string;
  /** For the end of a range, which may leave out the year: the first day of that range. */
  rangeStart?: DayNumber;
  /** For a date that repeats every year, which may have any year or none. */
  isYearly?: boolean;
}

/** Returns the day that the text means, and its description unless that adds nothing. Null if it is invalid. */
function useDateReading({ value, rangeStart, isYearly }: DateTextFieldProps) {
  const dateOrder = useAppState((state) => state.locale.dateOrder);
  const today = useAppState(selectToday);
  const formatters = useAppState(selectFormatters);
  if (isYearly) {
    const parsed = parseYearlyDate(value, dateOrder, today);
    if (!parsed.ok) return null;
    const day = getOccurrenceDay(parsed.value, getDateParts(today).year);
    return { day, description: describeYearlyDate(parsed.value, formatters) };
  }
  const parsed = parseDate(value, dateOrder, today, rangeStart);
  if (!parsed.ok) return null;
  const day = parsed.value;
  const isReworded = formatters.formatDate(day) !== value;
  return { day, description: isReworded ? formatters.formatDate(day, 'full') : null };
}

/** Shows the date that it understood in place of `hint`, if that differs from the typed text. */
export function DateTextField({ rangeStart, isYearly, ...props }: DateTextFieldProps) {
  const dateOrder = useAppState((state) => state.locale.dateOrder);
  const reading = useDateReading({ ...props, rangeStart, isYearly });
  return (
    <TextField
      autoCorrect={false}
      placeholder={PLACEHOLDERS[dateOrder]}
      {...props}
      hint={reading?.description ?? props.hint}
    />
  );
}

export interface DateFieldProps extends DateTextFieldProps {
  /** The day whose month the picker opens on while the field is empty. Defaults to `rangeStart` or today. */
  initialDay?: DayNumber;
  onChangeText(text: string): void;
}

/** Takes a typed date, or one picked from the month grid. */
export function DateField({ initialDay, ...props }: DateFieldProps) {
  const { formatDate } = useAppState(selectFormatters);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const reading = useDateReading(props);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <DateTextField
        {...props}
        accessory={
          <IconButton label="Pick from calendar" icon={CalendarDaysIcon} onPress={openPicker} />
        }
      />
      {isPickerOpen && (
        <Sheet title={props.label} onClose={() => setIsPickerOpen(false)}>
          {(closeSheet) => (
            <DatePicker
              selectedDay={reading?.day ?? initialDay ?? props.rangeStart}
              onSelectDay={(day) => {
                props.onChangeText(formatDate(day, props.isYearly ? 'short' : 'medium'));
                closeSheet();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
