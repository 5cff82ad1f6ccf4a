export type DateOrder = 'MDY' | 'DMY' | 'YMD';

/** The regional conventions that parsing and formatting depend on. */
export interface Locale {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string;
  decimalSeparator: string;
  groupSeparator: string;
  dateOrder: DateOrder;
  /** 0 (Sunday) to 6. */
  firstWeekday: number;
  uses24HourClock: boolean;
}
