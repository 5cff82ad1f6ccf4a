import type { Cents } from '../pay/money';
import type { CrewLocation, EventKind } from '../records/schedule';

/** A day's status from the rotations and shifts alone. */
export type ScheduledStatus = 'on' | 'off' | 'none' | 'betweenJobs';
/** `homeEarly` is the day of departure only; the later days of the absence are `off`. */
export type DayStatus = ScheduledStatus | EventKind;

/** The rates of one day. A rate that its terms lack is zero. */
export interface DayRates {
  dayRate: Cents;
  rideOverRate: Cents;
  sickRate: Cents;
  absenceRate: Cents;
}

/** `eventRate` is the rate of the day's own event, if it has one. */
type PayRule = (rates: DayRates, eventRate: Cents | null) => Cents;

interface DayKind {
  /** The statuses on which an event of this kind can be logged. */
  allowedOn: readonly DayStatus[];
  /** Null if the location is unknown. */
  location: CrewLocation | null;
  isServed: boolean;
  getDayRatePay: PayRule;
  /** The amount on top of the salary. A day lost to an early departure is docked separately. */
  getSalaryPay: PayRule;
}

const payNothing: PayRule = () => 0;
const payDayRate: PayRule = ({ dayRate }) => dayRate;
const payRideOverRate: PayRule = ({ rideOverRate }, eventRate) => eventRate ?? rideOverRate;
const payEventOrDayRate: PayRule = ({ dayRate }, eventRate) => eventRate ?? dayRate;
const payEventRate: PayRule = (_rates, eventRate) => eventRate ?? 0;
const paySickRate: PayRule = ({ sickRate }) => sickRate;
const dockSickDay: PayRule = ({ sickRate, absenceRate }) =>
  Math.min(sickRate, absenceRate) - absenceRate;

/** What each kind of day allows, counts and pays. The type requires every column for a new kind. */
// prettier-ignore
export const DAY_KINDS: Record<DayStatus, DayKind> = {
  on:          { allowedOn: [],            location: 'aboard', isServed: true,  getDayRatePay: payDayRate,        getSalaryPay: payNothing },
  off:         { allowedOn: [],            location: 'home',   isServed: false, getDayRatePay: payNothing,        getSalaryPay: payNothing },
  none:        { allowedOn: [],            location: null,     isServed: false, getDayRatePay: payNothing,        getSalaryPay: payNothing },
  betweenJobs: { allowedOn: [],            location: 'home',   isServed: false, getDayRatePay: payNothing,        getSalaryPay: payNothing },
  rideOver:    { allowedOn: ['off'],       location: 'aboard', isServed: true,  getDayRatePay: payRideOverRate,   getSalaryPay: payRideOverRate },
  homeEarly:   { allowedOn: ['on'],        location: 'home',   isServed: false, getDayRatePay: payNothing,        getSalaryPay: payNothing },
  sick:        { allowedOn: ['on'],        location: 'aboard', isServed: false, getDayRatePay: paySickRate,       getSalaryPay: dockSickDay },
  tradeOn:     { allowedOn: ['off'],       location: 'aboard', isServed: true,  getDayRatePay: payDayRate,        getSalaryPay: payNothing },
  tradeOff:    { allowedOn: ['on'],        location: 'home',   isServed: false, getDayRatePay: payNothing,        getSalaryPay: payNothing },
  otherWork:   { allowedOn: ['on'],        location: 'aboard', isServed: true,  getDayRatePay: payEventOrDayRate, getSalaryPay: payEventRate },
  paidAshore:  { allowedOn: ['on', 'off'], location: 'home',   isServed: false, getDayRatePay: payEventOrDayRate, getSalaryPay: payEventRate },
};

export function getLocation(status: DayStatus): CrewLocation | null {
  return DAY_KINDS[status].location;
}

export function isAboard(status: DayStatus): boolean {
  return DAY_KINDS[status].location === 'aboard';
}

export function isServed(status: DayStatus): boolean {
  return DAY_KINDS[status].isServed;
}

export function isEventAllowed(kind: EventKind, status: DayStatus): boolean {
  return DAY_KINDS[kind].allowedOn.includes(status);
}

/** Returns whether a rotation is in force on a day of `status`. */
export function hasRotation(status: DayStatus): boolean {
  return status !== 'none' && status !== 'betweenJobs';
}
