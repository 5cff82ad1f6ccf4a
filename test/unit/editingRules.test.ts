import * as fc from 'fast-check';

import { toDayNumber, toIsoDate } from '@/domain/dates';
import { describePastChanges, movesPast } from '@/domain/editing/pastChanges';
import { ValidationError } from '@/domain/errors';
import { deriveFigures } from '@/domain/figures';
import { sumCents } from '@/domain/pay/money';
import { listDifferences } from '@/domain/records/differences';
import { listDayStatuses, resolveDay } from '@/domain/schedule/schedule';
import { buildServiceReport } from '@/domain/seaService/report';
import { saveDeduction } from '@/store/actions/pay';

import {
  buildDeduction,
  buildPayFields,
  buildRange,
  buildRotation,
  buildWithholding,
  US_FORMATTERS,
} from '../support/builders';
import { PAY_EDITS } from '../support/edits/pay';
import { SCHEDULE_EDITS } from '../support/edits/schedule';
import { SEA_SERVICE_EDITS } from '../support/edits/seaService';
import { createTestStore } from '../support/testServices';

/**
 * An edit's `buildSave({ id, date, size }, figures)` returns the action that adds a record from `date`
 * to the collection `key` or, with `id`, corrects it. It may return null if it does not apply.
 */
const EDITS = [...SCHEDULE_EDITS, ...PAY_EDITS, ...SEA_SERVICE_EDITS];
const TODAY = toDayNumber('2027-07-06');
const RANGE = buildRange('2026-12-01', '2028-06-30');

const sizeArbitrary = fc.integer({ min: 1, max: 20 });
const stepArbitrary = fc.record({
  edit: fc.constantFrom(...EDITS),
  date: fc.noBias(fc.integer({ min: TODAY - 170, max: TODAY + 170 })).map(toIsoDate),
  size: sizeArbitrary,
});
const historyArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: 'max' });

function createStore(records) {
  const { store, services } = createTestStore(
    records ?? {
      ...buildPayFields({
        dayRate: '300.00',
        crewChangePay: 'half',
        periodAnchor: '2026-11-20',
        firstPayday: '2026-12-11',
      }),
      deductions: [buildDeduction(1, '180.00')],
      withholdings: [buildWithholding()],
      rotations: [buildRotation({ startDate: '2026-11-06' })],
    },
  );
  services.clock.now = Date.parse('2027-07-06T18:00:00Z');
  store.refreshClock();
  return store;
}

/** Returns the action that undoes `action`, or null if `action` is null or refused. */
function tryDispatch(store, action) {
  try {
    return action && store.dispatch(action);
  } catch (error) {
    if (error instanceof ValidationError) return null;
    throw error;
  }
}

/** Computes, from the records alone, every figure up to `lastDay`. */
function computeFigures(records, lastDay = RANGE.to) {
  const { schedule, ledger, serviceLog } = deriveFigures(records);
  const range = { from: RANGE.from, to: lastDay };
  const { total, credit } = buildServiceReport(serviceLog, { range, vesselName: '', today: TODAY });
  const checks = ledger
    .listChecks(range)
    .map(({ payday, effectiveGross, effectiveNet }) => ({ payday, effectiveGross, effectiveNet }));
  return { days: listDayStatuses(schedule, range), checks, total, credit };
}

/** Calls `check` after a random history of edits and one more edit that the store accepts. */
function assertForAnyEdit(check) {
  fc.assert(
    fc.property(historyArbitrary, stepArbitrary, sizeArbitrary, (history, step, otherSize) => {
      const store = createStore();
      for (const earlier of history)
        tryDispatch(store, earlier.edit.buildSave(earlier, store.getState().figures));
      const { records: before, figures } = store.getState();
      const action = step.edit.buildSave(step, figures);
      const undoAction = tryDispatch(store, action);
      fc.pre(undoAction !== null);
      check({
        ...step,
        store,
        figures,
        action,
        undoAction,
        otherSize,
        before,
        after: store.getState().records,
      });
    }),
    { numRuns: 60 },
  );
}

/** Returns the id of the record that the edit added. Skips an edit that logged over another record. */
function requireAddedId({ edit, before, after }) {
  const differences = listDifferences(before, after).filter(({ key }) => key === edit.key);
  const added = differences.find((difference) => !difference.before);
  fc.pre(
    added !== undefined &&
      (edit.key !== 'events' || differences.every((difference) => !difference.before)),
  );
  return added.id;
}

