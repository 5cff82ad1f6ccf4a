import { router } from 'expo-router';

import { CalendarStepper } from '@/components/calendar/CalendarStepper';
import { ReviewBanner } from '@/components/ReviewBanner';
import { CardList } from '@/components/ui/CardList';
import { getDateParts } from '@/domain/dates';
import type { PayLedger } from '@/domain/pay/ledger';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

import { CheckRow } from './CheckRow';
import { YearSummary } from './YearSummary';

export function PayOverview({ ledger }: { ledger: PayLedger }) {
  const today = useAppState(selectToday);
  const day = parseDayParam(`${useRouteParam('year')}-01-01`, today) ?? today;
  const { year } = getDateParts(day);
  const nextPayday = ledger.findNextPayday(today);
  return (
    <CardList
      items={ledger.listChecksOfYear(year)}
      getKey={(check) => check.id}
      renderItem={(check) => <CheckRow check={check} isNext={check.payday === nextPayday} />}
      header={
        <>
          <ReviewBanner />
          <CalendarStepper
            unit="year"
            day={day}
            minDay={Math.min(ledger.paydayRange?.from ?? today, today)}
            onChange={(nextDay) => router.setParams({ year: String(getDateParts(nextDay).year) })}
          />
          <YearSummary ledger={ledger} year={year} />
        </>
      }
    />
  );
}
