import { requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetEntry } from '@/domain/sharing/widgetPlan';

import { erasePlan, writePlan } from './androidPlanStorage';
import { WIDGET_NAMES, type HomeWidget } from './homeWidget';
import { renderAndroidWidget } from './renderAndroidWidget';
import type { Clock } from '../clock/clock';

export function createHomeWidget(clock: Clock): HomeWidget {
  async function redrawWidgets(plan: readonly WidgetEntry[]): Promise<void> {
    for (const widgetName of WIDGET_NAMES.android) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (size) => renderAndroidWidget(plan, clock, size),
      });
    }
  }

  return {
    async showPlan(plan) {
      writePlan(plan);
      await redrawWidgets(plan);
    },
    async clearPlan() {
      erasePlan();
      await redrawWidgets([]);
    },
  };
}
