import type { WidgetRepresentation } from 'react-native-android-widget';

import { findWidgetContent, type WidgetEntry } from '@/domain/sharing/widgetPlan';
import { getLocalDay } from '@/domain/timeZones';
import { PALETTES } from '@/theme/tokens';

import { AndroidWidgetLayout, type WidgetSize } from './AndroidWidgetLayout';
import type { Clock } from '../clock/clock';

/** Renders today's entry in both color schemes. Today follows the current zone, not the plan's. */
export function renderAndroidWidget(
  plan: readonly WidgetEntry[],
  clock: Clock,
  size: WidgetSize,
): WidgetRepresentation {
  const content = findWidgetContent(plan, getLocalDay(clock.getNow(), clock.getTimeZone()));
  return {
    light: <AndroidWidgetLayout content={content} size={size} palette={PALETTES.light} />,
    dark: <AndroidWidgetLayout content={content} size={size} palette={PALETTES.dark} />,
  };
}
