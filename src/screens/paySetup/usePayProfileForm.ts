import { useMemo } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { useFieldSchemas, useRecordForm } from '@/components/form/useRecordForm';
import { getDateParts } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import type { Formatters } from '@/domain/formatting';
import {
  buildPayCalendar,
  extendCalendarToJanuary,
  toStubDates,
  type StubDates,
} from '@/domain/pay/calendarSetup';
import { toCents } from '@/domain/pay/money';
import type { PayCalendar } from '@/domain/pay/periods';
import { getRatesOn, listChangedRates } from '@/domain/pay/rates';
import type { PayProfile } from '@/domain/records/pay';
import { useAppState } from '@/providers/AppProvider';
import { savePayProfile } from '@/store/actions/pay';
import { selectCurrency, selectFormatters, selectToday } from '@/store/selectors';

import {
  createPayFormSchema,
  createRatesSchema,
  createStubDatesSchema,
  type PayFormOutput,
  type PayFormState,
} from './payFormSchema';

function toFormValues(
  profile: PayProfile | null,
  { formatIsoDate, formatDecimal }: Formatters,
): PayFormState['values'] {
  const stubDates = profile && toStubDates(profile);
  const isSalary = profile?.basis === 'salary';
  const hasSickRate = profile && (profile.sickPaid || toCents(profile.sickRate) > 0);
  return {
    basis: profile?.basis ?? 'dayRate',
    dayRate: isSalary ? '' : formatDecimal(profile?.dayRate),
    dockRate: isSalary ? formatDecimal(profile.dayRate) : '',
    annualSalary: formatDecimal(profile?.annualSalary),
    rideOverRate: formatDecimal(profile?.rideOverRate),
    sickPaid: profile?.sickPaid ?? false,
    sickRate: hasSickRate ? formatDecimal(profile.sickRate) : '',
    crewChangePay: profile?.crewChangePay ?? 'boardingDay',
    frequency: profile?.frequency ?? 'biweekly',
    firstPayday: formatIsoDate(stubDates?.firstPayday),
    periodEnd: formatIsoDate(stubDates?.periodEnd),
    secondPayday: formatIsoDate(stubDates?.secondPayday),
    secondPeriodEnd: formatIsoDate(stubDates?.secondPeriodEnd),
    keepDayOfMonth: profile?.keepDayOfMonth ?? null,
    countsBack: false,
    isRaise: null,
    raiseDate: '',
  };
}

/** Returns the pay form, and the previews that follow from its current values. */
export function usePayProfileForm(onSaved?: () => void) {
  const today = useAppState(selectToday);
  const currency = useAppState(selectCurrency);
  const formatters = useAppState(selectFormatters);
  const { payProfile, rateChanges } = useAppState((state) => state.records);
  const fields = useFieldSchemas();
  const partSchemas = useMemo(
    () => ({ rates: createRatesSchema(fields), dates: createStubDatesSchema(fields) }),
    [fields],
  );
  const profileToday = payProfile && {
    ...payProfile,
    ...getRatesOn(payProfile, rateChanges, today),
  };

  function hasRateChange(rates: PayFormOutput['rates']): boolean {
    if (profileToday?.basis !== rates.basis) return false;
    return listChangedRates(profileToday, rates).some((field) => rates[field] !== null);
  }

  /** Unchanged dates keep the stored calendar, which a stub's dates do not always determine. */
  function toCalendar(stubDates: StubDates): PayCalendar {
    return payProfile && shallow(toStubDates(payProfile), stubDates)
      ? payProfile
      : buildPayCalendar(stubDates);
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
    defaultValues: toFormValues(profileToday, formatters),
    parentPath: '/pay',
    buildAction(values) {
      const typedCalendar = toCalendar(values.stubDates);
      const calendar = values.countsBack
        ? extendCalendarToJanuary(typedCalendar, getDateParts(today).year)
        : typedCalendar;
      return savePayProfile({ ...calendar, ...values.rates, currency }, getRaiseDate(values));
    },
    getConfirmation({ rates, stubDates }) {
      if (!payProfile) return null;
      const changesBasis = rates.basis !== payProfile.basis;
      if (!changesBasis && toCalendar(stubDates) === payProfile) return null;
      const raiseWarning =
        changesBasis && rateChanges.length > 0 ? ' Your saved raises will be removed.' : '';
      return {
        title: changesBasis ? 'Change how you’re paid?' : 'Change your paydays?',
        message: `Every check will be worked out again, past ones too.${raiseWarning}`,
        confirmLabel: 'Change',
        isDestructive: true,
      };
    },
    onSaved,
  });

  const typedRates = partSchemas.rates.safeParse(form.values).data?.rates;
  const typedDates = partSchemas.dates.safeParse(form.values).data?.stubDates;
  return {
    form,
    isRateChanged: !!typedRates && hasRateChange(typedRates),
    calendar: typedDates && toCalendar(typedDates),
  };
}
