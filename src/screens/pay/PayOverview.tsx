import { router } from 'expo-router';

import { YearStepper } from '@/components/calendar/YearStepper';
import { ReviewBanner } from '@/components/ReviewBanner';
import { CardList } from '@/components/ui/CardList';
import { getDateParts } from '@/domain/dates';
import type { PayLedger } from '@/domain/pay/ledger';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/providers/AppProvider';
import { selectToday } from '@/store/selectors';

import { CheckRow } from './CheckRow';
import { YearSummary } from './YearSummary';

export function PayOverview({ ledger }: { ledger: PayLedger }) {
  const today = useAppState(selectToday);
  const { year } = getDateParts(parseDayParam(`${useRouteParam('year')}-01-01`, today) ?? today);
  const nextPayday = ledger.getNextPayday(today);
  return (
    <CardList
      items={ledger.listChecksOfYear(year)}
      getKey={(check) => String(check.payday)}
      renderItem={(check) => <CheckRow check={check} isNext={check.payday === nextPayday} />}
      header={
        <>
          <ReviewBanner />
          <YearStepper
            year={year}
            minYear={Math.min(ledger.firstYear, getDateParts(today).year)}
            onChange={(nextYear) => router.setParams({ year: String(nextYear) })}
          />
          <YearSummary ledger={ledger} year={year} />
        </>
      }
    />
  );
}
