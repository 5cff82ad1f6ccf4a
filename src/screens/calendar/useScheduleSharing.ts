import { getNextTwelveMonths, getYearRange, toIsoDate } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import type { CrewLocation } from '@/domain/records/schedule';
import { listCrewChanges } from '@/domain/schedule/crewChanges';
import { countDaysByLocation } from '@/domain/schedule/locationIntervals';
import { buildCalendarFile } from '@/domain/sharing/calendarFile';
import { buildScheduleText } from '@/domain/sharing/scheduleText';
import { planCalendarEvents } from '@/domain/sharing/sentEvents';
import { buildYearDocument } from '@/domain/sharing/yearDocument';
import { shareMessage } from '@/hooks/shareMessage';
import { recordSentEvents } from '@/store/actions/sentEvents';
import { useAppStore, useServices } from '@/store/AppProvider';
import type { AppState } from '@/store/appStore';
import {
  selectFirstWeekday,
  selectFormatters,
  selectPaperSize,
  selectSchedule,
  selectServiceLog,
} from '@/store/selectors';

const BASE_NAME = 'hitch-schedule';

function assertCrewChangeAhead(state: AppState): void {
  if (listCrewChanges(selectSchedule(state), getNextTwelveMonths(state.today)).length > 0) return;
  throw new ValidationError(
    'You have no crew change in the next 12 months, so there’s nothing to send.',
  );
}

/** Each function rejects with a ValidationError if it has nothing to share. */
export function useScheduleSharing() {
  const store = useAppStore();
  const { clock, files } = useServices();

  async function shareCalendarFile(location: CrewLocation): Promise<void> {
    const { sentEvents } = store.readStoredRecords();
    const state = store.getState();
    const { today } = state;
    // After a job ends, the file is still needed to cancel the hitches that were sent.
    const hasSentComingEvents = sentEvents.some(({ to }) => to >= toIsoDate(today));
    if (!hasSentComingEvents) assertCrewChangeAhead(state);

    const now = clock.getNow();
    const log = selectServiceLog(state);
    const formatters = selectFormatters(state);
    const events = planCalendarEvents({ schedule: log.schedule, location, sentEvents, today, now });
    const content = buildCalendarFile({ events, log, formatters, today, now });
    // The write comes first: an event that left the app unrecorded could never be cancelled.
    store.dispatch(recordSentEvents(events));
    await files.shareFile({ baseName: BASE_NAME, extension: 'ics', content });
  }

  async function shareYearPage(year: number): Promise<void> {
    const state = store.getState();
    const schedule = selectSchedule(state);
    if (countDaysByLocation(schedule, getYearRange(year)).aboard === 0) {
      throw new ValidationError(`You have no days aboard in ${year}, so there’s nothing to print.`);
    }
    const content = buildYearDocument({
      schedule,
      year,
      today: state.today,
      firstWeekday: selectFirstWeekday(state),
      formatters: selectFormatters(state),
    });
    const paperSize = selectPaperSize(state);
    await files.sharePdf({ baseName: `${BASE_NAME}-${year}`, content, paperSize });
  }

  async function shareScheduleText(): Promise<void> {
    const state = store.getState();
    assertCrewChangeAhead(state);
    const text = buildScheduleText(selectSchedule(state), state.today, selectFormatters(state));
    await shareMessage(files, text);
  }

  return { shareCalendarFile, shareYearPage, shareScheduleText };
}
