import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { CollectionKey } from '@/domain/records';
import { useDispatch } from '@/hooks/useDispatch';
import { removeItem } from '@/store/actions/action';

import type { RecordForm } from './useRecordForm';

interface Deletion {
  key: CollectionKey;
  id: string;
  /** Completes "Delete …", as in "credential". */
  noun: string;
  /** States the effect of the deletion. */
  message: string;
}

interface FormScreenProps<Input extends FieldValues, Output> {
  form: RecordForm<Input, Output>;
  title: string;
  subtitle?: string;
  deletion?: Deletion;
  hasBackButton?: boolean;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  title,
  subtitle,
  deletion,
  hasBackButton = true,
  children,
}: FormScreenProps<Input, Output>) {
  const requestConfirmation = useConfirmation();
  const tryDispatch = useDispatch();

  async function deleteRecord({ key, id, noun, message }: Deletion) {
    const request = {
      title: `Delete this ${noun}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (!(await requestConfirmation(request)) || !tryDispatch(removeItem(key, id))) return;
    form.allowLeaving();
    form.leaveForm();
  }

  const footer = (
    <>
      {Object.keys(form.errors).length > 0 && (
        <Text size="small" color="danger" className="text-center">
          Check the marked fields.
        </Text>
      )}
      <Button label="Save" variant="primary" onPress={form.submitForm} />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={footer}
      onBack={hasBackButton ? form.leaveForm : undefined}
    >
      <View className="gap-4">
        {children}
        {deletion && (
          <Button
            label={`Delete ${deletion.noun}`}
            icon={TrashIcon}
            variant="danger"
            onPress={() => deleteRecord(deletion)}
          />
        )}
      </View>
    </Screen>
  );
}
