import { router } from 'expo-router';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';

import { PausedWhenBlurred } from '@/components/PausedWhenBlurred';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { EqualRow } from '@/components/ui/EqualRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toDayNumber } from '@/domain/dates';
import { DAY_STATUS_LABELS } from '@/domain/schedule/labels';
import type { FlaggedOverride } from '@/domain/schedule/schedule';
import { goBack } from '@/hooks/navigation';
import { useUndoableDispatch } from '@/hooks/useDispatch';
import { useAppState } from '@/providers/AppProvider';
import { removeOverrides } from '@/store/actions/days';
import { selectFormatters, selectSchedule } from '@/store/selectors';

function FlaggedCard({ override, reason }: FlaggedOverride) {
  const { formatDate } = useAppState(selectFormatters);
  const dispatchWithUndo = useUndoableDispatch();
  return (
    <Card testID={`flagged-${override.date}`}>
      <Text weight="semibold">
        {DAY_STATUS_LABELS[override.kind]} · {formatDate(toDayNumber(override.date), 'weekdayYear')}
      </Text>
      <Text size="small" color="secondary">
        {reason}
      </Text>
      <EqualRow>
        <Button label="Open day" onPress={() => router.navigate(`/day/${override.date}`)} />
        <Button
          label="Remove"
          onPress={() => dispatchWithUndo(removeOverrides(override.date), 'Override removed.')}
        />
      </EqualRow>
    </Card>
  );
}

export function ReviewScreen() {
  const { flagged } = useAppState(selectSchedule);
  return (
    <Screen title="Needs review" isList onBack={() => goBack('/')}>
      <PausedWhenBlurred>
        <CardList
          items={flagged}
          getKey={({ override }) => override.id}
          renderItem={(item) => <FlaggedCard {...item} />}
          header={
            flagged.length > 0 ? (
              <Text color="secondary">
                These days no longer fit your schedule. They count for nothing now, and count again
                if they fit again.
              </Text>
            ) : (
              <EmptyState
                icon={CircleCheckIcon}
                title="Nothing to review"
                message="Every day you logged fits your schedule."
              />
            )
          }
        />
      </PausedWhenBlurred>
    </Screen>
  );
}
