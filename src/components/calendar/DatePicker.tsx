import { useState } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { SHEET_MAX_WIDTH } from '@/components/ui/Sheet';
import { createDay, getDateParts, MAX_YEARS_AHEAD, MIN_YEAR, type DayNumber } from '@/domain/dates';
import { SCREEN_PADDING, useScreenLayout } from '@/hooks/useScreenLayout';
import { MONTH_NAMES } from '@/registry/calendarNames';
import { useAppState } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

import { CalendarPager } from './CalendarPager';
import { CalendarStepper } from './CalendarStepper';
import { MonthCalendar } from './MonthCalendar';

const YEARS_PER_PAGE = 10;

/** Asks for a year and then for a month of it. */
function MonthChooser({
  initialYear,
  onSelect,
}: {
  initialYear: number;
  onSelect(monthDay: DayNumber): void;
}) {
  const maxYear = getDateParts(useAppState(selectToday)).year + MAX_YEARS_AHEAD;
  const [firstYear, setFirstYear] = useState(initialYear - (initialYear % YEARS_PER_PAGE));
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const lastYear = Math.min(firstYear + YEARS_PER_PAGE - 1, maxYear);

  if (selectedYear !== null) {
    return (
      <ChipRow>
        {MONTH_NAMES.map((name, index) => (
          <Chip
            isWide
            key={name}
            label={`${name.slice(0, 3)} ${selectedYear}`}
            onPress={() => onSelect(createDay(selectedYear, index + 1, 1))}
          />
        ))}
      </ChipRow>
    );
  }
  const years = Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
  return (
    <>
      <PeriodStepper
        label={`${firstYear} – ${lastYear}`}
        unit="decade"
        canStepBack={firstYear > MIN_YEAR}
        canStepForward={lastYear < maxYear}
        onStep={(offset) => setFirstYear(firstYear + offset * YEARS_PER_PAGE)}
      />
      <ChipRow>
        {years.map((year) => (
          <Chip isWide key={year} label={String(year)} onPress={() => setSelectedYear(year)} />
        ))}
      </ChipRow>
    </>
  );
}

interface DatePickerProps {
  selectedDay?: DayNumber;
  onSelectDay(day: DayNumber): void;
}

/** The month grid of a Sheet, with the hitch colors and a jump to any year. */
export function DatePicker({ selectedDay, onSelectDay }: DatePickerProps) {
  const today = useAppState(selectToday);
  const width = Math.min(useScreenLayout().width, SHEET_MAX_WIDTH) - 2 * SCREEN_PADDING;
  const [monthDay, setMonthDay] = useState(selectedDay ?? today);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function selectMonth(day: DayNumber) {
    setMonthDay(day);
    setIsChoosingMonth(false);
  }

  if (isChoosingMonth)
    return <MonthChooser initialYear={getDateParts(monthDay).year} onSelect={selectMonth} />;
  return (
    <>
      <CalendarStepper
        unit="month"
        day={monthDay}
        onChange={setMonthDay}
        labelAction={{ name: 'choose a year', onPress: () => setIsChoosingMonth(true) }}
      />
      <CalendarPager
        unit="month"
        day={monthDay}
        width={width}
        onChange={setMonthDay}
        renderPeriod={(firstDay) => (
          <MonthCalendar
            monthDay={firstDay}
            width={width}
            hasFixedHeight
            highlightedDay={selectedDay}
            onSelectDay={onSelectDay}
          />
        )}
      />
    </>
  );
}
