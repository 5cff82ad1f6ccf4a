import { findDateLimitError, toDayNumber, type DayNumber, type IsoDate } from './dates';

/** An input that violates a domain rule. `message` is user-facing; `field` names a form field. */
export class ValidationError extends Error {
  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.name = 'ValidationError';
  }
}

/** Throws a ValidationError for `field` if `date` is outside the allowed range. Accepts null. */
export function assertDateAllowed(date: IsoDate | null, today: DayNumber, field?: string): void {
  const message = date === null ? null : findDateLimitError(toDayNumber(date), today);
  if (message) throw new ValidationError(message, field);
}
