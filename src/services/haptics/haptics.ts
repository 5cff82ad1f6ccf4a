export interface Haptics {
  signalSuccess(): void;
}
