import { ChoiceField } from '@/components/ui/ChoiceField';
import { useAppState } from '@/store/AppProvider';
import { selectVesselOptions } from '@/store/selectors';

interface VesselChoiceFieldProps {
  /** Null means every vessel. */
  value: string | null;
  onChange(vesselId: string | null): void;
}

export function VesselChoiceField(props: VesselChoiceFieldProps) {
  const options = [{ value: null, label: 'All boats' }, ...useAppState(selectVesselOptions)];
  return <ChoiceField<string | null> isList label="Boat" options={options} {...props} />;
}
