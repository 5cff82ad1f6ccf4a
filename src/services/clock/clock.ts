export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Returns the IANA name of the device's current time zone. */
  getTimeZone(): string;
}
