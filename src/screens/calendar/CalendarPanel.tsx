import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { CalendarPager } from '@/components/calendar/CalendarPager';
import { CalendarStepper } from '@/components/calendar/CalendarStepper';
import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import {
  addMonths,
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

import { useCalendarPeriod } from './CalendarPeriodProvider';
import { JumpToDateSheet } from './JumpToDateSheet';
import { Legend } from './Legend';
import { YearCalendar } from './YearCalendar';

const MONTH_ROW_GAP = 12;

export function CalendarPanel() {
  const today = useAppState(selectToday);
  const records = useAppState((state) => state.records);
  const schedule = useAppState(selectSchedule);
  const ledger = useAppState(selectPayLedger);
  const showHolidays = useAppState(selectShowHolidays);
  const { columnWidth } = useScreenLayout();
  const [{ view, day }, showPeriod] = useCalendarPeriod();
  const [isJumpOpen, setIsJumpOpen] = useState(false);

  const range = getUnitRange(view, day);
  const visibleMarks = listMarks(range.from);
  const showMonth = (monthDay: DayNumber) => showPeriod({ view: 'month', day: monthDay });
  const jumpAction = { name: 'go to a date', onPress: () => setIsJumpOpen(true) };

  function listMarks(firstDay: DayNumber) {
    const marks = listCalendarMarks(records, ledger, showHolidays, getUnitRange(view, firstDay));
    return view === 'year' ? marks.filter(({ kind }) => kind !== 'holiday') : marks;
  }

  /** Another year keeps the month that the month view goes back to. */
  function turnPage(firstDay: DayNumber) {
    const monthOffset = view === 'year' ? getDateParts(day).month - 1 : 0;
    showPeriod({ view, day: addMonths(firstDay, monthOffset) });
  }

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
    const marks = firstDay === range.from ? visibleMarks : listMarks(firstDay);
    return view === 'month' ? (
      <MonthCalendar
        monthDay={firstDay}
        width={columnWidth}
        marks={marks}
        rowGap={MONTH_ROW_GAP}
        onSelectDay={openDay}
      />
    ) : (
      <YearCalendar year={getDateParts(firstDay).year} marks={marks} onSelectMonth={showMonth} />
    );
  }

  return (
    <>
      <CalendarStepper unit={view} day={day} onChange={turnPage} labelAction={jumpAction} />
      <CalendarPager
        unit={view}
        day={day}
        width={columnWidth}
        renderPeriod={renderPeriod}
        onChange={turnPage}
      />
      <Legend range={range} marks={visibleMarks} hasPlainBands={view === 'year'} />
      <View className="flex-row items-center gap-3 pl-4">
        <Text testID="calendar-totals" size="small" color="secondary" className="flex-1">
          {formatLocationCounts(countDaysByLocation(schedule, range))}
        </Text>
        <Button label="Today" variant="plain" onPress={() => showPeriod({ view, day: today })} />
      </View>
      {isJumpOpen && (
        <JumpToDateSheet onSelectDay={jumpToDay} onClose={() => setIsJumpOpen(false)} />
      )}
    </>
  );
}
