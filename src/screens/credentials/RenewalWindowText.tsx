import { Text } from '@/components/ui/Text';
import { getRenewalWindow, isRenewalNear } from '@/domain/credentials';
import { toDayNumber } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import type { Credential } from '@/domain/records/credentials';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

/** States the time ashore that is left for a renewal appointment, once the expiry is near. */
export function RenewalWindowText({
  credential,
}: {
  credential: Pick<Credential, 'expiryDate' | 'reminderDays'>;
}) {
  const { formatRange } = useAppState(selectFormatters);
  const schedule = useAppState(selectSchedule);
  const today = useAppState(selectToday);
  if (!credential.expiryDate || !isRenewalNear(credential, today)) return null;
  const renewalWindow = getRenewalWindow(schedule, toDayNumber(credential.expiryDate), today);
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
