import { View } from 'react-native';

import { MissingScheduleBanner } from '@/components/MissingScheduleBanner';
import { BarChart } from '@/components/ui/BarChart';
import { FittedText, Text } from '@/components/ui/Text';
import { getDateParts } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { sumGross, sumNet } from '@/domain/pay/checks';
import type { Paycheck } from '@/domain/pay/paycheck';
import { groupItems } from '@/lib/grouping';
import { MONTH_NAMES } from '@/registry/calendarNames';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { appendIncompleteNote } from './incompleteNote';

function MonthChart({ checks }: { checks: Paycheck[] }) {
  const { formatMoney } = useAppState(selectFormatters);
  const checksByMonth = groupItems(checks, ({ payday }) => getDateParts(payday).month);
  const bars = MONTH_NAMES.map((name, index) => {
    const net = sumNet(checksByMonth.get(index + 1) ?? []);
    return { axisLabel: name.charAt(0), value: net, description: `${name}: ${formatMoney(net)}` };
  });
  return <BarChart title="Net by month" bars={bars} formatValue={formatMoney} />;
}

export function YearSummary({ year, checks }: { year: number; checks: Paycheck[] }) {
  const { formatMoney } = useAppState(selectFormatters);
  const incompleteChecks = checks.filter((check) => check.isIncomplete);
  const totals = `Net of ${formatCount(checks.length, 'check')} · ${formatMoney(sumGross(checks))} gross`;
  return (
    <>
      <View accessible className="-mt-2">
        <FittedText testID="pay-year-net" size="figure" isTabular className="text-center">
          {formatMoney(sumNet(checks))}
        </FittedText>
        <Text size="small" color="secondary" className="text-center">
          {checks.length > 0
            ? appendIncompleteNote(totals, checks)
            : `You have no checks in ${year}.`}
        </Text>
      </View>
      {incompleteChecks[0] && (
        <MissingScheduleBanner
          firstDay={incompleteChecks[0].from}
          consequence={`${formatCount(incompleteChecks.length, 'check is', 'checks are')} missing days.`}
        />
      )}
      {checks.length > 0 && <MonthChart checks={checks} />}
    </>
  );
}
