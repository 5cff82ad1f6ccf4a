import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { getDateParts } from '@/domain/dates';
import { getLastSentLocation } from '@/domain/sharing/sentEvents';
import { useFileTask } from '@/hooks/useFileTask';
import { useAppState } from '@/store/AppProvider';

import { useCalendarPeriod } from './CalendarPeriodProvider';
import { useScheduleSharing } from './useScheduleSharing';

const CALENDAR_FILE_CONTENTS = {
  aboard: 'Your next 12 months aboard.',
  home: 'Your next 12 months at home.',
};

export function ShareScheduleSheet({ onClose }: { onClose(): void }) {
  const sentEvents = useAppState((state) => state.records.sentEvents);
  const [period] = useCalendarPeriod();
  const { shareCalendarFile, shareYearPage, shareScheduleText } = useScheduleSharing();
  const [location, setLocation] = useState(() => getLastSentLocation(sentEvents));
  const [error, setError] = useState('');
  const runFileTask = useFileTask(setError);
  const { year } = getDateParts(period.day);
  const calendarFileHints = [
    CALENDAR_FILE_CONTENTS[location],
    sentEvents.length > 0 && 'It replaces the one you sent before.',
    // The iOS share sheet does not offer Calendar for an .ics file.
    Platform.OS === 'ios' && 'Send it by Mail to add it to an iPhone calendar.',
  ];

  // The sheet closes last, because iOS dismisses a share sheet together with the modal under it.
  const shareAndClose = (share: () => Promise<void>) => runFileTask(() => share().then(onClose));

  return (
    <Sheet title="Share schedule" onClose={onClose}>
      {!!error && <Banner tone="danger" message={error} />}
      <RowGroup>
        <ListRow
          isCommand
          icon={CalendarPlusIcon}
          tone="positive"
          title="Calendar file"
          subtitle={calendarFileHints.filter(Boolean).join(' ')}
          onPress={() => shareAndClose(() => shareCalendarFile(location))}
        />
        <SwitchRow
          label="Send time at home instead"
          value={location === 'home'}
          onChange={(isHome) => setLocation(isHome ? 'home' : 'aboard')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          isCommand
          icon={FileTextIcon}
          tone="positive"
          title="Year on one page"
          subtitle={`${year} as a PDF to print, in black and white.`}
          onPress={() => shareAndClose(() => shareYearPage(year))}
        />
        <ListRow
          isCommand
          icon={MessageSquareIcon}
          tone="positive"
          title="Text message"
          subtitle="Your next crew changes, short enough for one bar of signal."
          onPress={() => shareAndClose(shareScheduleText)}
        />
      </RowGroup>
      <Text size="small" color="secondary" className="text-center">
        Pay, credentials, notes and sick days are never included.
      </Text>
    </Sheet>
  );
}
