import type { HomeWidget } from './homeWidget';
import type { Clock } from '../clock/clock';

/** Returns null, because a browser has no widget. Each phone has its own version of this module. */
export function createHomeWidget(_clock: Clock): HomeWidget | null {
  return null;
}
