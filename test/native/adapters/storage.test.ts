import { createMMKV } from 'react-native-mmkv';

import { createMmkvRepositories } from '@/services/storage/mmkvAdapter';
import { createRecordStorage } from '@/store/storage/recordStorage';

import { buildRecords } from '../../support/builders';

// Under Jest, the library's `createMMKV` returns its own in-memory implementation.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

function createAdapter() {
  return { repositories: createMmkvRepositories(), primaryStore: createMMKV.mock.results[0].value };
}

test('the two repositories are separate MMKV files', () => {
  createAdapter();
  expect(createMMKV.mock.calls.map(([{ id }]) => id)).toEqual(['hitchlight', 'hitchlight-mirror']);
});

test('each record type is JSON under its own key', () => {
  const { repositories, primaryStore } = createAdapter();
  createRecordStorage(repositories).saveRecords(buildRecords());
  expect(JSON.parse(primaryStore.getString('rotations.v2'))).toMatchObject([
    { startDate: '2027-01-01' },
  ]);
});

test('a removal that MMKV reports as failed throws', () => {
  const { repositories, primaryStore } = createAdapter();
  repositories.primary.put('notes', '[]');
  jest.spyOn(primaryStore, 'remove').mockReturnValue(false);
  expect(() => repositories.primary.remove('notes')).toThrow('notes');
});

test('clearing overwrites at least as many bytes as the store held', () => {
  const { repositories, primaryStore } = createAdapter();
  Object.defineProperty(primaryStore, 'byteSize', { value: 50_000 });
  const setValue = jest.spyOn(primaryStore, 'set');
  repositories.primary.clearAll();
  expect(setValue.mock.calls[0][1].length).toBeGreaterThanOrEqual(50_000);
  expect(primaryStore.getAllKeys()).toEqual([]);
});