describe('the past stays', () => {
  test('an edit moves no figure before its date', () => {
    assertForAnyEdit(({ before, after, date }) => {
      const lastDay = toDayNumber(date) - 1;
      expect(computeFigures(after, lastDay)).toEqual(computeFigures(before, lastDay));
    });
  });

  test('an edit that needs no confirmation moves no figure before today', () => {
    assertForAnyEdit(({ before, after, action }) => {
      fc.pre(!movesPast(createStore(before).previewAction(action)));
      expect(computeFigures(after, TODAY - 1)).toEqual(computeFigures(before, TODAY - 1));
    });
  });

  test('a correction names the past checks that it moves', () => {
    const deduction = buildDeduction(1, '180.00');
    const salary = {
      basis: 'salary',
      annualSalary: '52000.00',
      absenceRate: '0.00',
      periodAnchor: '2026-12-18',
      firstPayday: '2027-01-08',
    };
    const store = createStore({ ...buildPayFields(salary), deductions: [deduction] });
    const impact = store.previewAction(
      saveDeduction(deduction, { ...deduction.amounts[0], value: '215.00' }),
    );
    expect(describePastChanges(impact, US_FORMATTERS)).toEqual(['13 past checks, $455.00 less']);
  });
});

describe('a correction equals getting it right the first time', () => {
  test('correcting a record gives the figures of entering it that way', () => {
    assertForAnyEdit((result) => {
      const { edit, date, otherSize: size, store, figures, before } = result;
      const expectedStore = createStore(before);
      fc.pre(tryDispatch(expectedStore, edit.buildSave({ date, size }, figures)) !== null);
      store.dispatch(edit.buildSave({ id: requireAddedId(result), date, size }, figures));
      expect(computeFigures(store.getState().records)).toEqual(
        computeFigures(expectedStore.getState().records),
      );
    });
  });

  test('removing a record gives the figures of never entering it', () => {
    assertForAnyEdit((result) => {
      result.store.dispatch(result.edit.buildRemoval(requireAddedId(result)));
      expect(computeFigures(result.store.getState().records)).toEqual(
        computeFigures(result.before),
      );
    });
  });
});

describe('the preview is the result', () => {
  test('for days', () => {
    assertForAnyEdit(({ before, after, action }) => {
      const { days } = computeFigures(before);
      for (const change of createStore(before).previewAction(action).days) {
        if (change.day <= RANGE.to) days[change.day - RANGE.from] = change.after;
      }
      expect(days).toEqual(computeFigures(after).days);
    });
  });

  test('for checks', () => {
    assertForAnyEdit(({ before, after, action }) => {
      const sumNet = (records) =>
        sumCents(computeFigures(records).checks, (check) => check.effectiveNet);
      const changes = createStore(before)
        .previewAction(action)
        .checks.filter(({ payday }) => payday <= RANGE.to);
      expect(sumCents(changes, (change) => change.netDifference)).toBe(
        sumNet(after) - sumNet(before),
      );
    });
  });

  test('for sea service', () => {
    assertForAnyEdit(({ before, after, action }) => {
      const [first, second] = [before, after].map((records) => computeFigures(records, TODAY));
      const { seaDayDifference, creditDifference } = createStore(before).previewAction(action);
      expect([seaDayDifference, creditDifference]).toEqual([
        second.total - first.total,
        second.credit - first.credit,
      ]);
    });
  });
});

test('figures that reuse the previous state’s equal those computed from the records', () => {
  assertForAnyEdit(({ before, after, action }) => {
    const store = createStore(before);
    const range = buildRange('2026-01-01', '2029-12-31');
    store.getState().figures.ledger.listChecks(range);
    const listNets = ({ ledger }) =>
      ledger.listChecks(range).map(({ net, carriedOut }) => [net, carriedOut]);
    expect(listNets(store.previewAction(action).after)).toEqual(listNets(deriveFigures(after)));
  });
});

describe('nothing drops out silently', () => {
  test('undo restores every record', () => {
    assertForAnyEdit(({ store, before, undoAction }) => {
      store.dispatch(undoAction);
      expect(listDifferences(before, store.getState().records)).toEqual([]);
    });
  });

  test('each event and shift either counts or is listed for review', () => {
    assertForAnyEdit(({ store, after }) => {
      const { schedule } = store.getState().figures;
      const accountedRecords = [
        ...schedule.conflicts.map(({ record }) => record),
        ...schedule.cycles.flatMap(({ shifts }) => shifts.map(({ shift }) => shift)),
        ...after.events.map(({ from }) => resolveDay(schedule, toDayNumber(from)).event),
      ];
      expect(
        [...after.events, ...after.shifts].filter((record) => !accountedRecords.includes(record)),
      ).toEqual([]);
    });
  });
});
