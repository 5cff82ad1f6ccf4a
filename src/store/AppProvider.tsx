import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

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

/** While `isPaused`, store changes do not re-render `children`. They catch up before the next frame after it. */
export function PausableUpdates({
  isPaused,
  children,
}: {
  isPaused: boolean;
  children: ReactNode;
}) {
  const { services, store } = useAppContext();
  const [relay] = useState(() => createStore(store.getState));
  const [value] = useState(() => ({ services, store: { ...store, subscribe: relay.subscribe } }));
  useLayoutEffect(() => {
    if (isPaused) return;
    const forwardState = () => relay.setState(store.getState(), true);
    forwardState();
    return store.subscribe(forwardState);
  }, [isPaused, relay, store]);
  return <AppContext value={value}>{children}</AppContext>;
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
