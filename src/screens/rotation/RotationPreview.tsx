import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { toDayNumber, type IsoDate } from '@/domain/dates';
import { getHitchStatus } from '@/domain/schedule/hitchStatus';
import { CREW_CHANGE_LABELS, formatDayCount } from '@/domain/schedule/labels';
import { findLocationInterval } from '@/domain/schedule/locationIntervals';
import type { Schedule } from '@/domain/schedule/schedule';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

/** Shows what Home would say under `schedule`. */
export function RotationPreview({
  schedule,
  startDate,
}: {
  schedule: Schedule;
  startDate: IsoDate;
}) {
  const { formatNearDate, formatRange } = useAppState(selectFormatters);
  const status = getHitchStatus(schedule, useAppState(selectToday));
  if (!status || status.crewChangeDay === null) return null;
  const hitch = findLocationInterval(schedule, toDayNumber(startDate));
  return (
    <Card aria-live="polite">
      <Text size="overline" color="positive">
        Today would be
      </Text>
      <Text size="title">
        {status.location === 'waiting' ? 'Before your first hitch' : formatDayCount(status)}
      </Text>
      <Text color="secondary">
        {CREW_CHANGE_LABELS[status.location]}: {formatNearDate(status.crewChangeDay)}
      </Text>
      {hitch?.location === 'aboard' && hitch.from >= status.crewChangeDay && (
        <Text color="secondary">Aboard {formatRange(hitch)}</Text>
      )}
    </Card>
  );
}
