import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { MonthStepper } from '@/components/calendar/MonthStepper';
import { YearStepper } from '@/components/calendar/YearStepper';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import {
  addMonths,
  createDay,
  findDateLimitError,
  getDateParts,
  getMonthRange,
  getYearRange,
  isInRange,
  toIsoDate,
  type DayNumber,
} from '@/domain/dates';
import { listCalendarMarks } from '@/domain/planning/calendarMarks';
import { formatLocationCounts } from '@/domain/schedule/labels';
import { countDaysByLocation } from '@/domain/schedule/stretches';
import { showErrorToast } from '@/hooks/useDispatch';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useAppState } from '@/providers/AppProvider';
import { selectSchedule, selectShowHolidays, selectToday } from '@/store/selectors';

import { JumpToDateSheet } from './JumpToDateSheet';
import { Legend } from './Legend';
import { SwipeArea } from './SwipeArea';
import { useCalendarPeriod } from './useCalendarPeriod';
import { YearCalendar } from './YearCalendar';

const MAX_VIEW_LABEL_FONT_SIZE = 20;

export function CalendarPanel() {
  const today = useAppState(selectToday);
  const records = useAppState((state) => state.records);
  const schedule = useAppState(selectSchedule);
  const showHolidays = useAppState(selectShowHolidays);
  const { columnWidth } = useScreenLayout();
  const [{ view, day }, showPeriod] = useCalendarPeriod();
  const [isJumpOpen, setIsJumpOpen] = useState(false);

  const isMonthView = view === 'month';
  const { year } = getDateParts(day);
  const range = isMonthView ? getMonthRange(day) : getYearRange(year);
  const marks = listCalendarMarks(records, showHolidays, range);
  const showMonth = (monthDay: DayNumber) => showPeriod({ view: 'month', day: monthDay });
  const jumpAction = { name: 'go to a date', onPress: () => setIsJumpOpen(true) };
  const viewSegments = [
    {
      label: 'Month',
      isSelected: isMonthView,
      onPress: () => showMonth(isInRange(today, range) ? today : day),
    },
    { label: 'Year', isSelected: !isMonthView, onPress: () => showPeriod({ view: 'year', day }) },
  ];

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

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <SegmentedControl
            label="View"
            segments={viewSegments}
            maxFontSize={MAX_VIEW_LABEL_FONT_SIZE}
          />
        </View>
        <Button label="Today" onPress={() => showPeriod({ view, day: today })} />
      </View>
      {isMonthView ? (
        <MonthStepper monthDay={day} onChange={showMonth} labelAction={jumpAction} />
      ) : (
        <YearStepper
          year={year}
          onChange={(nextYear) => showPeriod({ view, day: createDay(nextYear, 1, 1) })}
          labelAction={jumpAction}
        />
      )}
      <Text testID="calendar-totals" size="small" color="secondary" className="text-center">
        {formatLocationCounts(countDaysByLocation(schedule, range))}
      </Text>
      <SwipeArea
        onSwipe={(offset) =>
          showPeriod({ view, day: addMonths(day, isMonthView ? offset : 12 * offset) })
        }
      >
        {isMonthView ? (
          <MonthCalendar monthDay={day} width={columnWidth} marks={marks} onSelectDay={openDay} />
        ) : (
          <YearCalendar year={year} marks={marks} onSelectMonth={showMonth} />
        )}
      </SwipeArea>
      <Legend />
      {isJumpOpen && (
        <JumpToDateSheet onSelectDay={jumpToDay} onClose={() => setIsJumpOpen(false)} />
      )}
    </>
  );
}
