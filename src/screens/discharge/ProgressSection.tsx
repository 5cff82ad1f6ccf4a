import AnchorIcon from 'lucide-react-native/icons/anchor';
import PlusIcon from 'lucide-react-native/icons/plus';
import TargetIcon from 'lucide-react-native/icons/target';
import { memo } from 'react';

import type { IconComponent } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { findCurrentMmc } from '@/domain/credentials';
import { measureGoal, measureRenewal, type Progress } from '@/domain/seaService/progress';
import { openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog, selectToday } from '@/store/selectors';

interface ProgressRowProps {
  icon: IconComponent;
  title: string;
  progress: Progress;
  note?: string;
  onPress?(): void;
}

function ProgressRow({
  progress: { dayCount, targetDays, projectedDay },
  note,
  ...rowProps
}: ProgressRowProps) {
  const { formatDate } = useAppState(selectFormatters);
  const projection =
    projectedDay === null
      ? 'Your rotation doesn’t reach it.'
      : `Your rotation reaches it on ${formatDate(projectedDay)}.`;
  return (
    <ListRow {...rowProps} subtitle={`${dayCount} of ${targetDays} days`}>
      <ProgressBar progress={dayCount / targetDays} />
      <Text size="caption" color="secondary">
        {dayCount >= targetDays ? 'Reached, by your own count.' : projection} {note}
      </Text>
    </ListRow>
  );
}

export const ProgressSection = memo(function ProgressSection() {
  const today = useAppState(selectToday);
  const log = useAppState(selectServiceLog);
  const goals = useAppState((state) => state.records.goals);
  const hasMmc = useAppState((state) => findCurrentMmc(state.records.credentials) !== undefined);
  const hasTwelveHourDays = log.assignments.some(
    ({ assignment }) => assignment.service.twelveHourDays,
  );
  const creditNote = hasTwelveHourDays
    ? 'Twelve-hour days count 1.5.'
    : 'Add a boat with twelve-hour days to count them at 1.5.';

  return (
    <Section title="Progress">
      <RowGroup>
        {hasMmc && (
          <ProgressRow
            icon={AnchorIcon}
            title="MMC renewal: last 5 years"
            progress={measureRenewal(log, today, false)}
            note={
              hasTwelveHourDays
                ? `Estimated credit: ${measureRenewal(log, today, true).dayCount}.`
                : undefined
            }
          />
        )}
        {goals.map((goal) => (
          <ProgressRow
            key={goal.id}
            icon={TargetIcon}
            title={goal.name}
            progress={measureGoal(log, goal, today)}
            note={goal.countsCredit ? creditNote : undefined}
            onPress={() => openRecord('goal', goal.id)}
          />
        ))}
        <ListRow
          icon={PlusIcon}
          tone="positive"
          title="Add a goal"
          onPress={() => openRecord('goal')}
        />
      </RowGroup>
      {(hasMmc || goals.length > 0) && (
        <Text size="caption" color="secondary">
          These are estimates. The Coast Guard decides what counts.
        </Text>
      )}
    </Section>
  );
});
