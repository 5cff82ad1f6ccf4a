import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ImpactPreview } from '@/components/form/ImpactPreview';
import { ShiftChoiceField } from '@/components/form/ShiftChoiceField';
import { useFieldSchemas, useRecordForm } from '@/components/form/useRecordForm';
import { Disclosure } from '@/components/ui/Disclosure';
import { addDaysToDate, toDayNumber, toIsoDate, type IsoDate } from '@/domain/dates';
import { findCrewChange } from '@/domain/schedule/crewChangeMoves';
import { getEventName } from '@/domain/schedule/labels';
import { getDayNote } from '@/domain/schedule/notes';
import { getServiceValues } from '@/domain/seaService/serviceInput';
import { getCalendarPath, useChangeCompletion, useDetailDay } from '@/hooks/scheduleNavigation';
import { combineActions } from '@/store/actions/action';
import type { EventDraft } from '@/store/actions/events';
import { setDayNote } from '@/store/actions/notes';
import { removeScheduleRecord } from '@/store/actions/scheduleRecords';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule } from '@/store/selectors';

import { EventDateFields } from './EventDateFields';
import { EventDetailFields } from './EventDetailFields';
import { buildEventAction, findShiftableRelief, type StoredChange } from './eventFormAction';
import { createEventFormSchema } from './eventFormSchema';
import { ConflictBanner } from '../review/ConflictBanner';

/** Returns the date that the `to` field shows for `draft`. */
function getEndFieldDate({ kind, from, to }: EventDraft): IsoDate | null {
  if (kind === 'homeEarly') return to && addDaysToDate(to, 1);
  return to === from ? null : to;
}

export function EventForm({ draft, event, shift }: StoredChange & { draft: EventDraft }) {
  const schedule = useAppState(selectSchedule);
  const notes = useAppState((state) => state.records.notes);
  const { formatDate, formatIsoDate, formatDecimal } = useAppState(selectFormatters);
  const detailDay = useDetailDay();
  const noteDate = detailDay === null ? null : toIsoDate(detailDay);
  const { kind } = draft;
  const firstDay = toDayNumber(draft.from);
  const name = getEventName(draft);
  const extendsShift = !event && !!findCrewChange(schedule, firstDay)?.move?.shiftsSchedule;

  const form = useRecordForm({
    createSchema: createEventFormSchema,
    defaultValues: {
      kind,
      from: formatDate(firstDay),
      to: formatIsoDate(getEndFieldDate(draft)),
      shiftsSchedule: !!shift || extendsShift,
      rate: formatDecimal(draft.rate),
      label: draft.label ?? '',
      service: getServiceValues(draft.service),
      note: noteDate ? getDayNote(notes, noteDate) : '',
    },
    parentPath: getCalendarPath(firstDay),
    isLog: true,
    savedMessage: `${name} saved.`,
    buildAction(values) {
      const action = buildEventAction(schedule, { event, shift }, values);
      return noteDate ? combineActions(setDayNote(noteDate, values.note), action) : action;
    },
    onSaved: useChangeCompletion(detailDay),
  });
  const { values, impact } = form;
  const from = useFieldSchemas().date.safeParse(values.from).data;
  const isLateRelief =
    kind === 'rideOver' &&
    (!!shift || (!!from && findShiftableRelief(schedule, from, event) !== null));
  // A shift has no rate or vessel of its own, so it and they exclude each other.
  const hasDetails = values.rate.trim() !== '' || values.service.vesselSource !== 'none';
  const asksFirstDay = !shift && (!!event || detailDay === null);
  const detailFields = kind !== 'sick' && kind !== 'homeEarly' && (
    <EventDetailFields form={form} firstDay={firstDay} />
  );
  const removal = event
    ? removeScheduleRecord({ key: 'events', record: event })
    : shift && removeScheduleRecord({ key: 'shifts', record: shift });

  return (
    <FormScreen
      form={form}
      hasOwnPreview
      title={name}
      subtitle={asksFirstDay ? undefined : `From ${formatDate(firstDay, 'weekdayYear')}`}
      deletion={
        removal && {
          action: removal,
          verb: 'Remove',
          noun: 'change',
          message: 'Its days go back to your schedule.',
        }
      }
    >
      {event && <ConflictBanner records={[event]} />}
      <EventDateFields form={form} asksFirstDay={asksFirstDay} />
      {isLateRelief && !hasDetails && (
        <ShiftChoiceField
          shiftsSchedule={values.shiftsSchedule}
          onChange={(shiftsSchedule) => form.setField('shiftsSchedule', shiftsSchedule)}
        />
      )}
      {isLateRelief && (hasDetails || !values.shiftsSchedule) && (
        <Disclosure label="Another rate or boat" shouldExpand={hasDetails}>
          {detailFields}
        </Disclosure>
      )}
      {!isLateRelief && detailFields}
      {impact && <ImpactPreview impact={impact} />}
      {noteDate && <FormTextField control={form.control} name="note" label="Note" multiline />}
    </FormScreen>
  );
}
