/** Returns the number of characters that both repositories hold. */
export function measureStorage({ repositories }) {
  return Object.values(repositories)
    .flatMap(({ values }) => [...values.values()])
    .reduce((length, value) => length + value.length, 0);
}

/** Makes both repositories share a quota of `maxLength` characters, as they do in a browser. */
export function limitStorage(services, maxLength) {
  for (const repository of Object.values(services.repositories)) {
    const { put } = repository;
    repository.put = (key, value) => {
      const addedLength = value.length - (repository.get(key)?.length ?? 0);
      if (measureStorage(services) + addedLength > maxLength) {
        throw Object.assign(new Error('Injected quota failure.'), { name: 'QuotaExceededError' });
      }
      put(key, value);
    };
  }
}
