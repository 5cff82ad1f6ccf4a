import { router } from 'expo-router';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';

import { MissingScheduleBanner } from '@/components/MissingScheduleBanner';
import { BarChart } from '@/components/ui/BarChart';
import { Button } from '@/components/ui/Button';
import { EqualRow } from '@/components/ui/EqualRow';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { getDateParts, getNextTwelveMonths, toIsoDate } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import type { PayLedger } from '@/domain/pay/ledger';
import { sumCents } from '@/domain/pay/money';
import type { Paycheck } from '@/domain/pay/paycheck';
import { buildPayCsv } from '@/domain/pay/payCsv';
import { useFileTask } from '@/hooks/useFileTask';
import { MONTH_NAMES } from '@/registry/calendarNames';
import { useAppState } from '@/store/AppProvider';
import { selectCurrency, selectFormatters, selectToday } from '@/store/selectors';

function sumNet(checks: Paycheck[]) {
  return sumCents(checks, (check) => check.effectiveNet);
}

function appendIncompleteNote(text: string, checks: Paycheck[]): string {
  return checks.some((check) => check.isIncomplete) ? `${text} · incomplete` : text;
}

function UpcomingTiles({ ledger }: { ledger: PayLedger }) {
  const { formatMoney, formatNearDate } = useAppState(selectFormatters);
  const checks = ledger.listChecks(getNextTwelveMonths(useAppState(selectToday)));
  const [nextCheck] = checks;
  if (!nextCheck) return null;
  return (
    <EqualRow>
      <StatTile
        icon={BanknoteIcon}
        tone="positive"
        label="Next check"
        value={formatMoney(nextCheck.effectiveNet)}
        detail={appendIncompleteNote(formatNearDate(nextCheck.payday), [nextCheck])}
        onPress={() => router.navigate(`/check/${toIsoDate(nextCheck.payday)}`)}
      />
      <StatTile
        icon={TrendingUpIcon}
        tone="info"
        label="12 months"
        value={formatMoney(sumNet(checks))}
        detail={appendIncompleteNote('Net, from today', checks)}
      />
    </EqualRow>
  );
}

export function YearSummary({ ledger, year }: { ledger: PayLedger; year: number }) {
  const currency = useAppState(selectCurrency);
  const { formatMoney } = useAppState(selectFormatters);
  const runFileTask = useFileTask();
  const checks = ledger.listChecksOfYear(year);
  const incompleteChecks = checks.filter((check) => check.isIncomplete);
  const gross = sumCents(checks, (check) => check.effectiveGross);
  const bars = MONTH_NAMES.map((name, index) => {
    const net = sumNet(checks.filter(({ payday }) => getDateParts(payday).month === index + 1));
    return { axisLabel: name.charAt(0), value: net, description: `${name}: ${formatMoney(net)}` };
  });

  function exportCsv() {
    return runFileTask((files) =>
      files.shareFile({
        baseName: `hitchlight-pay-${year}`,
        extension: 'csv',
        content: buildPayCsv(checks, currency),
      }),
    );
  }

  return (
    <>
      <HeadlineFigure
        testID="pay-year-net"
        label="Estimated net"
        value={formatMoney(sumNet(checks))}
        detail={
          checks.length > 0
            ? appendIncompleteNote(`${formatMoney(gross)} gross`, checks)
            : `You have no checks in ${year}.`
        }
      />
      {incompleteChecks[0] && (
        <MissingScheduleBanner
          firstDay={incompleteChecks[0].from}
          consequence={`${formatCount(incompleteChecks.length, 'check is', 'checks are')} missing days.`}
        />
      )}
      {checks.length > 0 && <BarChart title="Net by month" bars={bars} formatValue={formatMoney} />}
      <UpcomingTiles ledger={ledger} />
      {checks.length > 0 && (
        <View className="-mb-2 flex-row flex-wrap items-center justify-between">
          <Text role="heading" aria-level={2} size="heading">
            {formatCount(checks.length, 'check')}
          </Text>
          <Button
            label="Export CSV"
            icon={FileSpreadsheetIcon}
            variant="plain"
            onPress={exportCsv}
          />
        </View>
      )}
    </>
  );
}
