import { addMonths, getDateParts, toIsoDate, type DayNumber } from '@/domain/dates';
import type { Records } from '@/domain/records';
import { parseRecords } from '@/domain/records/parsing';

const FRIDAY = 5;
const jobId = 'job';

/** Returns the records of a 28/14 mate who is on day 10 of a hitch on `today`. */
export function createSampleRecords(today: DayNumber): Records {
  const getDate = (dayOffset: number) => toIsoDate(today + dayOffset);
  const timestamp = `${getDate(0)}T12:00:00.000Z`;
  const firstPaydayOffset = FRIDAY - getDateParts(today).weekday - 7 * 53;
  const anniversary = getDateParts(today + 26);
  const currentService = {
    vesselId: 'belle-riviere',
    position: 'Mate',
    route: 'Western Rivers',
    twelveHourDays: true,
  };

  return parseRecords({
    jobs: [{ id: jobId }],
    rotations: [
      {
        id: 'rotation',
        jobId,
        segments: [{ daysOn: 28, daysOff: 14 }],
        startDate: getDate(-9),
        crewChangeTime: '06:00',
        effectiveFrom: toIsoDate(addMonths(today, -30)),
        createdAt: timestamp,
      },
    ],
    events: [
      { id: 'ride', kind: 'rideOver', from: getDate(-23), to: getDate(-22) },
      { id: 'sick', kind: 'sick', from: getDate(-4), to: getDate(-4) },
      { id: 'early', kind: 'homeEarly', from: getDate(-68) },
    ].map((event) => ({ ...event, createdAt: timestamp })),
    credentials: [
      {
        id: 'medical',
        type: 'medical',
        name: 'Medical certificate',
        expiryDate: getDate(58),
        reminderDays: 30,
      },
      { id: 'twic', type: 'twic', name: 'TWIC card', expiryDate: getDate(402), reminderDays: 180 },
      {
        id: 'mmc',
        type: 'mmc',
        name: 'Merchant Mariner Credential',
        expiryDate: getDate(910),
        reminderDays: 242,
      },
    ].map((credential) => ({ ...credential, updatedAt: timestamp })),
    payCalendars: [
      {
        id: 'paydays',
        jobId,
        frequency: 'biweekly',
        firstPayday: getDate(firstPaydayOffset),
        periodAnchor: getDate(firstPaydayOffset - 18),
        movesToBusinessDay: true,
      },
    ],
    payTerms: [
      { id: 'first-rate', from: null, dayRate: '385.00' },
      { id: 'raise', from: getDate(-93), dayRate: '405.00' },
    ].map((terms) => ({ ...terms, jobId, basis: 'dayRate', rideOverRate: '460.00' })),
    withholdings: [
      {
        id: 'w4',
        jobId,
        filingStatus: 'married',
        twoJobs: false,
        credits: '0.00',
        otherIncome: '0.00',
        deductions: '0.00',
        extra: '0.00',
        statePercent: '3',
      },
    ],
    deductions: [
      {
        id: 'insurance',
        jobId,
        name: 'Health insurance',
        priority: 1,
        taxTreatment: 'beforeAllTax',
        amounts: [{ mode: 'fixed', value: '186.40', active: true }],
      },
      {
        id: 'retirement',
        jobId,
        name: '401(k)',
        priority: 2,
        taxTreatment: 'beforeIncomeTax',
        amounts: [{ mode: 'percent', value: '5', active: true }],
      },
    ],
    extraPay: [
      { id: 'travel', jobId, date: getDate(-9), amount: '175.00', label: 'Travel', taxed: true },
    ],
    vessels: [
      { id: 'cedar-bend', name: 'M/V Cedar Bend' },
      { id: 'belle-riviere', name: 'M/V Belle Rivière', horsepower: '6000' },
    ],
    assignments: [
      {
        id: 'first-boat',
        from: getDate(-900),
        service: { vesselId: 'cedar-bend', position: 'Deckhand', twelveHourDays: true },
      },
      { id: 'second-boat', from: getDate(-261), service: currentService },
    ],
    adjustments: [
      {
        id: 'shipyard',
        date: getDate(-200),
        days: -3,
        reason: 'Shipyard',
        service: currentService,
      },
    ],
    goals: [
      {
        id: 'goal',
        name: 'Steersman',
        targetDays: 540,
        startDate: getDate(-261),
        countsCredit: true,
      },
    ],
    notes: [
      { id: 'fog', date: getDate(-23), text: 'Relief held up by fog.' },
      { id: 'note', date: getDate(3), text: 'Grocery order due.' },
    ],
    personalDates: [
      {
        id: 'anniversary',
        name: 'Anniversary',
        month: anniversary.month,
        dayOfMonth: anniversary.dayOfMonth,
      },
    ],
    settings: { currency: 'USD', lastExportAt: timestamp },
  });
}
