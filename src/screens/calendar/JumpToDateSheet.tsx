import { useState } from 'react';

import { DatePicker } from '@/components/calendar/DatePicker';
import { DateTextField, useParsedDate } from '@/components/form/DateField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DayNumber } from '@/domain/dates';

export function JumpToDateSheet({
  onSelectDay,
  onClose,
}: {
  onSelectDay(day: DayNumber): void;
  onClose(): void;
}) {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = useParsedDate(text);

  function submitDate() {
    if (parsed.ok) onSelectDay(parsed.value);
    else setIsSubmitted(true);
  }

  return (
    <Sheet title="Go to a date" onClose={onClose}>
      <DateTextField
        label="Date"
        value={text}
        error={isSubmitted && !parsed.ok ? parsed.error : undefined}
        returnKeyType="go"
        onChangeText={setText}
        onSubmitEditing={submitDate}
        accessory={<Button label="Go" variant="primary" onPress={submitDate} />}
      />
      <DatePicker onSelectDay={onSelectDay} />
    </Sheet>
  );
}
