import { createMMKV } from 'react-native-mmkv';

import { assertPersistent, eraseStore } from './mmkvPlatform';
import type { Repository, RepositoryPair } from './repository';

function createMmkvRepository(id: string): Repository {
  const store = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    get: (key) => store.getString(key),
    put(key, value) {
      assertPersistent();
      store.set(key, value);
    },
    remove(key) {
      // `remove` returns false both for a missing key and for a failed write.
      if (store.contains(key) && !store.remove(key)) {
        throw new Error(`Failed to remove key "${key}" from MMKV store "${id}".`);
      }
    },
    clearAll: () => eraseStore(store),
  };
}

export function createMmkvRepositories(): RepositoryPair {
  return {
    primary: createMmkvRepository('hitchlight'),
    mirror: createMmkvRepository('hitchlight-mirror'),
  };
}
