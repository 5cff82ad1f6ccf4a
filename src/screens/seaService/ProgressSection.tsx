import TargetIcon from 'lucide-react-native/icons/target';
import { memo } from 'react';

import { GoalCard } from '@/components/GoalCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/formatting';
import { measureGoal, measureRenewal, sumRenewalCredit } from '@/domain/seaService/progress';
import { openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectRecentServices, selectServiceLog, selectToday } from '@/store/selectors';

function RenewalCard() {
  const today = useAppState(selectToday);
  const log = useAppState(selectServiceLog);
  const progress = measureRenewal(log, today);
  const { dayCount, targetDays } = progress;
  // Credit matters only while the days served are below the target.
  const credit = dayCount < targetDays ? sumRenewalCredit(log, today) : dayCount;
  return (
    <GoalCard
      title="MMC renewal: last 5 years"
      progress={progress}
      detail={credit === dayCount ? undefined : `Estimated credit: ${credit}`}
      onPress={progress.unknownRanges.length > 0 ? () => openRecord('letter') : undefined}
    />
  );
}

export const ProgressSection = memo(function ProgressSection() {
  const today = useAppState(selectToday);
  const log = useAppState(selectServiceLog);
  const goals = useAppState((state) => state.records.goals);
  const hasMmc = useAppState(({ records }) =>
    records.credentials.some(({ type }) => type === 'mmc'),
  );
  const hasTwelveHourDays = useAppState(selectRecentServices).some((item) => item.twelveHourDays);
  const creditNote = hasTwelveHourDays
    ? 'Twelve-hour days count 1.5'
    : 'Add a twelve-hour boat to count days at 1.5';

  return (
    <>
      {goals.map((goal) => (
        <GoalCard
          key={goal.id}
          title={goal.name}
          progress={measureGoal(log, goal, today)}
          detail={joinDetails([
            goal.position && `As ${goal.position}`,
            goal.route,
            goal.countsCredit && creditNote,
          ])}
          onPress={() => openRecord('goal', goal.id)}
        />
      ))}
      {hasMmc && <RenewalCard />}
      {(hasMmc || goals.length > 0) && (
        <Text size="caption" color="secondary" className="text-center">
          These are estimates. The Coast Guard decides what counts.
        </Text>
      )}
      <ListRow
        icon={TargetIcon}
        tone="positive"
        title="Add a goal"
        onPress={() => openRecord('goal')}
      />
    </>
  );
});
