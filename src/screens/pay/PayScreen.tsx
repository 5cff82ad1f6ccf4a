import { router } from 'expo-router';
import ShareIcon from 'lucide-react-native/icons/share';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';

import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { getDateParts } from '@/domain/dates';
import { buildPayCsv } from '@/domain/pay/payCsv';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import { useFileTask } from '@/hooks/useFileTask';
import { useAppState } from '@/store/AppProvider';
import { selectCurrency, selectPayLedger, selectToday } from '@/store/selectors';

import { PayOverview } from './PayOverview';
import { SetupPrompt } from '../paySetup/SetupPrompt';

export function PayScreen() {
  const today = useAppState(selectToday);
  const ledger = useAppState(selectPayLedger);
  const currency = useAppState(selectCurrency);
  const runFileTask = useFileTask();
  const requestedDay = parseDayParam(`${useRouteParam('year')}-01-01`, today);
  const { year } = getDateParts(requestedDay ?? today);

  function exportCsv() {
    return runFileTask((files) =>
      files.shareFile({
        baseName: `hitchlight-pay-${year}`,
        extension: 'csv',
        content: buildPayCsv(ledger.listChecksOfYear(year), currency),
      }),
    );
  }

  if (!ledger.paydayRange) {
    return (
      <Screen isTab title="Pay">
        <SetupPrompt />
      </Screen>
    );
  }
  return (
    <Screen
      isTab
      isList
      title="Pay"
      headerActions={
        <>
          <IconButton label="Export CSV" icon={ShareIcon} onPress={exportCsv} />
          <Button
            label="Setup"
            aria-label="Pay setup"
            icon={SlidersHorizontalIcon}
            onPress={() => router.navigate('/pay-setup')}
          />
        </>
      }
    >
      <PayOverview year={year} showsWholeYear={requestedDay !== null} />
    </Screen>
  );
}
