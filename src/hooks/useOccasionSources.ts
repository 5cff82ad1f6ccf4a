import { useShallow } from 'zustand/react/shallow';

import type { OccasionSources } from '@/domain/planning/occasions';
import { useAppState } from '@/store/AppProvider';
import { selectShowHolidays } from '@/store/selectors';

export function useOccasionSources(): OccasionSources {
  return useAppState(
    useShallow((state) => ({
      personalDates: state.records.personalDates,
      showHolidays: selectShowHolidays(state),
    })),
  );
}
