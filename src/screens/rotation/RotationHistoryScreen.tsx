import RepeatIcon from 'lucide-react-native/icons/repeat';

import { ReviewBanner } from '@/components/ReviewBanner';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { isInRange } from '@/domain/dates';
import { joinDetails } from '@/domain/formatting';
import type { Rotation } from '@/domain/records/schedule';
import { formatOpenRange, formatRotation } from '@/domain/schedule/labels';
import { goBack, openRecord } from '@/hooks/navigation';
import { sortByText } from '@/lib/sorting';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

function RotationRow({ rotation }: { rotation: Rotation }) {
  const today = useAppState(selectToday);
  const { cycles, jobs } = useAppState(selectSchedule);
  const formatters = useAppState(selectFormatters);
  const cycle = cycles.find((candidate) => candidate.rotation === rotation);
  const isCurrent = cycle && isInRange(today, cycle);
  return (
    <ListRow
      icon={RepeatIcon}
      title={formatRotation(rotation)}
      badge={isCurrent ? { label: 'Current', tone: 'positive' } : undefined}
      subtitle={joinDetails([
        cycle ? formatOpenRange(cycle, formatters) : 'Outside the dates of its job',
        jobs.length > 1 && jobs.find(({ job }) => job.id === rotation.jobId)?.job.name,
      ])}
      onPress={() => openRecord('rotation', rotation.id)}
    />
  );
}

export function RotationHistoryScreen() {
  const rotations = useAppState((state) => state.records.rotations);
  const header = (
    <>
      <ReviewBanner />
      <Button
        label={rotations.length > 0 ? 'Change rotation from a date' : 'Set up rotation'}
        variant="primary"
        onPress={() => openRecord('rotation')}
      />
      {rotations.length > 0 && (
        <Text size="small" color="secondary" className="pt-3">
          Typed one wrong? Tap it to correct it.
        </Text>
      )}
    </>
  );
  return (
    <Screen title="Rotation" isList onBack={() => goBack('/settings')}>
      <CardList
        items={sortByText(rotations, ({ effectiveFrom }) => effectiveFrom).reverse()}
        header={header}
        getKey={({ id }) => id}
        renderItem={(rotation) => <RotationRow rotation={rotation} />}
      />
    </Screen>
  );
}
