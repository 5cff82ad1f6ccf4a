import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/formatting';
import { listShortChecks } from '@/domain/pay/checks';
import { describeStubGap } from '@/domain/pay/stubComparison';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectPayLedger } from '@/store/selectors';

import { openCheck } from './navigation';

const COLLAPSED_ROW_COUNT = 2;
const ROWS_PER_EXPANSION = 10;

/** Lists the checks that came short and are not settled, newest first. */
export function ShortCheckRows() {
  const formatters = useAppState(selectFormatters);
  const ledger = useAppState(selectPayLedger);
  const stubs = useAppState((state) => state.records.stubs);
  const checks = useMemo(() => listShortChecks(ledger, stubs), [ledger, stubs]);
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  return (
    <>
      {checks.slice(0, rowCount).map((check) => (
        <ListRow
          key={check.id}
          icon={TriangleAlertIcon}
          tone="danger"
          title={describeStubGap(check, check.stub!, formatters).title}
          subtitle={`${formatters.formatNearDate(check.payday)} check`}
          onPress={() => openCheck(check.payday)}
        />
      ))}
      {checks.length > rowCount && (
        <ListRow
          title={formatCount(checks.length - rowCount, 'more short check')}
          onPress={() => setRowCount(rowCount + ROWS_PER_EXPANSION)}
        />
      )}
    </>
  );
}
