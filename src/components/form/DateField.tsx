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

export function useParsedDate(text: string) {
  return parseDate(
    text,
    useAppState((state) => state.locale.dateOrder),
    useAppState(selectToday),
  );
}

/** A text field that shows the date that it understood in place of `hint`. */
export function DateTextField(props: TextFieldProps & { value: string }) {
  const dateOrder = useAppState((state) => state.locale.dateOrder);
  const { formatDate } = useAppState(selectFormatters);
  const parsed = useParsedDate(props.value);
  return (
    <TextField
      autoCorrect={false}
      placeholder={PLACEHOLDERS[dateOrder]}
      {...props}
      hint={parsed.ok ? formatDate(parsed.value, 'full') : props.hint}
    />
  );
}

interface DateFieldProps extends TextFieldProps {
  value: string;
  /** The day whose month the picker opens on while the field is empty. Defaults to today. */
  initialDay?: DayNumber;
  onChangeText(text: string): void;
}

/** Takes a typed date, or one picked from the month grid. */
export function DateField({ initialDay, ...props }: DateFieldProps) {
  const { formatDate } = useAppState(selectFormatters);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const parsed = useParsedDate(props.value);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectDay(day: DayNumber) {
    props.onChangeText(formatDate(day));
    setIsPickerOpen(false);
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
          <DatePicker selectedDay={parsed.ok ? parsed.value : initialDay} onSelectDay={selectDay} />
        </Sheet>
      )}
    </>
  );
}
