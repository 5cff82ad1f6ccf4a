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

/** A record that violates its schema or an invariant. */
export class RecordError extends ValidationError {
  /** The record key that holds the record. */
  readonly key: string;
  /** The user-facing name of the record or list, such as "credential 2". */
  readonly location: string;

  constructor(message: string, details: { key: string; location: string; field?: string }) {
    super(message, details.field);
    this.key = details.key;
    this.location = details.location;
  }
}

/** Throws a ValidationError for `field` if `date` is outside the allowed range. Accepts null. */
export function assertDateAllowed(date: IsoDate | null, today: DayNumber, field?: string): void {
  const message = date === null ? null : findDateLimitError(toDayNumber(date), today);
  if (message) throw new ValidationError(message, field);
}
