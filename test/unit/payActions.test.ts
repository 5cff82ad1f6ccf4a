import { moveDeduction, saveDeduction, saveExtraPay, savePayProfile } from '@/store/actions/pay';
import { setCurrency } from '@/store/actions/settings';

import { buildDeduction, buildPayProfile } from '../support/builders';
import { createTestStore } from '../support/testServices';

const PAST_RAISE = { id: 'raise', effectiveFrom: '2027-01-05', dayRate: '120.00' };

function applyAction(createAction, recordFields) {
  const { store } = createTestStore({ payProfile: buildPayProfile(), ...recordFields });
  store.dispatch(createAction(store.getState().records.payProfile));
  return store.getState().records;
}

test('a raise stores only the changed rate and keeps the profile', () => {
  expect(
    applyAction((profile) => savePayProfile({ ...profile, dayRate: '120.00' }, '2027-02-12')),
  ).toMatchObject({
    payProfile: { dayRate: '100.00' },
    rateChanges: [{ effectiveFrom: '2027-02-12', dayRate: '120.00', rideOverRate: null }],
  });
});

test('a correction changes the record that sets the current rate', () => {
  expect(
    applyAction(
      (profile) => savePayProfile({ ...profile, dayRate: '125.00', rideOverRate: '160.00' }),
      { rateChanges: [PAST_RAISE] },
    ),
  ).toMatchObject({
    payProfile: { dayRate: '100.00', rideOverRate: '160.00' },
    rateChanges: [{ dayRate: '125.00', rideOverRate: null }],
  });
});

test('a change to salary discards day-rate raises, which would become docked amounts', () => {
  const records = applyAction(
    (profile) => savePayProfile({ ...profile, basis: 'salary', annualSalary: '52000.00' }),
    { rateChanges: [PAST_RAISE] },
  );
  expect(records.rateChanges).toEqual([]);
});

test.each([
  ['a negative rate', (profile) => savePayProfile({ ...profile, dayRate: '-1.00' }), 'from 0 to'],
  [
    'a percentage over 100',
    () => saveDeduction(buildDeduction(1, '101', { mode: 'percent', from: null, until: null })),
    '0 to 100',
  ],
  [
    'extra pay that no check covers',
    () => saveExtraPay({ date: '2026-12-31', amount: '5.00', label: 'Bonus' }),
    'first pay period',
  ],
])('the store rejects %s', (_name, createAction, message) => {
  expect(() => applyAction(createAction)).toThrow(message);
});

test('moving a deduction up swaps its priority', () => {
  const { deductions } = applyAction(() => moveDeduction('deduction-5', -1), {
    deductions: [buildDeduction(1, '1.00'), buildDeduction(5, '5.00')],
  });
  expect(deductions).toMatchObject([
    { id: 'deduction-5', priority: 1 },
    { id: 'deduction-1', priority: 2 },
  ]);
});

test('the pay profile follows the currency setting without converting', () => {
  expect(applyAction(() => setCurrency('CAD')).payProfile).toMatchObject({
    currency: 'CAD',
    dayRate: '100.00',
  });
});
