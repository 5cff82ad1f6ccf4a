import { addDaysToDate, toDayNumber } from '@/domain/dates';
import { findTermsOn } from '@/domain/pay/terms';
import { filterByJob } from '@/domain/schedule/jobs';
import { removeItem } from '@/store/actions/action';
import { saveDeduction, saveExtraPay, savePayCalendar } from '@/store/actions/pay';
import { removePayTerms, savePayTerms } from '@/store/actions/payTerms';
import { saveStub } from '@/store/actions/stubs';
import { removeWithholding, saveWithholding } from '@/store/actions/withholdings';

import { buildPayCalendar, buildWithholding, JOB_ID } from '../builders';

export const PAY_EDITS = [
  ...['dayRate', 'rideOverRate', 'sickRate'].map((field) => ({
    name: field,
    key: 'payTerms',
    buildSave({ id, date, size }, { records }) {
      const current = findTermsOn(filterByJob(records.payTerms, JOB_ID), toDayNumber(date));
      // Each date has rates of its own, so that no later entry equals this one by chance.
      const rate = `${toDayNumber(date) % 1000}.${10 + size}`;
      return savePayTerms({ ...current, id, from: date, [field]: rate });
    },
    buildRemoval: removePayTerms,
  })),
  {
    name: 'deduction',
    key: 'deductions',
    buildSave: ({ id, date, size }) =>
      saveDeduction(
        { id, jobId: JOB_ID, name: 'Loan', taxTreatment: 'afterTax', yearlyCap: null },
        { from: date, mode: 'fixed', value: `${size * 40}.00`, active: true },
      ),
    buildRemoval: (id) => removeItem('deductions', id),
  },
  {
    name: 'extra pay',
    key: 'extraPay',
    buildSave: ({ id, date, size }) =>
      saveExtraPay({
        id,
        jobId: JOB_ID,
        date,
        amount: `${size}.50`,
        label: 'Bonus',
        taxed: size % 2 === 0,
      }),
    buildRemoval: (id) => removeItem('extraPay', id),
  },
  {
    name: 'paydays',
    key: 'payCalendars',
    buildSave: ({ id, date, size }) =>
      savePayCalendar(
        buildPayCalendar({
          id,
          frequency: 'weekly',
          periodAnchor: date,
          firstPayday: addDaysToDate(date, 7 + size),
        }),
      ),
    buildRemoval: (id) => removeItem('payCalendars', id),
  },
  {
    name: 'withholding',
    key: 'withholdings',
    buildSave: ({ id, date, size }) =>
      saveWithholding(buildWithholding({ id, from: date, extra: `${size}.00` })),
    buildRemoval: removeWithholding,
  },
  {
    name: 'stub',
    key: 'stubs',
    buildSave: ({ id, date, size }) =>
      saveStub({
        id,
        jobId: JOB_ID,
        periodEnd: date,
        gross: `${size * 200}.00`,
        net: `${size * 150}.00`,
        settled: false,
      }),
    buildRemoval: (id) => removeItem('stubs', id),
  },
];
