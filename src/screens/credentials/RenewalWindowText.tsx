import { Text } from '@/components/ui/Text';
import { getRenewalWindow } from '@/domain/credentials';
import type { DayNumber } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

/** States the time ashore that is left for a renewal appointment. */
export function RenewalWindowText({ expiryDay }: { expiryDay: DayNumber }) {
  const { formatRange } = useAppState(selectFormatters);
  const renewalWindow = getRenewalWindow(
    useAppState(selectSchedule),
    expiryDay,
    useAppState(selectToday),
  );
  if (!renewalWindow) return null;
  const { homeDayCount, lastHomeRange, expiresAboard } = renewalWindow;
  return (
    <Text size="caption" color="secondary" className="pt-1">
      {expiresAboard && (
        <Text size="caption" weight="semibold" color="warning">
          Runs out mid-hitch.{' '}
        </Text>
      )}
      {lastHomeRange
        ? `${formatCount(homeDayCount, 'day')} at home before it expires. Last time home: ${formatRange(lastHomeRange)}.`
        : 'No days at home before it expires.'}
    </Text>
  );
}
