import { useState } from 'react';

import { joinDetails } from '@/domain/formatting';
import { DEFAULT_RANGE_LABEL, listQuickRanges } from '@/domain/seaService/quickRanges';
import type { ServiceQuery } from '@/domain/seaService/report';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog, selectToday } from '@/store/selectors';

import { useRangeFields, type RangeParams } from './useRangeFields';

export type ServiceQueryState = ReturnType<typeof useServiceQuery>;

/** Holds the report's range and vessel. The range starts as `params`, or as this year. */
export function useServiceQuery(params: RangeParams) {
  const today = useAppState(selectToday);
  const log = useAppState(selectServiceLog);
  const { formatRange } = useAppState(selectFormatters);
  const [quickLabel, setQuickLabel] = useState(DEFAULT_RANGE_LABEL);
  const [chosenVesselId, setVesselId] = useState<string | null>(null);
  const [typedName, setVesselName] = useState('');

  const quickRanges = listQuickRanges(log, today);
  const quickRange = quickRanges.find(({ label }) => label === quickLabel) ?? quickRanges[0]!;
  const fields = useRangeFields(quickRange, params);
  const { range } = fields;
  // The chosen vessel can be deleted, and the first one saved, while the report is open.
  const vesselLabel = log.vesselLabels.get(chosenVesselId ?? '');
  const vesselId = vesselLabel ? chosenVesselId : null;
  const vesselName = log.vessels.length === 0 ? typedName : '';
  const selectedQuickRange = fields.isDefault ? quickRange : null;
  const omitsOtherService = selectedQuickRange?.isHitch;
  const query: ServiceQuery | null = range && {
    range,
    vesselId,
    vesselName,
    omitsOtherService,
    today,
  };
  const typedRangeLabel = range ? formatRange(range) : 'Choose dates';

  return {
    query,
    fields,
    quickRanges,
    selectedQuickRange,
    vesselId,
    vesselName,
    summary: joinDetails([
      selectedQuickRange?.label ?? typedRangeLabel,
      vesselLabel ?? vesselName.trim(),
    ]),
    setVesselId,
    setVesselName,
    selectQuickRange(label: string) {
      setQuickLabel(label);
      fields.resetRange();
    },
  };
}
