import { router } from 'expo-router';
import WalletIcon from 'lucide-react-native/icons/wallet';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { getSetupPath } from './navigation';

export function SetupPrompt({ jobId }: { jobId?: string }) {
  return (
    <EmptyState
      icon={WalletIcon}
      title="See what each check pays"
      message="Have one pay stub at hand, and get an estimate of every check of the year."
    >
      <Button
        label="Set up pay"
        variant="primary"
        onPress={() => router.push(getSetupPath(jobId))}
      />
    </EmptyState>
  );
}
