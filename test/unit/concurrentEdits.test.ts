import { saveItem } from '@/store/actions/action';
import { keepConcurrentEdits } from '@/store/actions/concurrentEdits';
import { saveCredential } from '@/store/actions/credentials';
import { updateSettings } from '@/store/actions/settings';
import { createAppStore } from '@/store/appStore';

import { createMemoryRepository } from '../standIns/memoryRepository';
import { buildCredential } from '../support/builders';
import { createTestStore } from '../support/testServices';

function openTwoWindows() {
  const { store, services } = createTestStore({ credentials: [buildCredential()] });
  return [store, createAppStore(services)];
}

function listCredentialIds(store) {
  return store.readStoredRecords().credentials.map(({ id }) => id);
}

test('undo keeps a record that another window added before the action', () => {
  const [store, otherStore] = openTwoWindows();
  otherStore.dispatch(saveCredential(buildCredential({ id: 'other' })));
  store.dispatch(store.dispatch(saveCredential(buildCredential({ id: 'own' }))));
  expect(listCredentialIds(store)).toEqual(['twic', 'other']);
});

test('undo keeps a record that another window added after the action', () => {
  const [store, otherStore] = openTwoWindows();
  const undoAction = store.dispatch(saveCredential(buildCredential({ id: 'own' })));
  otherStore.dispatch(saveCredential(buildCredential({ id: 'other' })));
  store.dispatch(undoAction);
  expect(listCredentialIds(store)).toEqual(['twic', 'other']);
});

test('undo is rejected after a later change to the same record', () => {
  const [store, otherStore] = openTwoWindows();
  const undoAction = store.dispatch(saveCredential(buildCredential({ name: 'First name' })));
  otherStore.dispatch(saveCredential(buildCredential({ name: 'Second name' })));
  expect(() => store.dispatch(undoAction)).toThrow('another change');
});

test('a form’s save keeps a field that another window changed', () => {
  const [store, otherStore] = openTwoWindows();
  const openedRecords = store.getState().records;
  otherStore.dispatch(saveCredential(buildCredential({ expiryDate: '2032-09-01' })));
  store.dispatch(
    keepConcurrentEdits(openedRecords, saveCredential(buildCredential({ name: 'Port card' }))),
  );
  expect(store.getState().records.credentials).toMatchObject([
    { name: 'Port card', expiryDate: '2032-09-01' },
  ]);
});

test('a form’s save keeps a nested field that another window changed', () => {
  const [store, otherStore] = openTwoWindows();
  const service = { vesselId: null, position: 'Deckhand', route: 'Inland', twelveHourDays: false };
  const saveService = (fields) =>
    saveItem('assignments', {
      id: 'first',
      from: '2027-01-01',
      service: { ...service, ...fields },
    });
  store.dispatch(saveService({}));
  const openedRecords = store.getState().records;
  otherStore.dispatch(saveService({ position: 'Mate' }));
  store.dispatch(keepConcurrentEdits(openedRecords, saveService({ route: 'Great Lakes' })));
  expect(store.getState().records.assignments).toMatchObject([
    { service: { position: 'Mate', route: 'Great Lakes' } },
  ]);
});

test('undo reverts the setting that the action changed, and no other', () => {
  const [store, otherStore] = openTwoWindows();
  store.dispatch(updateSettings({ currency: 'EUR' }));
  const undoAction = store.dispatch(updateSettings({ currency: 'CAD' }));
  otherStore.dispatch(updateSettings({ theme: 'dark' }));
  store.dispatch(undoAction);
  expect(store.getState().records.settings).toMatchObject({ currency: 'EUR', theme: 'dark' });
});

test('undo is rejected after a later change to the same setting', () => {
  const [store, otherStore] = openTwoWindows();
  const undoAction = store.dispatch(updateSettings({ currency: 'CAD' }));
  otherStore.dispatch(updateSettings({ currency: 'EUR' }));
  expect(() => store.dispatch(undoAction)).toThrow('another change');
});

test('a save keeps a record that another window wrote to the primary repository only', () => {
  const { store, services } = createTestStore();
  const { primary, mirror } = services.repositories;
  const detachedMirror = createMemoryRepository(Object.fromEntries(mirror.values));
  createAppStore({ ...services, repositories: { primary, mirror: detachedMirror } }).dispatch(
    saveCredential(buildCredential({ id: 'other' })),
  );
  store.dispatch(saveCredential(buildCredential({ id: 'own' })));
  expect(listCredentialIds(store)).toEqual(['other', 'own']);
});

test('restoring the intact records keeps what another window added after restoring them', () => {
  const { services } = createTestStore({ credentials: [buildCredential()] });
  for (const repository of Object.values(services.repositories))
    repository.put('credentials.v2', 'damaged-value');
  const [store, otherStore] = [createAppStore(services), createAppStore(services)];
  otherStore.restoreIntactRecords();
  otherStore.dispatch(saveCredential(buildCredential({ id: 'other' })));
  store.restoreIntactRecords();
  expect(listCredentialIds(store)).toEqual(['other']);
});
