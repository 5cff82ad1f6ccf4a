import { addMonths, getDateParts, toIsoDate, type DayNumber } from '@/domain/dates';
import { recordsSchema, type Records } from '@/domain/records';

const FRIDAY = 5;

/** Returns the records of a 28/14 mate who is on day 10 of a hitch on `today`. */
export function createSampleRecords(today: DayNumber): Records {
  const getDate = (dayOffset: number) => toIsoDate(today + dayOffset);
  const timestamp = `${getDate(0)}T12:00:00.000Z`;
  const firstPaydayOffset = FRIDAY - getDateParts(today).weekday - 7 * 53;
  const anniversary = getDateParts(today + 26);

  return recordsSchema.parse({
    rotations: [
      {
        id: 'rotation',
        daysOn: 28,
        daysOff: 14,
        startDate: getDate(-9),
        crewChangeTime: '06:00',
        effectiveFrom: toIsoDate(addMonths(today, -30)),
        createdAt: timestamp,
      },
    ],
    overrides: [
      { id: 'ride-1', date: getDate(-23), kind: 'rideOver', note: 'Relief held up by fog.' },
      { id: 'ride-2', date: getDate(-22), kind: 'rideOver' },
      { id: 'sick', date: getDate(-4), kind: 'sick' },
      { id: 'early', date: getDate(-68), kind: 'homeEarly' },
    ].map((override) => ({ ...override, createdAt: timestamp })),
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
    payProfile: {
      id: 'pay',
      basis: 'dayRate',
      dayRate: '385.00',
      rideOverRate: '460.00',
      sickPaid: false,
      sickRate: '0.00',
      frequency: 'biweekly',
      firstPayday: getDate(firstPaydayOffset),
      periodAnchor: getDate(firstPaydayOffset - 18),
      currency: 'USD',
    },
    deductions: [
      { name: 'Social Security', mode: 'percent', value: '6.2' },
      { name: 'Medicare', mode: 'percent', value: '1.45' },
      { name: 'Federal withholding', mode: 'percent', value: '11.5' },
      { name: 'Health insurance', mode: 'fixed', value: '186.40' },
    ].map((deduction, index) => ({
      ...deduction,
      id: `deduction-${index + 1}`,
      profileId: 'pay',
      priority: index + 1,
      active: true,
    })),
    rateChanges: [{ id: 'raise', effectiveFrom: getDate(-93), dayRate: '405.00' }],
    extraPay: [{ id: 'travel', date: getDate(-9), amount: '175.00', label: 'Travel' }],
    adjustments: [{ id: 'shipyard', date: getDate(-200), days: -3, reason: 'Shipyard' }],
    assignments: [
      {
        id: 'first-boat',
        from: getDate(-900),
        vesselName: 'M/V Cedar Bend',
        position: 'Deckhand',
        twelveHourDays: true,
      },
      {
        id: 'second-boat',
        from: getDate(-261),
        vesselName: 'M/V Belle Rivière',
        position: 'Mate',
        twelveHourDays: true,
        horsepower: '6000',
        route: 'Western Rivers',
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
    notes: [{ id: 'note', date: getDate(3), text: 'Grocery order due.' }],
    personalDates: [
      {
        id: 'anniversary',
        name: 'Anniversary',
        month: anniversary.month,
        dayOfMonth: anniversary.dayOfMonth,
      },
    ],
    settings: { lastExportAt: timestamp },
  });
}
