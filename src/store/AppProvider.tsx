import { createContext, use, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services';

import { createAppStore, type AppState, type AppStore } from './appStore';

interface AppContextValue {
  services: Services;
  store: AppStore;
}

const AppContext = createContext<AppContextValue | null>(null);

export function AppProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [value] = useState(() => ({ services, store: createAppStore(services) }));
  return <AppContext value={value}>{children}</AppContext>;
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext requires an AppProvider.');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useAppStore(): AppStore {
  return useAppContext().store;
}

/** `selector` must return the same reference for the same state. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}
