import { registerDevMenuItems } from 'expo-dev-client';
import { DevSettings } from 'react-native';

import { storeSampleRecords, type DeviceServices } from './storeSample';

/** Adds the sample mariner to a phone's developer menu. */
export function applyDevOptions(services: DeviceServices): DeviceServices {
  function loadSample() {
    storeSampleRecords(services);
    DevSettings.reload();
  }
  void registerDevMenuItems([{ name: 'Load sample mariner', callback: loadSample }]);
  return services;
}
