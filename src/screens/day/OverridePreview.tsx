import { memo } from 'react';

import { OccasionChanges } from '@/components/OccasionChanges';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueLine } from '@/components/ui/ValueLine';
import { getNextTwelveMonths, type DayNumber } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { listGrossChanges } from '@/domain/pay/payImpact';
import { listCrewChanges } from '@/domain/schedule/crewChanges';
import { DESTINATION_LABELS } from '@/domain/schedule/labels';
import type { Schedule } from '@/domain/schedule/schedule';
import { useAppState } from '@/providers/AppProvider';
import { selectFormatters } from '@/store/selectors';

interface OverridePreviewProps {
  day: DayNumber;
  current: Schedule;
  /** The schedule with the unsaved override. */
  logged: Schedule;
  /** The same schedule after a shift, if the user chose one. */
  shifted: Schedule | null;
}

export const OverridePreview = memo(function OverridePreview({
  day,
  current,
  logged,
  shifted,
}: OverridePreviewProps) {
  const { payProfile, rateChanges, extraPay } = useAppState((state) => state.records);
  const { formatDate, formatNearDate, formatMoney } = useAppState(selectFormatters);
  const result = shifted ?? logged;
  const crewChanges = listCrewChanges(result, getNextTwelveMonths(day + 1));
  const boardingIndex = crewChanges.findIndex(({ destination }) => destination === 'aboard');
  const grossChanges = payProfile
    ? listGrossChanges({ payProfile, rateChanges, extraPay }, current, logged, day)
    : [];
  const newlyFlaggedCount = result.flagged.length - current.flagged.length;

  return (
    <Card aria-live="polite">
      {crewChanges.slice(0, boardingIndex + 1).map((change) => (
        <ValueLine
          key={change.day}
          label={DESTINATION_LABELS[change.destination]}
          value={formatNearDate(change.day)}
        />
      ))}
      {grossChanges.map(({ payday, difference }) => (
        <ValueLine
          key={payday}
          label={`${formatDate(payday, 'short')} check`}
          detail="Before deductions"
          value={`${difference > 0 ? 'Adds' : 'Costs'} ${formatMoney(Math.abs(difference))}`}
        />
      ))}
      {shifted && <OccasionChanges before={logged} after={shifted} />}
      {newlyFlaggedCount > 0 && (
        <Text size="small" color="warning">
          {formatCount(newlyFlaggedCount, 'other logged day')} would need review.
        </Text>
      )}
    </Card>
  );
});
