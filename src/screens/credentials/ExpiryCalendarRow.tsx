import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import { Platform } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { listExpiries } from '@/domain/credentials';
import { buildExpiryCalendar } from '@/domain/expiryCalendar';
import { useFileTask } from '@/hooks/useFileTask';
import { useAppState, useServices } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

/** The iOS share sheet does not offer Calendar for a calendar file, but Mail imports it. */
const SUBTITLE =
  Platform.OS === 'ios'
    ? 'A file with alarms. Send it to yourself by Mail.'
    : 'A file with alarms, in case a reminder is missed';

/** Shares the upcoming expiries as a calendar file. Renders nothing if there are none. */
export function ExpiryCalendarRow() {
  const { clock } = useServices();
  const credentials = useAppState((state) => state.records.credentials);
  const today = useAppState(selectToday);
  const runFileTask = useFileTask();
  if (listExpiries(credentials, { from: today, to: Infinity }).length === 0) return null;

  const shareCalendar = () =>
    runFileTask((files) => {
      const content = buildExpiryCalendar(credentials, clock.getNow(), clock.getTimeZone());
      return files.shareFile({ baseName: 'credential-expiries', extension: 'ics', content });
    });
  return (
    <ListRow
      isCommand
      icon={CalendarPlusIcon}
      title="Add expiries to my calendar"
      subtitle={SUBTITLE}
      onPress={shareCalendar}
    />
  );
}
