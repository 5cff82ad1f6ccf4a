import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { readPlan } from './androidPlanStorage';
import { renderAndroidWidget } from './renderAndroidWidget';
import type { Clock } from '../clock/clock';

/** Must run as the entry loads, because Android starts the task without mounting the app. */
export function registerWidgetTask(clock: Clock): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderAndroidWidget(readPlan(), clock, widgetInfo));
  });
}
