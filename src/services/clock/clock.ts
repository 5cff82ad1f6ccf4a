export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Returns the device's current time zone: an IANA name, or a fixed offset such as `GMT-06:00`. */
  getTimeZone(): string;
}
