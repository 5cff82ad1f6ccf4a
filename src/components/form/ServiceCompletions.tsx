import { Chip, ChipRow } from '@/components/ui/Chip';
import { listCompletions, type ServiceTextField } from '@/domain/seaService/serviceHistory';
import { useAppState } from '@/store/AppProvider';
import { selectRecentServices } from '@/store/selectors';

const MAX_COMPLETION_COUNT = 3;

interface ServiceCompletionsProps {
  field: ServiceTextField;
  text: string;
  onSelect(text: string): void;
}

/** Offers positions or routes, so that one is spelled the same way in every record and goal. */
export function ServiceCompletions({ field, text, onSelect }: ServiceCompletionsProps) {
  const completions = listCompletions(useAppState(selectRecentServices), field, text);
  if (completions.length === 0) return null;
  return (
    <ChipRow>
      {completions.slice(0, MAX_COMPLETION_COUNT).map((value) => (
        <Chip key={value} label={value} onPress={() => onSelect(value)} />
      ))}
    </ChipRow>
  );
}
