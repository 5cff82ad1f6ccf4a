import { router } from 'expo-router';
import CheckIcon from 'lucide-react-native/icons/check';
import DownloadIcon from 'lucide-react-native/icons/download';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import WalletIcon from 'lucide-react-native/icons/wallet';
import XIcon from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useDispatch } from '@/hooks/useDispatch';
import { updateSettings } from '@/store/actions/settings';
import { useAppState } from '@/store/AppProvider';

export function SetupChecklist() {
  const { credentials, payCalendars, settings } = useAppState((state) => state.records);
  const tryDispatch = useDispatch();
  const steps = [
    {
      title: 'Add a credential',
      icon: IdCardIcon,
      path: '/credential/new',
      isDone: credentials.length > 0,
    },
    {
      title: 'Set up your pay',
      icon: WalletIcon,
      path: '/pay-setup',
      isDone: payCalendars.length > 0,
    },
    {
      title: 'Make a first backup',
      icon: DownloadIcon,
      path: '/settings',
      isDone: settings.lastExportAt !== null,
    },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  if (settings.checklistDismissed || doneCount === steps.length) return null;

  return (
    <RowGroup>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1">
          <Text role="heading" aria-level={2} size="heading">
            Finish setting up
          </Text>
          <Text size="small" color="secondary">
            {doneCount} of {steps.length} done
          </Text>
        </View>
        <IconButton
          label="Dismiss checklist"
          icon={XIcon}
          onPress={() => tryDispatch(updateSettings({ checklistDismissed: true }))}
        />
      </View>
      {steps.map(({ title, icon, path, isDone }) =>
        isDone ? (
          <ListRow
            key={title}
            title={title}
            icon={CheckIcon}
            tone="positive"
            badge={{ label: 'Done', tone: 'positive' }}
          />
        ) : (
          <ListRow key={title} title={title} icon={icon} onPress={() => router.navigate(path)} />
        ),
      )}
    </RowGroup>
  );
}
