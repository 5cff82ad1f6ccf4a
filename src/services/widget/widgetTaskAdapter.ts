import type { Clock } from '../clock/clock';

/** Does nothing: only Android runs the app's code to redraw a widget. */
export function registerWidgetTask(_clock: Clock): void {}
