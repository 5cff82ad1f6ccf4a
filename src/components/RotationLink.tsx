import { router } from 'expo-router';
import RepeatIcon from 'lucide-react-native/icons/repeat';

import { ListRow } from '@/components/ui/ListRow';
import { formatRotation } from '@/domain/schedule/labels';
import { useAppState } from '@/store/AppProvider';
import { selectSchedule, selectToday } from '@/store/selectors';

/** Names the current rotation, or else the next one, and opens the history. */
export function RotationLink() {
  const today = useAppState(selectToday);
  const cycle = useAppState(selectSchedule).cycles.find(({ to }) => to >= today);
  return (
    <ListRow
      icon={RepeatIcon}
      title="Rotation"
      subtitle={cycle ? formatRotation(cycle.rotation) : 'None at present'}
      onPress={() => router.navigate('/rotations')}
    />
  );
}
