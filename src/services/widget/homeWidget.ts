import type { WidgetEntry } from '@/domain/sharing/widgetPlan';

/** These must match the names in app.config.ts. */
export const WIDGET_NAMES = { ios: 'HitchWidget', android: ['HitchSmall', 'HitchMedium'] };
/** The deep link that a tap on the widget opens. */
export const HOME_URL = 'hitchlight:///';

/** The home-screen widget. It keeps its own copy of the plan, and never reads or writes records. */
export interface HomeWidget {
  /** Replaces the stored plan and redraws. */
  showPlan(plan: readonly WidgetEntry[]): Promise<void>;
  /** Removes the stored plan, after which the widget asks for the app to be opened. */
  clearPlan(): Promise<void>;
}
