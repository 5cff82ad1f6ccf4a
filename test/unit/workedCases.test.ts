import { readBackup } from '@/domain/backup';
import { toDayNumber, toIsoDate } from '@/domain/dates';
import { deriveFigures } from '@/domain/figures';
import { sumCents, toAmount, toCents } from '@/domain/pay/money';
import { TAX_KINDS } from '@/domain/pay/taxes';
import { getHitchStatus } from '@/domain/schedule/hitchStatus';
import { getDayStatus } from '@/domain/schedule/schedule';
import { buildServiceReport } from '@/domain/seaService/report';

import { buildRange } from '../support/builders';
import { WORKED_CASES } from '../support/workedCases';

function toHomeFigures({ location, crewChangeDay, currentDay, totalDays, remainingDays, reason }) {
  const dateKey = location === 'aboard' ? 'relief' : 'nextOn';
  return {
    where: reason === 'betweenJobs' ? reason : location,
    day: currentDay,
    of: totalDays,
    remaining: remainingDays,
    [dateKey]: toIsoDate(crewChangeDay),
  };
}

function toCheckFigures(check) {
  const amountKeys = ['gross', 'deductionsApplied', 'carriedIn', 'carriedOut', 'net'];
  return {
    start: toIsoDate(check.from),
    end: toIsoDate(check.to),
    payday: toIsoDate(check.payday),
    ...Object.fromEntries(amountKeys.map((key) => [key, toAmount(check[key])])),
    ...(check.taxes &&
      Object.fromEntries(TAX_KINDS.map((key) => [key, toAmount(check.taxes[key])]))),
    untaxed: check.untaxed > 0 ? toAmount(check.untaxed) : undefined,
    stub: check.stub
      ? {
          gross: check.stub.gross,
          net: check.stub.net,
          grossDifference: toAmount(toCents(check.stub.gross) - check.gross),
        }
      : undefined,
  };
}

describe.each(WORKED_CASES)('$name', ({ backup, today, expect: expected }) => {
  const { schedule, ledger, serviceLog } = deriveFigures(readBackup(backup).records);

  test('lists the days in conflict', () => {
    expect(schedule.conflicts.flatMap(({ days }) => days.map(toIsoDate))).toEqual(expected.flagged);
  });

  for (const [date, figures] of Object.entries(expected.home ?? {})) {
    test(`counts the interval on ${date}`, () => {
      expect(toHomeFigures(getHitchStatus(schedule, toDayNumber(date)))).toEqual(figures);
    });
  }

  for (const [date, status] of Object.entries(expected.days ?? {})) {
    test(`gives ${date} the status ${status}`, () => {
      expect(getDayStatus(schedule, toDayNumber(date))).toBe(status);
    });
  }

  for (const [year, figures] of Object.entries(expected.pay ?? {})) {
    test(`computes the checks of ${year}`, () => {
      const checks = ledger.listChecksOfYear(Number(year));
      expect({
        count: checks.length,
        gross: toAmount(sumCents(checks, (check) => check.effectiveGross)),
        net: toAmount(sumCents(checks, (check) => check.effectiveNet)),
        firstChecks: checks.slice(0, figures.firstChecks.length).map(toCheckFigures),
      }).toEqual(figures);
    });
  }

  for (const { from, to, ...figures } of expected.discharge ?? []) {
    test(`totals sea service from ${from} to ${to}`, () => {
      const { total, stillScheduled, credit, months } = buildServiceReport(serviceLog, {
        range: buildRange(from, to),
        vesselName: '',
        today: toDayNumber(today),
      });
      const daysByMonth = Object.fromEntries(
        months.map((month) => [toIsoDate(month.from).slice(0, 7), month.dayCount]),
      );
      expect({ total, stillScheduled, credit, months: daysByMonth }).toEqual(figures);
    });
  }
});
