import { keepConcurrentEdits } from '@/store/actions/concurrentEdits';
import { saveCredential } from '@/store/actions/credentials';
import { createAppStore } from '@/store/appStore';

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
