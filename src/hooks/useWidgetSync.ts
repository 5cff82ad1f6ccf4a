import { useEffect } from 'react';

import { useAppStore, useServices } from '@/store/AppProvider';
import { startWidgetSync } from '@/store/widgetSync';

/** Keeps the home-screen widget current while the app runs. */
export function useWidgetSync(): void {
  const store = useAppStore();
  const { widget } = useServices();
  useEffect(() => (widget ? startWidgetSync(store, widget) : undefined), [store, widget]);
}
