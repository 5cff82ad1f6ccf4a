import { View } from 'react-native';

import { CREW_CHANGE_ICON, STATUS_ICONS } from '@/components/dayPresentation';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { toIsoDate } from '@/domain/dates';
import { joinDetails } from '@/domain/formatting';
import { findCrewChange, shouldShiftRelief } from '@/domain/schedule/crewChangeMoves';
import { canEndAbsence } from '@/domain/schedule/dayRecords';
import { DESTINATION_LABELS } from '@/domain/schedule/labels';
import { getDayStatus, isCrewChangeDay } from '@/domain/schedule/schedule';
import { openRecord } from '@/hooks/navigation';
import { openCrewChange } from '@/hooks/scheduleNavigation';
import { useEdit } from '@/hooks/useEdit';
import type { RecordsAction } from '@/store/actions/action';
import { postponeRelief } from '@/store/actions/crewChanges';
import { endAbsence } from '@/store/actions/events';
import { useAppState, useAppStore, useServices } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

/** Returns a function that logs a change without a form. */
function useQuickLog() {
  const { haptics } = useServices();
  const { tryEdit } = useEdit();
  return async function logChange(action: RecordsAction, message: string) {
    if (await tryEdit(action, { isLog: true, message })) haptics.signalSuccess();
  };
}

/** Appears on a crew-change day. */
export function CrewChangeToday() {
  const store = useAppStore();
  const today = useAppState(selectToday);
  const schedule = useAppState(selectSchedule);
  const { formatTime } = useAppState(selectFormatters);
  const logChange = useQuickLog();
  const crewChange = findCrewChange(schedule, today);
  if (!crewChange) return null;
  const { destination, time } = crewChange;

  const stayAboard = () => {
    const isShifted = shouldShiftRelief(schedule, store.getState().records.events, crewChange);
    const message = `One more day logged. Schedule ${isShifted ? 'shifted' : 'kept'}.`;
    return logChange(postponeRelief(today), message);
  };

  return (
    <RowGroup>
      <ListRow
        {...CREW_CHANGE_ICON}
        title="Crew change today"
        subtitle={joinDetails([DESTINATION_LABELS[destination], time && formatTime(time)])}
        onPress={() => openCrewChange(today)}
      />
      {destination === 'home' && (
        <View className="px-4 pb-4">
          <Button label="Still aboard" variant="primary" onPress={stayAboard} />
        </View>
      )}
    </RowGroup>
  );
}

/** Appears on a day at home, for going back to work before the next day on. */
export function BackToWorkButton() {
  const today = useAppState(selectToday);
  const schedule = useAppState(selectSchedule);
  const logChange = useQuickLog();
  if (getDayStatus(schedule, today) !== 'off' || isCrewChangeDay(schedule, today)) return null;

  return canEndAbsence(schedule, today) ? (
    <Button
      label="Back aboard today"
      icon={STATUS_ICONS.on.icon}
      onPress={() => logChange(endAbsence(today), 'Back aboard today.')}
    />
  ) : (
    <Button
      label="Log a trip"
      icon={STATUS_ICONS.rideOver.icon}
      onPress={() => openRecord('event', undefined, { kind: 'rideOver', from: toIsoDate(today) })}
    />
  );
}
