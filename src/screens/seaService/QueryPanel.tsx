import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAppState } from '@/store/AppProvider';
import { selectHasVessels } from '@/store/selectors';

import type { ServiceQueryState } from './useServiceQuery';
import { VesselChoiceField } from './VesselChoiceField';

interface QueryPillProps {
  summary: string;
  isExpanded: boolean;
  onPress(): void;
}

export function QueryPill({ summary, isExpanded, onPress }: QueryPillProps) {
  return (
    <Pressable
      role="button"
      isRepeatable
      aria-label={`${summary}, change range or boat`}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-12 max-w-full flex-row items-center gap-1 self-center rounded-sheet bg-raised px-4 py-2 active:opacity-60"
    >
      <Text weight="bold" className="shrink text-center">
        {summary}
      </Text>
      <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} color="secondary" size={16} />
    </Pressable>
  );
}

/** Is inline and not a Sheet, because its fields open sheets of their own. */
export function QueryPanel({ state, onClose }: { state: ServiceQueryState; onClose(): void }) {
  const hasVessels = useAppState(selectHasVessels);
  return (
    <Card>
      <ChipRow groupLabel="Quick ranges">
        {state.quickRanges.map((range) => (
          <View key={range.label} className="min-w-[45%] max-w-full flex-1 flex-row">
            <Chip
              label={range.label}
              isSelected={range === state.selectedQuickRange}
              onPress={() => {
                state.selectQuickRange(range.label);
                onClose();
              }}
            />
          </View>
        ))}
      </ChipRow>
      <DateField {...state.fields.fromField} />
      <DateField {...state.fields.toField} />
      {hasVessels ? (
        <VesselChoiceField value={state.vesselId} onChange={state.setVesselId} />
      ) : (
        <TextField
          label="Vessel (optional)"
          autoCapitalize="words"
          autoCorrect={false}
          value={state.vesselName}
          hint="It labels the export. Add your boats to count each one apart."
          onChangeText={state.setVesselName}
        />
      )}
      {state.query && <Button label="Done" onPress={onClose} />}
    </Card>
  );
}
