import type { Services } from '.';
import { systemClock } from './clock/clockAdapter';
import { deviceFiles } from './files/filesAdapter';
import { deviceHaptics } from './haptics/hapticsAdapter';
import { deviceLocaleSource } from './locale/localeAdapter';
import { createMmkvRepositories } from './storage/mmkvAdapter';
import { createHomeWidget } from './widget/widgetAdapter';

/** Builds the services that need no permission and no network. */
export function createDeviceServices(): Omit<Services, 'notifications' | 'crashReporter'> {
  return {
    repositories: createMmkvRepositories(),
    files: deviceFiles,
    clock: systemClock,
    localeSource: deviceLocaleSource,
    haptics: deviceHaptics,
    widget: createHomeWidget(systemClock),
  };
}
