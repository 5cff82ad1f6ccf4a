import RepeatIcon from 'lucide-react-native/icons/repeat';

import { ReviewBanner } from '@/components/ReviewBanner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { isInRange } from '@/domain/dates';
import { formatRotation } from '@/domain/schedule/labels';
import { goBack, openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

export function RotationHistoryScreen() {
  const today = useAppState(selectToday);
  const { cycles } = useAppState(selectSchedule);
  const { formatDate, formatRange } = useAppState(selectFormatters);
  return (
    <Screen title="Rotation" onBack={() => goBack('/settings')}>
      <ReviewBanner />
      <Button
        label={cycles.length > 0 ? 'Change rotation from a date' : 'Set up rotation'}
        variant="primary"
        onPress={() => openRecord('rotation')}
      />
      {cycles.length > 0 && (
        <Section title="History">
          {[...cycles].reverse().map((cycle) => (
            <ListRow
              key={cycle.rotation.id}
              icon={RepeatIcon}
              title={formatRotation(cycle.rotation)}
              badge={isInRange(today, cycle) ? { label: 'Current', tone: 'positive' } : undefined}
              subtitle={
                cycle.to === Infinity ? `From ${formatDate(cycle.from)}` : formatRange(cycle)
              }
              onPress={() => openRecord('rotation', cycle.rotation.id)}
            />
          ))}
          <Text size="small" color="secondary">
            Typed one wrong? Tap it to correct it.
          </Text>
        </Section>
      )}
    </Screen>
  );
}
