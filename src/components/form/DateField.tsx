import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { DatePicker } from '@/components/calendar/DatePicker';
import { IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { DayNumber } from '@/domain/dates';
import { parseDate } from '@/domain/input/parseDate';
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
}

/** Shows the date that it understood in place of `hint`, if that differs from the typed text. */
export function DateTextField({ rangeStart, ...props }: DateTextFieldProps) {
  const dateOrder = useAppState((state) => state.locale.dateOrder);
  const { formatDate } = useAppState(selectFormatters);
  const parsed = useParsedDate(props.value, rangeStart);
  const isReworded = parsed.ok && formatDate(parsed.value) !== props.value;
  return (
    <TextField
      autoCorrect={false}
      placeholder={PLACEHOLDERS[dateOrder]}
      {...props}
      hint={isReworded ? formatDate(parsed.value, 'full') : props.hint}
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
  const parsed = useParsedDate(props.value, props.rangeStart);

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
              selectedDay={parsed.ok ? parsed.value : (initialDay ?? props.rangeStart)}
              onSelectDay={(day) => {
                props.onChangeText(formatDate(day));
                closeSheet();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
