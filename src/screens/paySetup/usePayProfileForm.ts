import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';

import { useFieldSchemas, useRecordForm } from '@/components/form/useRecordForm';
import { getDateParts } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import type { Formatters } from '@/domain/formatting';
import {
  buildPayCycle,
  extendCycleToJanuary,
  toStubDates,
  type StubDates,
} from '@/domain/pay/calendarSetup';
import type { PayCycle } from '@/domain/pay/periods';
import { findTermsOn } from '@/domain/pay/terms';
import type { PayCalendar, PayTerms } from '@/domain/records/pay';
import { filterByJob } from '@/domain/schedule/jobs';
import { sortByText } from '@/lib/sorting';
import { combineActions } from '@/store/actions/action';
import { runForJob } from '@/store/actions/jobs';
import { savePayCalendar } from '@/store/actions/pay';
import { savePayTerms } from '@/store/actions/payTerms';
import { updateSettings } from '@/store/actions/settings';
import { useAppState } from '@/store/AppProvider';
import { selectCurrency, selectCurrentJob, selectFormatters, selectToday } from '@/store/selectors';

import {
  createPayFormSchema,
  createRatesSchema,
  createStubDatesSchema,
  type PayFormOutput,
  type PayFormState,
} from './payFormSchema';

function toFormValues(
  terms: PayTerms | undefined,
  calendar: PayCalendar | undefined,
  { formatIsoDate, formatDecimal }: Formatters,
): PayFormState['values'] {
  const stubDates = calendar && toStubDates(calendar);
  const isSalary = terms?.basis === 'salary';
  return {
    basis: terms?.basis ?? 'dayRate',
    dayRate: isSalary ? '' : formatDecimal(terms?.dayRate),
    dockRate: isSalary ? formatDecimal(terms.absenceRate) : '',
    annualSalary: isSalary ? formatDecimal(terms.annualSalary) : '',
    rideOverRate: formatDecimal(terms?.rideOverRate),
    sickPaid: !!terms?.sickRate,
    sickRate: formatDecimal(terms?.sickRate ?? terms?.inactiveSickRate),
    crewChangePay: (!isSalary && terms?.crewChangePay) || 'boardingDay',
    frequency: calendar?.frequency ?? 'biweekly',
    firstPayday: formatIsoDate(stubDates?.firstPayday),
    periodEnd: formatIsoDate(stubDates?.periodEnd),
    secondPayday: formatIsoDate(stubDates?.secondPayday),
    secondPeriodEnd: formatIsoDate(stubDates?.secondPeriodEnd),
    keepDayOfMonth: calendar?.keepDayOfMonth ?? null,
    countsBack: false,
    isRaise: null,
    raiseDate: '',
  };
}

/** Returns the form for `record` or the terms in force today, and the previews of its values. */
export function usePayProfileForm(record?: PayTerms, onSaved?: () => void) {
  const today = useAppState(selectToday);
  const currency = useAppState(selectCurrency);
  const formatters = useAppState(selectFormatters);
  const { payTerms, payCalendars } = useAppState((state) => state.records);
  const currentJobId = useAppState(selectCurrentJob)?.id;
  // Read once, so that midnight cannot change which terms the form edits.
  const [terms] = useState(() => record ?? findTermsOn(filterByJob(payTerms, currentJobId), today));
  const calendar = sortByText(
    filterByJob(payCalendars, terms?.jobId ?? currentJobId),
    (item) => item.periodAnchor,
  ).at(-1);
  const fields = useFieldSchemas();
  const partSchemas = useMemo(
    () => ({ rates: createRatesSchema(fields), dates: createStubDatesSchema(fields) }),
    [fields],
  );

  function hasRateChange(rates: PayFormOutput['rates']): boolean {
    return !!terms && !isEqual(terms, { ...terms, ...rates });
  }

  /** Unchanged dates keep the stored calendar, which a stub's dates do not always determine. */
  function toCycle(stubDates: StubDates): PayCycle {
    return calendar && isEqual(toStubDates(calendar), stubDates)
      ? calendar
      : buildPayCycle(stubDates);
  }

  function getRaiseDate({ rates, isRaise, raiseDate }: PayFormOutput) {
    if (!hasRateChange(rates) || isRaise === false) return null;
    if (isRaise === null) throw new ValidationError('Choose one.', 'isRaise');
    const result = fields.date.safeParse(raiseDate);
    if (!result.success) throw new ValidationError(result.error.issues[0]!.message, 'raiseDate');
    return result.data;
  }

  const form = useRecordForm({
    createSchema: createPayFormSchema,
    defaultValues: toFormValues(terms, calendar, formatters),
    parentPath: '/pay',
    buildAction(values) {
      const typedCycle = toCycle(values.stubDates);
      const cycle = values.countsBack
        ? extendCycleToJanuary(typedCycle, getDateParts(today).year)
        : typedCycle;
      const raiseDate = getRaiseDate(values);
      const raise = raiseDate ? { id: undefined, from: raiseDate } : {};
      return runForJob((jobId) =>
        combineActions(
          savePayCalendar({ jobId, movesToBusinessDay: false, ...calendar, ...cycle }),
          savePayTerms({ jobId, from: null, allowances: [], ...terms, ...values.rates, ...raise }),
          updateSettings({ currency }),
        ),
      );
    },
    onSaved,
  });

  const typedRates = partSchemas.rates.safeParse(form.values).data?.rates;
  const typedDates = partSchemas.dates.safeParse(form.values).data?.stubDates;
  return {
    form,
    isRateChanged: !!typedRates && hasRateChange(typedRates),
    calendar: typedDates && toCycle(typedDates),
  };
}
