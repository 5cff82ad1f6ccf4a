import { parseBackup } from '@/domain/backup';
import { toDayNumber, toIsoDate } from '@/domain/dates';
import { createPayLedger } from '@/domain/pay/ledger';
import { sumCents, toAmount } from '@/domain/pay/money';
import { getHitchStatus } from '@/domain/schedule/hitchStatus';
import { buildSchedule, getDayStatus } from '@/domain/schedule/schedule';
import { buildServiceReport } from '@/domain/seaService/report';
import { buildServiceLog } from '@/domain/seaService/serviceLog';

import { buildRange } from '../support/builders';
import { WORKED_CASES } from '../support/workedCases';

function toHomeFigures({ location, crewChangeDay, currentDay, totalDays, remainingDays }) {
  const dateKey = location === 'aboard' ? 'relief' : 'nextOn';
  return {
    where: location,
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
  };
}

describe.each(WORKED_CASES)('$name', ({ backup, today, expect: expected }) => {
  const { records } = parseBackup(JSON.stringify(backup));
  const schedule = buildSchedule(records);

  test('flags the overrides that conflict', () => {
    expect(schedule.flagged.map(({ override }) => override.date)).toEqual(expected.flagged);
  });

  for (const [date, figures] of Object.entries(expected.home ?? {})) {
    test(`counts the stretch on ${date}`, () => {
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
      const checks = createPayLedger(records, schedule).listChecksOfYear(Number(year));
      expect({
        count: checks.length,
        gross: toAmount(sumCents(checks, (check) => check.gross)),
        net: toAmount(sumCents(checks, (check) => check.net)),
        firstChecks: checks.slice(0, figures.firstChecks.length).map(toCheckFigures),
      }).toEqual(figures);
    });
  }

  for (const { from, to, ...figures } of expected.discharge ?? []) {
    test(`totals sea service from ${from} to ${to}`, () => {
      const log = buildServiceLog(schedule, records.assignments, records.adjustments);
      const { total, stillScheduled, credit, months } = buildServiceReport(log, {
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
