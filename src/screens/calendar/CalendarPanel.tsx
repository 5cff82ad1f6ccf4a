import { router } from 'expo-router';
import { useState } from 'react';

import { CalendarPager } from '@/components/calendar/CalendarPager';
import { CalendarStepper } from '@/components/calendar/CalendarStepper';
import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import {
  findDateLimitError,
  getDateParts,
  getUnitRange,
  toIsoDate,
  type DayNumber,
} from '@/domain/dates';
import { listCalendarMarks } from '@/domain/planning/calendarMarks';
import { formatLocationCounts } from '@/domain/schedule/labels';
import { countDaysByLocation } from '@/domain/schedule/locationIntervals';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useAppState } from '@/store/AppProvider';
import {
  selectPayLedger,
  selectSchedule,
  selectShowHolidays,
  selectToday,
} from '@/store/selectors';

import { JumpToDateSheet } from './JumpToDateSheet';
import { Legend } from './Legend';
import { useCalendarPeriod } from './useCalendarPeriod';
import { ViewToolbar } from './ViewToolbar';
import { YearCalendar } from './YearCalendar';

export function CalendarPanel() {
  const today = useAppState(selectToday);
  const records = useAppState((state) => state.records);
  const schedule = useAppState(selectSchedule);
  const ledger = useAppState(selectPayLedger);
  const showHolidays = useAppState(selectShowHolidays);
  const { columnWidth } = useScreenLayout();
  const [{ view, day }, showPeriod] = useCalendarPeriod();
  const [isJumpOpen, setIsJumpOpen] = useState(false);

  const { year } = getDateParts(day);
  const range = getUnitRange(view, day);
  const showMonth = (monthDay: DayNumber) => showPeriod({ view: 'month', day: monthDay });
  const jumpAction = { name: 'go to a date', onPress: () => setIsJumpOpen(true) };

  function openDay(selectedDay: DayNumber) {
    const limitError = findDateLimitError(selectedDay, today);
    if (limitError) showErrorToast(limitError);
    else router.navigate(`/day/${toIsoDate(selectedDay)}`);
  }

  function jumpToDay(selectedDay: DayNumber) {
    setIsJumpOpen(false);
    showMonth(selectedDay);
    openDay(selectedDay);
  }

  function renderPeriod(firstDay: DayNumber) {
    const marks = listCalendarMarks(records, ledger, showHolidays, getUnitRange(view, firstDay));
    return view === 'month' ? (
      <MonthCalendar monthDay={firstDay} width={columnWidth} marks={marks} onSelectDay={openDay} />
    ) : (
      <YearCalendar year={getDateParts(firstDay).year} marks={marks} onSelectMonth={showMonth} />
    );
  }

  return (
    <>
      <ViewToolbar view={view} year={year} onChange={showPeriod} />
      <CalendarStepper
        unit={view}
        day={day}
        onChange={(nextDay) => showPeriod({ view, day: nextDay })}
        labelAction={jumpAction}
      />
      <Text testID="calendar-totals" size="small" color="secondary" className="text-center">
        {formatLocationCounts(countDaysByLocation(schedule, range))}
      </Text>
      <CalendarPager
        unit={view}
        day={day}
        width={columnWidth}
        renderPeriod={renderPeriod}
        onChange={(nextDay) => showPeriod({ view, day: nextDay })}
      />
      <Legend />
      {isJumpOpen && (
        <JumpToDateSheet onSelectDay={jumpToDay} onClose={() => setIsJumpOpen(false)} />
      )}
    </>
  );
}
