import type { MMKV } from 'react-native-mmkv';

/** Throws if localStorage is blocked, in which case MMKV would silently write to memory. */
export function assertPersistent(): void {
  if (!window.localStorage) throw new Error('window.localStorage is unavailable.');
}

export function eraseStore(store: MMKV): void {
  store.clearAll();
}
