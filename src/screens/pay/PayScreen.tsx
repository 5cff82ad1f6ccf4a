import { router } from 'expo-router';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import WalletIcon from 'lucide-react-native/icons/wallet';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppState } from '@/store/AppProvider';
import { selectPayLedger } from '@/store/selectors';

import { PayOverview } from './PayOverview';

function openPaySetup() {
  router.navigate('/pay-setup');
}

export function PayScreen() {
  const ledger = useAppState(selectPayLedger);
  if (!ledger.paydayRange) {
    return (
      <Screen isTab title="Pay">
        <EmptyState
          icon={WalletIcon}
          title="See what each check pays"
          message="Enter your rate and one payday from a pay stub, and get an estimate of every check of the year."
        >
          <Button label="Set up pay" variant="primary" onPress={openPaySetup} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      isTab
      isList
      title="Pay"
      subtitle="Your estimated checks"
      headerActions={
        <Button
          label="Setup"
          aria-label="Pay setup"
          icon={SlidersHorizontalIcon}
          onPress={openPaySetup}
        />
      }
    >
      <PayOverview ledger={ledger} />
    </Screen>
  );
}
