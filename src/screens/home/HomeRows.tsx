import { router } from 'expo-router';
import DownloadIcon from 'lucide-react-native/icons/download';

import { ReminderStatusBanner } from '@/components/ReminderStatusBanner';
import { ListRow } from '@/components/ui/ListRow';
import { isExportOverdue } from '@/domain/backup';
import { useAppState } from '@/store/AppProvider';
import { selectHasReminders } from '@/store/selectors';

import { CredentialAlerts } from './CredentialAlerts';
import { NextPersonalDateRow } from './NextPersonalDateRow';
import { PayRows } from './PayRows';
import { SeaServiceRows } from './SeaServiceRows';
import { SetupChecklist } from './SetupChecklist';

export function HomeRows() {
  const isBackupOverdue = useAppState((state) =>
    isExportOverdue(state.records.settings, state.today),
  );
  const expectsReminders = useAppState(
    (state) => selectHasReminders(state) && state.reminderStatus?.permission !== 'unsupported',
  );
  return (
    <>
      <CredentialAlerts />
      {expectsReminders && <ReminderStatusBanner offersPrompt />}
      <PayRows />
      <SeaServiceRows />
      <NextPersonalDateRow />
      {isBackupOverdue && (
        <ListRow
          icon={DownloadIcon}
          title="Time for a backup"
          subtitle="You have changes that no backup holds."
          onPress={() => router.navigate('/settings')}
        />
      )}
      <SetupChecklist />
    </>
  );
}
