import { router } from 'expo-router';
import { memo } from 'react';

import { CalendarStepper } from '@/components/calendar/CalendarStepper';
import { ReviewBanner } from '@/components/ReviewBanner';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EqualRow } from '@/components/ui/EqualRow';
import { getDateParts, getYearRange, type DayNumber } from '@/domain/dates';
import { useAppState } from '@/store/AppProvider';
import { selectPayLedger, selectToday } from '@/store/selectors';

import { CheckRow } from './CheckRow';
import { openCheck } from './navigation';
import { MissingPayBanner, TaxOfferBanner } from './PayBanners';
import { PayOutlook } from './PayOutlook';
import { ShortCheckRows } from './ShortCheckRows';
import { YearSummary } from './YearSummary';

interface PayOverviewProps {
  year: number;
  /** If false, the list starts at the next check, and a button shows the earlier ones. */
  showsWholeYear: boolean;
}

export const PayOverview = memo(function PayOverview({ year, showsWholeYear }: PayOverviewProps) {
  const today = useAppState(selectToday);
  const ledger = useAppState(selectPayLedger);
  const nextPayday = ledger.findNextPayday(today);
  const checks = ledger.listChecksOfYear(year);
  const nextIndex = checks.findIndex(({ payday }) => payday === nextPayday);
  const hiddenCount = showsWholeYear ? 0 : Math.max(0, nextIndex);
  const lastCheck = checks[hiddenCount - 1];

  function showYearOf(day: DayNumber) {
    const nextYear = getDateParts(day).year;
    router.setParams({
      year: nextYear === getDateParts(today).year ? undefined : String(nextYear),
    });
  }

  return (
    <CardList
      items={checks.slice(hiddenCount)}
      mountsAllItems={showsWholeYear}
      getKey={(check) => check.id}
      renderItem={(check) => <CheckRow check={check} isNext={check.payday === nextPayday} />}
      header={
        <>
          <PayOutlook />
          <ShortCheckRows />
          <ReviewBanner />
          <MissingPayBanner />
          <TaxOfferBanner />
          <CalendarStepper
            unit="year"
            day={getYearRange(year).from}
            minDay={Math.min(ledger.paydayRange?.from ?? today, today)}
            onChange={showYearOf}
          />
          <YearSummary year={year} checks={checks} />
          {lastCheck && (
            <EqualRow>
              <Button
                label={`Show ${hiddenCount} earlier`}
                onPress={() => router.setParams({ year: String(year) })}
              />
              <Button label="Last check" onPress={() => openCheck(lastCheck.payday)} />
            </EqualRow>
          )}
        </>
      }
    />
  );
});
