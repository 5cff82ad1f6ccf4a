import { OccasionChanges } from '@/components/OccasionChanges';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { toDayNumber, type IsoDate } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { getHitchStatus } from '@/domain/schedule/hitchStatus';
import { CREW_CHANGE_LABELS, formatDayCount } from '@/domain/schedule/labels';
import type { Schedule } from '@/domain/schedule/schedule';
import { findStretch } from '@/domain/schedule/stretches';
import { useAppState } from '@/providers/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

/** Shows what Home would say under `schedule`, and what it would change. */
export function RotationPreview({
  schedule,
  startDate,
}: {
  schedule: Schedule;
  startDate: IsoDate;
}) {
  const currentSchedule = useAppState(selectSchedule);
  const { formatNearDate, formatRange } = useAppState(selectFormatters);
  const status = getHitchStatus(schedule, useAppState(selectToday));
  if (!status) return null;
  const hitch = findStretch(schedule, toDayNumber(startDate));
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
      {hitch && hitch.from >= status.crewChangeDay && (
        <Text color="secondary">Aboard {formatRange(hitch)}</Text>
      )}
      {currentSchedule.cycles.length > 0 && (
        <OccasionChanges before={currentSchedule} after={schedule} />
      )}
      {schedule.flagged.length > 0 && (
        <Text size="small" color="warning">
          {formatCount(schedule.flagged.length, 'logged day')} would need review.
        </Text>
      )}
    </Card>
  );
}
