import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { buildCalendarFile } from '@/domain/sharing/calendarFile';
import { buildScheduleText } from '@/domain/sharing/scheduleText';
import { buildYearDocument } from '@/domain/sharing/yearDocument';
import { useFileTask } from '@/hooks/useFileTask';
import type { FileExchange } from '@/services/files/fileExchange';
import { useAppState, useServices } from '@/store/AppProvider';
import {
  selectFirstWeekday,
  selectFormatters,
  selectPaperSize,
  selectServiceLog,
  selectToday,
} from '@/store/selectors';

const BASE_NAME = 'hitch-schedule';
// The iOS share sheet does not offer Calendar for an .ics file.
const CALENDAR_FILE_HINT =
  Platform.OS === 'ios'
    ? 'Your next 12 months aboard. Send it by Mail to add it to an iPhone calendar.'
    : 'Your next 12 months aboard, for any calendar app.';

export function ShareScheduleSheet({ onClose }: { onClose(): void }) {
  const { clock } = useServices();
  const today = useAppState(selectToday);
  const log = useAppState(selectServiceLog);
  const formatters = useAppState(selectFormatters);
  const firstWeekday = useAppState(selectFirstWeekday);
  const paperSize = useAppState(selectPaperSize);
  const [error, setError] = useState('');
  const runFileTask = useFileTask(setError);
  const { schedule } = log;

  async function shareCalendarFile(files: FileExchange) {
    const content = buildCalendarFile({ log, formatters, today, now: clock.getNow() });
    await files.shareFile({ baseName: BASE_NAME, extension: 'ics', content });
  }

  async function shareYearPdf(files: FileExchange) {
    const content = buildYearDocument({ schedule, firstDay: today, firstWeekday, formatters });
    await files.sharePdf({ baseName: BASE_NAME, content, paperSize });
  }

  async function shareMessage(files: FileExchange) {
    const outcome = await files.shareText(buildScheduleText(schedule, today, formatters));
    if (outcome === 'copied') showToast({ message: 'Copied. Paste it into a message.' });
  }

  // The sheet closes last, because iOS dismisses a share sheet together with the modal under it.
  const createHandler = (share: (files: FileExchange) => Promise<void>) => () =>
    runFileTask((files) => share(files).then(onClose));

  return (
    <Sheet title="Share schedule" onClose={onClose}>
      {!!error && <Banner tone="danger" message={error} />}
      <RowGroup>
        <ListRow
          isCommand
          icon={CalendarPlusIcon}
          tone="positive"
          title="Calendar file"
          subtitle={CALENDAR_FILE_HINT}
          onPress={createHandler(shareCalendarFile)}
        />
        <ListRow
          isCommand
          icon={FileTextIcon}
          tone="positive"
          title="Year on one page"
          subtitle="A PDF to print, in black and white."
          onPress={createHandler(shareYearPdf)}
        />
        <ListRow
          isCommand
          icon={MessageSquareIcon}
          tone="positive"
          title="Text message"
          subtitle="Your next crew changes, short enough for one bar of signal."
          onPress={createHandler(shareMessage)}
        />
      </RowGroup>
      <Text size="small" color="secondary" className="text-center">
        Pay, credentials, notes and sick days are never included.
      </Text>
    </Sheet>
  );
}
