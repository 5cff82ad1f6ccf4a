import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useDeferredValue, useMemo, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { addMonths, toIsoDate } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { listShortChecks } from '@/domain/pay/checks';
import type { Paycheck } from '@/domain/pay/paycheck';
import { describeStubGap } from '@/domain/pay/stubComparison';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { openCheck } from './navigation';

const COLLAPSED_ROW_COUNT = 2;
const ROWS_PER_EXPANSION = 10;
const RECENT_MONTH_COUNT = 6;

/** Stubs from before the recent months are compared after the first frame, as they can span a career. */
function useShortChecks(): Paycheck[] {
  const figures = useAppState((state) => state.figures);
  const deferredFigures = useDeferredValue<typeof figures | null>(figures, null);
  const cutoff = toIsoDate(addMonths(useAppState(selectToday), -RECENT_MONTH_COUNT));
  const recentChecks = useMemo(() => {
    const stubs = figures.records.stubs.filter(({ periodEnd }) => periodEnd >= cutoff);
    return listShortChecks(figures.ledger, stubs);
  }, [figures, cutoff]);
  const olderChecks = useMemo(() => {
    if (!deferredFigures) return [];
    const stubs = deferredFigures.records.stubs.filter(({ periodEnd }) => periodEnd < cutoff);
    return listShortChecks(deferredFigures.ledger, stubs);
  }, [deferredFigures, cutoff]);
  return [...recentChecks, ...olderChecks];
}

/** Lists the checks that came short and are not settled, newest first. */
export function ShortCheckRows() {
  const formatters = useAppState(selectFormatters);
  const checks = useShortChecks();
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
