import { useState, type ReactNode } from 'react';
import { z } from 'zod/v3';

import { useParsedDate } from '@/components/form/DateField';
import { FormAmountField, FormDateField, FormSwitchRow } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { EqualRow } from '@/components/ui/EqualRow';
import { toDayNumber, type DayNumber } from '@/domain/dates';
import { joinDetails } from '@/domain/formatting';
import type { FieldSchemas } from '@/domain/input/fieldSchemas';
import { findCheckOn } from '@/domain/pay/checks';
import { compareStub } from '@/domain/pay/stubComparison';
import type { Stub } from '@/domain/records/pay';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import { removeItem } from '@/store/actions/action';
import { runForJob } from '@/store/actions/jobs';
import { saveStub } from '@/store/actions/stubs';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectPayLedger, selectToday } from '@/store/selectors';

import { getCheckPath } from './navigation';
import { StubVerdict } from './StubVerdict';
import type { SetupStep } from '../paySetup/navigation';

function createSchema(fields: FieldSchemas) {
  return z.object({
    gross: fields.amount,
    net: fields.amount,
    periodEnd: fields.date,
    settled: z.boolean(),
  });
}

interface StubFormProps {
  record?: Stub;
  periodEnd: DayNumber;
  step?: SetupStep;
  /** Replaces the options of a stub. */
  children?: ReactNode;
}

export function StubForm({ record, periodEnd, step, children }: StubFormProps) {
  const ledger = useAppState(selectPayLedger);
  const { formatDate, formatDecimal, formatMoney } = useAppState(selectFormatters);
  const payday = ledger.findPeriod(periodEnd)?.payday;
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      gross: formatDecimal(record?.gross),
      net: formatDecimal(record?.net),
      periodEnd: formatDate(periodEnd),
      settled: record?.settled ?? false,
    },
    parentPath: payday === undefined ? '/pay' : getCheckPath(payday),
    isLog: true,
    buildAction: (values) =>
      runForJob(
        (jobId) => saveStub({ ...values, id: record?.id, jobId }),
        toDayNumber(values.periodEnd),
      ),
    onSaved: step && (() => step.onDone()),
  });
  const { control, values, parsedValues } = form;
  const typedDay = useParsedDate(values.periodEnd);
  const check = typedDay.ok ? findCheckOn(ledger, typedDay.value) : undefined;
  const hasOtherStub = !!record && !!check?.stub && check.stub.id !== record.id;
  // The last step of set-up may be left empty.
  const skipStep = step && !values.gross && !values.net && (async () => step.onDone());

  return (
    <FormScreen
      form={skipStep ? { ...form, submitForm: skipStep } : form}
      title={step ? 'Does it match?' : 'My stub'}
      subtitle={joinDetails([step?.label, check && `${formatDate(check.payday, 'short')} check`])}
      submitLabel={step && 'See my checks'}
      hasOwnPreview
      deletion={
        record && !step
          ? {
              action: removeItem('stubs', record.id),
              noun: 'stub',
              message: 'Its check will show the estimate again.',
            }
          : undefined
      }
    >
      <EqualRow>
        <FormAmountField
          control={control}
          name="gross"
          label="Gross on the stub"
          hint={check && `Estimated ${formatMoney(check.gross)}`}
        />
        <FormAmountField
          control={control}
          name="net"
          label="Net on the stub"
          hint={check && `Estimated ${formatMoney(check.net)}`}
        />
      </EqualRow>
      {check && parsedValues && (
        <Card>
          <StubVerdict check={check} stub={parsedValues} />
        </Card>
      )}
      {check && parsedValues && compareStub(check, parsedValues).isShort && (
        <FormSwitchRow
          control={control}
          name="settled"
          label="Settled"
          hint="Until then, this check stays marked as short."
        />
      )}
      {typedDay.ok && !check && <Banner message="No check covers this stub’s date." />}
      {hasOtherStub && <Banner message="That check has another stub, which counts instead." />}
      {children ?? (
        <Disclosure shouldExpand={!check || hasOtherStub}>
          <FormDateField control={control} name="periodEnd" label="Last day that check covers" />
        </Disclosure>
      )}
    </FormScreen>
  );
}

/** A new stub is for the check of the route's `periodEnd` parameter. */
function StubLoader({ record }: { record?: Stub }) {
  const ledger = useAppState(selectPayLedger);
  const day = parseDayParam(useRouteParam('periodEnd'), useAppState(selectToday));
  const [stub] = useState(() => record ?? (day === null ? null : findCheckOn(ledger, day)?.stub));
  if (stub) return <StubForm record={stub} periodEnd={toDayNumber(stub.periodEnd)} />;
  return day === null ? <NotFoundScreen /> : <StubForm periodEnd={day} />;
}

export function StubScreen() {
  return <RecordRoute collection="stubs" form={StubLoader} />;
}
