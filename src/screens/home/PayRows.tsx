import { router } from 'expo-router';

import { MARK_ICONS } from '@/components/dayPresentation';
import { ListRow } from '@/components/ui/ListRow';
import { toIsoDate } from '@/domain/dates';
import { sumCents } from '@/domain/pay/money';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectPayLedger, selectToday } from '@/store/selectors';

export function PayRows() {
  const today = useAppState(selectToday);
  const ledger = useAppState(selectPayLedger);
  const { formatNearDate, formatMoney } = useAppState(selectFormatters);
  const payday = ledger.findNextPayday(today);
  if (payday === null) return null;
  const checks = ledger.listChecks({ from: payday, to: payday });
  const isIncomplete = checks.some((check) => check.isIncomplete);
  return (
    <ListRow
      {...MARK_ICONS.payday}
      title={payday === today ? 'Payday today' : 'Next payday'}
      badge={isIncomplete ? { label: 'Incomplete', tone: 'warning' } : undefined}
      subtitle={`${formatNearDate(payday)} · est. net`}
      value={formatMoney(sumCents(checks, (check) => check.effectiveNet))}
      onPress={() => router.navigate(`/check/${toIsoDate(payday)}`)}
    />
  );
}
