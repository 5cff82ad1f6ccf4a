import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useAppStore } from '@/store/AppProvider';

import { Button } from './ui/Button';
import { Dialog } from './ui/Dialog';
import { TextField } from './ui/TextField';

const CONFIRMATION_WORD = 'DELETE';

function DeleteAllDialog({ onDeleted, onClose }: { onDeleted?(): void; onClose(): void }) {
  const store = useAppStore();
  const explainError = useErrorMessage();
  const [typedWord, setTypedWord] = useState('');
  const [error, setError] = useState<string>();

  async function deleteAllData() {
    if (typedWord.trim().toUpperCase() !== CONFIRMATION_WORD) {
      setError(`Type the word ${CONFIRMATION_WORD} first.`);
      return;
    }
    try {
      await store.deleteAllData();
    } catch (cause) {
      setError(explainError(cause, 'Not everything could be deleted.'));
      return;
    }
    onClose();
    onDeleted?.();
  }

  return (
    <Dialog
      icon={TrashIcon}
      tone="danger"
      title="Delete all data?"
      message="This erases every record and reminder on this device. Only a backup file can bring them back."
      onClose={onClose}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedWord}
        error={error}
        onChangeText={setTypedWord}
      />
      <Button label="Cancel" onPress={onClose} />
      <Button label="Delete everything" variant="danger" onPress={deleteAllData} />
    </Dialog>
  );
}

export function DeleteAllButton({ onDeleted }: { onDeleted?(): void }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        label="Delete all data"
        icon={TrashIcon}
        variant="danger"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteAllDialog onDeleted={onDeleted} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
