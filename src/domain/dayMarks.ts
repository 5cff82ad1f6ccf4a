import type { DayNumber } from './dates';

export type DayMarkKind = 'payday' | 'expiry' | 'holiday' | 'personal' | 'note';

/** An event that the calendar draws as a small symbol and reads aloud as `label`. */
export interface DayMark {
  day: DayNumber;
  kind: DayMarkKind;
  label: string;
  /** The id of the credential or personal date. */
  recordId?: string;
}
