import UndoIcon from 'lucide-react-native/icons/undo-2';
import UploadIcon from 'lucide-react-native/icons/upload';

import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { hasUserRecords } from '@/domain/records';
import { resetToHome } from '@/hooks/navigation';
import { useBackupRestore } from '@/hooks/useBackupRestore';
import { useAppState } from '@/store/AppProvider';

import { RotationForm } from './RotationForm';

export function OnboardingScreen() {
  const hasRecords = useAppState((state) => hasUserRecords(state.records));
  const hasRestorePoint = useAppState((state) => state.restorePoint !== undefined);
  const { restoreBackup, undoRestore } = useBackupRestore();

  function renderRestoreOption(allowLeaving: () => void) {
    function openHome() {
      allowLeaving();
      resetToHome();
    }
    return (
      <>
        <Button
          label="Restore from backup"
          icon={UploadIcon}
          variant="plain"
          onPress={() => restoreBackup(openHome)}
        />
        {hasRestorePoint && (
          <Button
            label="Undo last restore"
            icon={UndoIcon}
            variant="plain"
            onPress={() => undoRestore(openHome)}
          />
        )}
        <Text size="small" color="secondary" className="text-center">
          No account and no signal needed. Your records stay on this device.
        </Text>
      </>
    );
  }

  return (
    <RotationForm
      title="Welcome to Hitchlight"
      subtitle="Set your rotation to see when relief comes."
      picture={!hasRecords && <Logo />}
      hasBackButton={hasRecords}
      onSaved={resetToHome}
      renderExtra={renderRestoreOption}
    />
  );
}
