import { Text } from '@/components/ui/Text';
import type { DayMark } from '@/domain/dayMarks';
import { compareOccasions } from '@/domain/planning/occasions';
import type { Schedule } from '@/domain/schedule/schedule';
import { useOccasionSources } from '@/hooks/useOccasionSources';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

/** Names the holidays and personal dates that a schedule change gains or loses at home. */
export function OccasionChanges({ before, after }: { before: Schedule; after: Schedule }) {
  const { formatDate } = useAppState(selectFormatters);
  const { gained, lost } = compareOccasions(
    useOccasionSources(),
    before,
    after,
    useAppState(selectToday),
  );

  function renderLine(lead: string, color: 'positive' | 'warning', occasions: DayMark[]) {
    if (occasions.length === 0) return null;
    return (
      <Text size="small">
        <Text size="small" weight="semibold" color={color}>
          {lead}
        </Text>{' '}
        {occasions.map(({ label, day }) => `${label} (${formatDate(day, 'short')})`).join(', ')}
      </Text>
    );
  }

  return (
    <>
      {renderLine('You’d be home for', 'positive', gained)}
      {renderLine('You’d miss', 'warning', lost)}
    </>
  );
}
