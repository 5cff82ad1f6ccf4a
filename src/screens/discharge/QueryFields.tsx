import { useState } from 'react';

import { DateField } from '@/components/form/DateField';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { listQuickRanges } from '@/domain/seaService/quickRanges';
import { searchVessels } from '@/domain/seaService/vessels';
import { useAppState } from '@/store/AppProvider';
import { selectServiceLog, selectToday } from '@/store/selectors';

import type { ServiceQueryState } from './useServiceQuery';

const MAX_VESSEL_SHORTCUTS = 4;

export function QueryFields({ query }: { query: ServiceQueryState }) {
  const log = useAppState(selectServiceLog);
  const quickRanges = listQuickRanges(log.schedule, useAppState(selectToday));
  // Two quick ranges can cover the same days, so the one that was pressed takes precedence.
  const [pressedLabel, setPressedLabel] = useState<string>();
  const matchingRanges = quickRanges.filter(
    ({ from, to }) => from === query.range?.from && to === query.range.to,
  );
  const selectedRange =
    matchingRanges.find(({ label }) => label === pressedLabel) ?? matchingRanges.at(-1);
  const vesselNamesByKey = new Map([...log.vesselsById.values()].map(({ name }) => [name, name]));
  const selectedVessel = searchVessels(log.vessels, query.vesselName)[0]?.name;

  return (
    <>
      <ChipRow groupLabel="Quick ranges">
        {quickRanges.map((range) => (
          <Chip
            key={range.label}
            label={range.label}
            isSelected={range === selectedRange}
            onPress={() => {
              setPressedLabel(range.label);
              query.setRange(range);
            }}
          />
        ))}
      </ChipRow>
      <DateField label="From" {...query.fromField} />
      <DateField label="To" {...query.toField} />
      <TextField
        label="Vessel (optional)"
        autoCapitalize="words"
        autoCorrect={false}
        value={query.vesselName}
        hint={
          selectedVessel
            ? `Counting only days on ${selectedVessel}.`
            : 'Counting all days. A name here labels the record.'
        }
        onChangeText={query.setVesselName}
      />
      {vesselNamesByKey.size > 1 && (
        <ChipRow groupLabel="Boats">
          <Chip
            label="All boats"
            isSelected={!selectedVessel}
            onPress={() => query.setVesselName('')}
          />
          {[...vesselNamesByKey.values()].slice(-MAX_VESSEL_SHORTCUTS).map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === selectedVessel}
              onPress={() => query.setVesselName(name)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
