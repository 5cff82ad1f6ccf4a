import { moveDeduction, saveDeduction, saveExtraPay } from '@/store/actions/pay';
import { removePayTerms, savePayTerms } from '@/store/actions/payTerms';

import { buildDeduction, buildPayFields, buildPayTerms, JOB_ID } from '../support/builders';
import { createTestStore } from '../support/testServices';

const RAISE = buildPayTerms({ from: '2027-02-01', dayRate: '120.00' });

function dispatchAction(action, recordFields) {
  const { store } = createTestStore({ ...buildPayFields(), ...recordFields });
  store.dispatch(action);
  return store.getState().records;
}

test('a correction reaches only the later values that were inherited', () => {
  const correction = savePayTerms(buildPayTerms({ dayRate: '105.00', rideOverRate: '160.00' }));
  const { payTerms } = dispatchAction(correction, { payTerms: [buildPayTerms(), RAISE] });
  expect(payTerms[1]).toMatchObject({ dayRate: '120.00', rideOverRate: '160.00' });
});

test('a change before a planned raise outlasts the raise', () => {
  const change = savePayTerms(buildPayTerms({ from: '2027-01-15', sickRate: '80.00' }));
  const { payTerms } = dispatchAction(change, { payTerms: [buildPayTerms(), RAISE] });
  expect(payTerms[1]).toMatchObject({ dayRate: '120.00', sickRate: '80.00' });
});

test('removing a raise takes it out of the later terms', () => {
  const later = buildPayTerms({ from: '2027-03-01', dayRate: '120.00', sickRate: '80.00' });
  const { payTerms } = dispatchAction(removePayTerms(RAISE.id), {
    payTerms: [buildPayTerms(), RAISE, later],
  });
  expect(payTerms[1]).toMatchObject({ dayRate: '100.00', sickRate: '80.00' });
});

test.each([
  ['a negative rate', savePayTerms(buildPayTerms({ dayRate: '-1.00' })), 'from 0 to'],
  [
    'a percentage over 100',
    saveDeduction(buildDeduction(1, '1'), {
      from: null,
      mode: 'percent',
      value: '101',
      active: true,
    }),
    '0 to 100',
  ],
  [
    'extra pay that no check covers',
    saveExtraPay({
      jobId: JOB_ID,
      date: '2026-12-31',
      amount: '5.00',
      label: 'Bonus',
      taxed: true,
    }),
    'No check',
  ],
])('the store rejects %s', (_name, action, message) => {
  expect(() => dispatchAction(action)).toThrow(message);
});

test('moving a deduction up swaps its priority', () => {
  const { deductions } = dispatchAction(moveDeduction('deduction-5', -1), {
    deductions: [buildDeduction(1, '1.00'), buildDeduction(5, '5.00')],
  });
  expect(deductions).toMatchObject([
    { id: 'deduction-5', priority: 1 },
    { id: 'deduction-1', priority: 2 },
  ]);
});
