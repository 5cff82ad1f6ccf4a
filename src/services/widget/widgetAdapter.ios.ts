import { createWidget } from 'expo-widgets';

import {
  describeWidgetContent,
  OPEN_APP_MESSAGE,
  type WidgetContent,
} from '@/domain/sharing/widgetPlan';
import { memoizeLast } from '@/lib/memoize';
import { PALETTES, type Palette } from '@/theme/tokens';

import { HOME_URL, WIDGET_NAMES, type HomeWidget } from './homeWidget';
import { IosWidgetLayout, type WidgetColors, type IosWidgetLayoutProps } from './IosWidgetLayout';

function pickColors({ surface, primary, secondary, positive, accent }: Palette): WidgetColors {
  return { surface, primary, secondary, positive, accent };
}

function buildProps(content: WidgetContent): IosWidgetLayoutProps {
  return {
    content,
    label: describeWidgetContent(content),
    url: HOME_URL,
    palettes: { light: pickColors(PALETTES.light), dark: pickColors(PALETTES.dark) },
  };
}

export function createHomeWidget(): HomeWidget {
  // It is created on first use, so that a failure of the native module cannot stop the launch.
  const getWidget = memoizeLast(() => createWidget(WIDGET_NAMES.ios, IosWidgetLayout));
  return {
    async showPlan(plan) {
      getWidget().updateTimeline(
        plan.map(({ startsAt, content }) => ({
          date: new Date(startsAt),
          props: buildProps(content),
        })),
      );
    },
    async clearPlan() {
      getWidget().updateSnapshot(buildProps(OPEN_APP_MESSAGE));
    },
  };
}
