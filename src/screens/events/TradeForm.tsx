import { useParsedDate } from '@/components/form/DateField';
import { FormDateField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useRecordForm, type FormOf } from '@/components/form/useRecordForm';
import { Section } from '@/components/ui/Section';
import { countDays, toDayRange, type DayNumber } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import type { DayEvent } from '@/domain/records/schedule';
import { listTradeParts, type TradeKind } from '@/domain/schedule/trades';
import { getCalendarPath, useChangeCompletion, useDetailDay } from '@/hooks/scheduleNavigation';
import { removeScheduleRecord } from '@/store/actions/scheduleRecords';
import { saveTrade, TRADE_FIELD_NAMES } from '@/store/actions/trades';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { createTradeFormSchema } from './tradeFormSchema';
import { ConflictBanner } from '../review/ConflictBanner';

const SIDE_LABELS = {
  tradeOff: { title: 'Days you take off', from: 'First day off', to: 'Last day off (optional)' },
  tradeOn: { title: 'Days you work instead', from: 'First day on', to: 'Last day on (optional)' },
};

interface SideFieldsProps {
  form: FormOf<typeof createTradeFormSchema>;
  kind: TradeKind;
  initialDay: DayNumber;
}

function SideFields({
  form: { control, values, parsedValues },
  kind,
  initialDay,
}: SideFieldsProps) {
  const names = TRADE_FIELD_NAMES[kind];
  const labels = SIDE_LABELS[kind];
  const { formatRange } = useAppState(selectFormatters);
  const from = useParsedDate(values[names.from]);
  const range = parsedValues && toDayRange(parsedValues[names.from], parsedValues[names.to]);
  return (
    <Section title={labels.title}>
      <FormDateField
        control={control}
        name={names.from}
        label={labels.from}
        initialDay={initialDay}
      />
      <FormDateField
        control={control}
        name={names.to}
        label={labels.to}
        hint={range && `${formatRange(range, 'short')} · ${formatCount(countDays(range), 'day')}`}
        rangeStart={from.ok ? from.value : undefined}
      />
    </Section>
  );
}

interface TradeFormProps {
  /** The side that the user started from, which comes first. */
  kind: TradeKind;
  firstDay: DayNumber;
  /** Any event of the trade to correct. */
  event?: DayEvent;
}

export function TradeForm({ kind, firstDay, event }: TradeFormProps) {
  const events = useAppState((state) => state.records.events);
  const { formatDate, formatIsoDate } = useAppState(selectFormatters);
  const offParts = event ? listTradeParts(events, event, 'tradeOff') : [];
  const onParts = event ? listTradeParts(events, event, 'tradeOn') : [];
  const defaultValues = {
    offFrom: formatIsoDate(offParts[0]?.from),
    offTo: formatIsoDate(offParts.at(-1)?.to),
    onFrom: formatIsoDate(onParts[0]?.from),
    onTo: formatIsoDate(onParts.at(-1)?.to),
  };
  if (!event) defaultValues[TRADE_FIELD_NAMES[kind].from] = formatDate(firstDay);

  const form = useRecordForm({
    createSchema: createTradeFormSchema,
    defaultValues,
    parentPath: getCalendarPath(firstDay),
    isLog: true,
    savedMessage: 'Trade saved.',
    buildAction: (dates) => saveTrade(dates, event?.id),
    onSaved: useChangeCompletion(useDetailDay()),
  });
  const otherKind = kind === 'tradeOn' ? 'tradeOff' : 'tradeOn';

  return (
    <FormScreen
      form={form}
      title="Trade days"
      deletion={
        event && {
          action: removeScheduleRecord({ key: 'events', record: event }),
          verb: 'Remove',
          noun: 'trade',
          message: 'The days on both sides go back to your schedule.',
        }
      }
    >
      <ConflictBanner records={[...offParts, ...onParts]} />
      <SideFields form={form} kind={kind} initialDay={firstDay} />
      <SideFields form={form} kind={otherKind} initialDay={firstDay} />
    </FormScreen>
  );
}
