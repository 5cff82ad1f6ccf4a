import { MARK_ICONS } from '@/components/dayPresentation';
import { ListRow } from '@/components/ui/ListRow';
import { listNextChecks, sumNet } from '@/domain/pay/checks';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectPayLedger, selectToday } from '@/store/selectors';

import { openCheck } from '../pay/navigation';
import { ShortCheckRows } from '../pay/ShortCheckRows';

function NextPaydayRow() {
  const today = useAppState(selectToday);
  const { formatNearDate, formatMoney } = useAppState(selectFormatters);
  const checks = listNextChecks(useAppState(selectPayLedger), today);
  if (!checks[0]) return null;
  const { payday } = checks[0];
  const isIncomplete = checks.some((check) => check.isIncomplete);
  const hasStubs = checks.every((check) => check.stub);
  return (
    <ListRow
      {...MARK_ICONS.payday}
      title={payday === today ? 'Payday today' : 'Next payday'}
      badge={isIncomplete ? { label: 'Incomplete', tone: 'warning' } : undefined}
      subtitle={`${formatNearDate(payday)} · ${hasStubs ? 'net' : 'est. net'}`}
      value={formatMoney(sumNet(checks))}
      onPress={() => openCheck(payday)}
    />
  );
}

export function PayRows() {
  return (
    <>
      <ShortCheckRows />
      <NextPaydayRow />
    </>
  );
}
