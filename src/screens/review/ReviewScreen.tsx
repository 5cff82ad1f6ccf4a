import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { EqualRow } from '@/components/ui/EqualRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Conflict } from '@/domain/conflicts';
import { toIsoDate } from '@/domain/dates';
import { describeRecord } from '@/domain/editing/recordDescriptions';
import { groupConflicts } from '@/domain/schedule/conflictGroups';
import { goBack, openRecord, type RecordRoute } from '@/hooks/navigation';
import { useEdit } from '@/hooks/useEdit';
import { removeItem } from '@/store/actions/action';
import { removeEvent } from '@/store/actions/events';
import { useAppState } from '@/store/AppProvider';
import { selectConflicts, selectFormatters } from '@/store/selectors';

import { describeConflicts } from './describeConflicts';

const FORM_ROUTES: Record<Conflict['key'], RecordRoute> = {
  events: 'event',
  shifts: 'shift',
  extraPay: 'extra-pay',
  stubs: 'stub',
};

function ConflictCard({ conflicts }: { conflicts: Conflict[] }) {
  const formatters = useAppState(selectFormatters);
  const { tryEdit } = useEdit();
  const { key, record, days } = conflicts[0]!;
  const removal = key === 'events' ? removeEvent(record.id) : removeItem(key, record.id);
  return (
    <Card testID={`conflict-${toIsoDate(days[0]!)}`}>
      <Text weight="semibold">{describeRecord(key, record, formatters)}</Text>
      <Text size="small" color="secondary">
        {describeConflicts(conflicts, formatters)}
      </Text>
      <EqualRow>
        <Button label="Edit" onPress={() => openRecord(FORM_ROUTES[key], record.id)} />
        <Button label="Remove" onPress={() => tryEdit(removal, { message: 'Removed.' })} />
      </EqualRow>
    </Card>
  );
}

export function ReviewScreen() {
  const conflicts = useAppState(selectConflicts);
  const cards = useMemo(() => [...groupConflicts(conflicts)], [conflicts]);
  return (
    <Screen title="Needs review" isList onBack={() => goBack('/')}>
      <CardList
        items={cards}
        getKey={([cardKey]) => cardKey}
        renderItem={([, cardConflicts]) => <ConflictCard conflicts={cardConflicts} />}
        header={
          cards.length > 0 ? (
            <Text color="secondary">The days named here don’t count until they fit again.</Text>
          ) : (
            <EmptyState
              icon={CircleCheckIcon}
              title="Nothing to review"
              message="Everything you logged fits your schedule."
            />
          )
        }
      />
    </Screen>
  );
}
