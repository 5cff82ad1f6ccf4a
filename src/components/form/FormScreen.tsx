import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useEdit } from '@/hooks/useEdit';
import type { RecordsAction } from '@/store/actions/action';

import { ImpactPreview } from './ImpactPreview';
import type { RecordForm } from './useRecordForm';

interface Deletion {
  action: RecordsAction;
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
  /** True if `children` show `form.impact` themselves. */
  hasOwnPreview?: boolean;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  title,
  subtitle,
  deletion,
  hasBackButton = true,
  hasOwnPreview,
  children,
}: FormScreenProps<Input, Output>) {
  const { tryEdit } = useEdit();

  async function deleteRecord({ action, noun, message }: Deletion) {
    const confirmation = {
      title: `Delete this ${noun}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (!(await tryEdit(action, { confirmation, message: 'Deleted.' }))) return;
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
        {!hasOwnPreview && form.impact && <ImpactPreview impact={form.impact} />}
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
