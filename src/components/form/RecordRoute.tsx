import { useState, type ComponentType } from 'react';

import type { CollectionKey, Records } from '@/domain/records';
import { NEW_RECORD_ID, useRouteParam } from '@/hooks/navigation';
import { useAppStore } from '@/store/AppProvider';

import { NotFoundScreen } from '../NotFoundScreen';

interface RecordRouteProps<Key extends CollectionKey> {
  collection: Key;
  /** `record` is undefined for a new record. */
  form: ComponentType<{ record?: Records[Key][number] }>;
}

function RecordLoader<Key extends CollectionKey>({
  collection,
  form: Form,
  id,
}: RecordRouteProps<Key> & { id?: string }) {
  const store = useAppStore();
  // Read once, so that deleting the record does not replace the form during its exit transition.
  const [record] = useState(() =>
    store.getState().records[collection].find((item) => item.id === id),
  );
  return record || id === NEW_RECORD_ID ? <Form record={record} /> : <NotFoundScreen />;
}

/** Renders `form` for the record that the route's `id` parameter names. */
export function RecordRoute<Key extends CollectionKey>(props: RecordRouteProps<Key>) {
  const id = useRouteParam('id');
  return <RecordLoader key={id} id={id} {...props} />;
}
