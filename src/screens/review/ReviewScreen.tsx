import { router } from 'expo-router';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { EqualRow } from '@/components/ui/EqualRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Conflict } from '@/domain/conflicts';
import { groupConsecutiveDays, toIsoDate } from '@/domain/dates';
import { describeRecord } from '@/domain/editing/recordDescriptions';
import { goBack } from '@/hooks/navigation';
import { useEdit } from '@/hooks/useEdit';
import { removeItem } from '@/store/actions/action';
import { useAppState } from '@/store/AppProvider';
import { selectConflicts, selectFormatters } from '@/store/selectors';

function ConflictCard({ conflict: { key, record, days, reason } }: { conflict: Conflict }) {
  const formatters = useAppState(selectFormatters);
  const { tryEdit } = useEdit();
  const date = toIsoDate(days[0]!);
  const ranges = groupConsecutiveDays(days).map((range) => formatters.formatRange(range, 'short'));
  return (
    <Card testID={`conflict-${date}`}>
      <Text weight="semibold">{describeRecord(key, record, formatters)}</Text>
      <Text size="small" color="secondary">
        {ranges.join(', ')}: {reason}
      </Text>
      <EqualRow>
        <Button label="Open day" onPress={() => router.navigate(`/day/${date}`)} />
        <Button
          label="Remove"
          onPress={() => tryEdit(removeItem(key, record.id), { message: 'Removed.' })}
        />
      </EqualRow>
    </Card>
  );
}

export function ReviewScreen() {
  const conflicts = useAppState(selectConflicts);
  return (
    <Screen title="Needs review" isList onBack={() => goBack('/')}>
      <CardList
        items={conflicts}
        getKey={({ key, record }) => `${key} ${record.id}`}
        renderItem={(conflict) => <ConflictCard conflict={conflict} />}
        header={
          conflicts.length > 0 ? (
            <Text color="secondary">
              These days no longer fit. They count for nothing now, and count again if they fit
              again.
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
    </Screen>
  );
}
