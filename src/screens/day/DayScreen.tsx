import { NotFoundScreen } from '@/components/NotFoundScreen';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

import { DayForm } from './DayForm';

export function DayScreen() {
  const day = parseDayParam(useRouteParam('date'), useAppState(selectToday));
  return day === null ? <NotFoundScreen /> : <DayForm key={day} day={day} />;
}
