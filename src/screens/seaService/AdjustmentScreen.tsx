import { router } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { Platform } from 'react-native';
import { z } from 'zod/v3';

import { FormDateField, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { ServiceFields } from '@/components/form/ServiceFields';
import { useFieldSchemas, useRecordForm } from '@/components/form/useRecordForm';
import { Banner } from '@/components/ui/Banner';
import { toDayNumber } from '@/domain/dates';
import type { FieldSchemas } from '@/domain/input/fieldSchemas';
import { adjustmentSchema, type Adjustment } from '@/domain/records/seaService';
import { isBulkAdjustment } from '@/domain/seaService/adjustments';
import { getServiceValues, optionalServiceSchema } from '@/domain/seaService/serviceInput';
import { findService } from '@/domain/seaService/serviceLog';
import { removeItem } from '@/store/actions/action';
import { saveAdjustment } from '@/store/actions/seaService';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog } from '@/store/selectors';

/** The plain number pad has no minus key. */
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

function createSchema(fields: FieldSchemas) {
  const { days, reason } = adjustmentSchema.shape;
  return z.object({
    days: fields.integer.pipe(days),
    reason,
    date: fields.date,
    service: optionalServiceSchema,
  });
}

function AdjustmentForm({ record }: { record?: Adjustment }) {
  const { formatIsoDate } = useAppState(selectFormatters);
  const log = useAppState(selectServiceLog);
  const fields = useFieldSchemas();
  const isNegative = !!record && record.days < 0;
  const hasDateService =
    isNegative && isEqual(record.service, findService(log, toDayNumber(record.date)));
  const wasSavedWithoutVessel = isNegative && !record.service && !hasDateService;
  /** By default, days that are taken off come off the vessel of their date. */
  const defaultsToDateVessel = (dayCount: number) => dayCount < 0 && !wasSavedWithoutVessel;
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      days: String(record?.days ?? ''),
      reason: record?.reason ?? '',
      date: formatIsoDate(record?.date),
      service: getServiceValues(hasDateService ? null : record?.service),
    },
    parentPath: '/discharge',
    isLog: !record,
    getConfirmation: ({ days, date }) =>
      isBulkAdjustment({ days }) && !record
        ? {
            title: `Count ${days} days on one date?`,
            message: `They will all count in any month or year that includes ${formatIsoDate(date)}.`,
            confirmLabel: 'Count them',
          }
        : null,
    buildAction(values) {
      const defaultService = defaultsToDateVessel(values.days)
        ? findService(log, toDayNumber(values.date))
        : null;
      return saveAdjustment({
        ...values,
        id: record?.id,
        service: values.service ?? defaultService,
      });
    },
  });
  const { control } = form;
  const dayCount = fields.integer.safeParse(form.values.days).data ?? 0;

  function switchToLetter() {
    form.allowLeaving();
    router.replace('/letter/new');
  }

  return (
    <FormScreen
      form={form}
      title="Adjustment"
      subtitle="Add or take off days by hand"
      deletion={
        record && {
          action: removeItem('adjustments', record.id),
          noun: 'adjustment',
          message: 'Its days will leave your totals.',
        }
      }
    >
      <FormTextField
        control={control}
        name="days"
        label="Days"
        keyboardType={SIGNED_KEYBOARD}
        hint="From -365 to 365. A minus takes days off."
      />
      {isBulkAdjustment({ days: dayCount }) && (
        <Banner
          tone="info"
          message="An adjustment counts on a single date. Time at an earlier company belongs in a letter, which spreads it over its dates."
          actions={record ? [] : [{ label: 'Add a letter instead', onPress: switchToLetter }]}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="Such as time in the shipyard."
      />
      <FormDateField control={control} name="date" label="Date" />
      <ServiceFields
        control={control}
        name="service"
        noneLabel={defaultsToDateVessel(dayCount) ? 'The boat I was on that day' : 'No boat'}
      />
    </FormScreen>
  );
}

export function AdjustmentScreen() {
  return <RecordRoute collection="adjustments" form={AdjustmentForm} />;
}
