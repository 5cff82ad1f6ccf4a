import type { Formatters } from '../formatting';
import { groupDayEarnings } from './earningGroups';
import { sumCents, toCents, type Cents } from './money';
import type { Paycheck } from './paycheck';
import type { Stub } from '../records/pay';

/** Payroll may round each tax on the year's running total, which moves net by a few cents. */
const NET_TOLERANCE: Cents = 5;

type StubFigures = Pick<Stub, 'gross' | 'net'>;

export interface StubComparison {
  /** The first figure that differs. A gap in gross also moves deductions, so it hides one there. */
  gapIn: 'gross' | 'deductions' | null;
  /** The stub less the estimate: of gross for a gap in gross, and otherwise of net. */
  difference: Cents;
  isShort: boolean;
}

/**
 * Some stubs count untaxed pay in their gross, which is then higher while net is not. It is taken
 * out if that brings the difference in gross nearer to `netDifference`.
 */
function getGrossDifference(check: Paycheck, stub: StubFigures, netDifference: Cents): Cents {
  const difference = toCents(stub.gross) - check.gross;
  if (difference <= 0 || netDifference > NET_TOLERANCE) return difference;
  const taxedDifference = difference - check.untaxed;
  const isNearer = Math.abs(taxedDifference - netDifference) < Math.abs(difference - netDifference);
  return isNearer ? taxedDifference : difference;
}

export function compareStub(check: Paycheck, stub: StubFigures): StubComparison {
  const netDifference = toCents(stub.net) - check.net;
  const grossDifference = getGrossDifference(check, stub, netDifference);
  const isNetEqual = Math.abs(netDifference) <= NET_TOLERANCE;
  if (grossDifference !== 0) {
    return { gapIn: 'gross', difference: grossDifference, isShort: grossDifference < 0 };
  }
  if (isNetEqual) return { gapIn: null, difference: netDifference, isShort: false };
  return { gapIn: 'deductions', difference: netDifference, isShort: netDifference < 0 };
}

export function isUnsettledShort(check: Paycheck): boolean {
  return !!check.stub && !check.stub.settled && compareStub(check, check.stub).isShort;
}

/** An amount that payroll may have left out or paid twice, up to `maxCount` times. */
interface Cause {
  amount: Cents;
  maxCount: number;
  describe(count: number): string;
}

function createLineCause(name: string, amount: Cents, maxCount = 1): Cause {
  return { amount, maxCount, describe: () => name };
}

function listOtherPayCauses({ extras, allowances }: Paycheck, taxed: boolean): Cause[] {
  return [
    ...extras
      .filter((line) => line.taxed === taxed)
      .map(({ label, amount }) => createLineCause(label, amount)),
    ...allowances
      .filter((line) => line.taxed === taxed)
      .map(({ name, rate, count }) => createLineCause(name, rate, count)),
  ];
}

function listDayCauses(check: Paycheck, isShort: boolean): Cause[] {
  const groups = groupDayEarnings(check.days).filter(({ rate }) => rate > 0);
  const dayRate = groups.find(({ isPlain }) => isPlain)?.rate;
  const dailyAllowance = sumCents(check.allowances, ({ per, taxed, rate }) =>
    per === 'dayAboard' && taxed ? rate : 0,
  );
  return groups.flatMap(({ status, isPlain, label, rate, dayCount }) => {
    const maxCount = isPlain ? check.days.length : dayCount;
    const describe = (count: number) => {
      const days = count === 1 ? 'one day’s pay' : `${count} days’ pay`;
      return isPlain ? days : `${days} (${label})`;
    };
    const causes = [rate, rate + dailyAllowance].map((amount) => ({ amount, maxCount, describe }));
    if (status !== 'rideOver' || !dayRate || !isShort) return causes;
    return [...causes, createLineCause('ride-over paid at the day rate', rate - dayRate, dayCount)];
  });
}

function listCauses(check: Paycheck, { gapIn, isShort }: StubComparison): Cause[] {
  if (gapIn === 'gross')
    return [...listDayCauses(check, isShort), ...listOtherPayCauses(check, true)];
  return [
    ...listOtherPayCauses(check, false),
    ...check.deductionLines.map(({ deduction, taken }) => createLineCause(deduction.name, taken)),
  ];
}

/** Returns the name of what on `check` equals the gap exactly, or null. */
function explainGap(check: Paycheck, comparison: StubComparison): string | null {
  const gap = Math.abs(comparison.difference);
  const cause = listCauses(check, comparison).find(
    ({ amount, maxCount }) => amount > 0 && gap % amount === 0 && gap / amount <= maxCount,
  );
  return cause ? cause.describe(gap / cause.amount) : null;
}

/** Returns a title such as "$325.00 short: one day’s pay", and where the gap is. */
export function describeStubGap(check: Paycheck, stub: StubFigures, { formatMoney }: Formatters) {
  const comparison = compareStub(check, stub);
  const { gapIn, difference, isShort } = comparison;
  const amount = formatMoney(Math.abs(difference));
  if (!gapIn) {
    const detail =
      difference === 0 ? 'Gross and net are as estimated.' : `Net is ${amount} off, from rounding.`;
    return { title: 'Matches', detail };
  }
  const gap = `${amount} ${isShort ? 'short' : 'over'}`;
  const cause = explainGap(check, comparison);
  if (gapIn === 'gross') {
    return {
      title: cause ? `${gap}: ${cause}` : gap,
      detail: check.isIncomplete
        ? 'The estimate leaves out the days that have no schedule.'
        : 'The gap is in gross pay, before anything is taken out.',
    };
  }
  return {
    title: `${gap} after deductions`,
    detail: cause
      ? `Gross matches. The gap is the same as ${cause}.`
      : `Gross matches, but ${isShort ? 'more' : 'less'} was taken out. Compare the taxes and deductions.`,
  };
}
