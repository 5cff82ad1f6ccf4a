import type { MMKV } from 'react-native-mmkv';

/** MMKV never truncates its file below one memory page, which is at most 16 KiB on phones. */
const MAX_PAGE_BYTES = 16_384;

/** Does nothing on a phone, where MMKV is always backed by a file and `set` throws on failure. */
export function assertPersistent(): void {}

/** `clearAll` leaves old values in the part of the file that it keeps, so this overwrites them. */
export function eraseStore(store: MMKV): void {
  const fillerLength = Math.max(store.byteSize, MAX_PAGE_BYTES);
  store.clearAll();
  try {
    store.set('filler', '0'.repeat(fillerLength));
  } catch {
    // A full disk refuses the filler, which must not keep the other store from being cleared.
  }
  store.clearAll();
}
