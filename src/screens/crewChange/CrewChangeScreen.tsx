import { useState } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import type { DayNumber } from '@/domain/dates';
import { findCrewChange } from '@/domain/schedule/crewChangeMoves';
import { findInterval } from '@/domain/timeline';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import { useAppState, useAppStore } from '@/store/AppProvider';
import { selectSchedule, selectToday } from '@/store/selectors';

import { CrewChangeForm } from './CrewChangeForm';
import { RotationForm } from '../rotation/RotationForm';

function CrewChangeLoader({ day }: { day: DayNumber }) {
  const store = useAppStore();
  // Read once, so that saving does not replace the form during its exit transition.
  const [schedule] = useState(() => selectSchedule(store.getState()));
  const crewChange = findCrewChange(schedule, day);
  if (!crewChange) return <NotFoundScreen />;

  // The first day on of a job is its first rotation's own start date.
  const cycle = findInterval(schedule.cycles, day);
  const previousJobId = findInterval(schedule.cycles, day - 1)?.rotation.jobId;
  if (cycle?.startDay === day && cycle.rotation.jobId !== previousJobId) {
    return (
      <RotationForm record={cycle.rotation} title="First day on" subtitle="Later hitches follow" />
    );
  }
  return <CrewChangeForm crewChange={crewChange} />;
}

export function CrewChangeScreen() {
  const day = parseDayParam(useRouteParam('date'), useAppState(selectToday));
  return day === null ? <NotFoundScreen /> : <CrewChangeLoader key={day} day={day} />;
}
