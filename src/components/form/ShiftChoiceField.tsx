import { ChoiceField } from '@/components/ui/ChoiceField';

const OPTIONS = [
  { value: false, label: 'Keep my schedule' },
  { value: true, label: 'Shift my schedule' },
];

interface ShiftChoiceFieldProps {
  shiftsSchedule: boolean;
  onChange(shiftsSchedule: boolean): void;
}

export function ShiftChoiceField({ shiftsSchedule, onChange }: ShiftChoiceFieldProps) {
  return (
    <ChoiceField
      label="After that"
      options={OPTIONS}
      value={shiftsSchedule}
      hint={
        shiftsSchedule
          ? 'Every later crew change moves by as many days.'
          : 'Later crew changes stay on their dates.'
      }
      onChange={onChange}
    />
  );
}
