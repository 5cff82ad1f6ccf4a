import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorRevealContext } from '@/components/ui/errorReveal';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useEdit } from '@/hooks/useEdit';
import type { RecordsAction } from '@/store/actions/action';

import { ImpactPreview } from './ImpactPreview';
import { useErrorReveal } from './useErrorReveal';
import type { RecordForm } from './useRecordForm';

const DELETION_MESSAGES = { Delete: 'Deleted.', Remove: 'Removed.', 'Take back': 'Taken back.' };

export interface Deletion {
  action: RecordsAction;
  /** Replaces "Delete" in the button and the question. */
  verb?: keyof typeof DELETION_MESSAGES;
  /** Completes "Delete …", as in "credential". */
  noun: string;
  /** States the effect of the deletion. */
  message: string;
  /** Listed under the message, as for the other records that go with this one. */
  details?: string[];
}

interface FormScreenProps<Input extends FieldValues, Output> {
  form: RecordForm<Input, Output>;
  title: string;
  subtitle?: string;
  picture?: ReactNode;
  submitLabel?: string;
  deletion?: Deletion;
  hasBackButton?: boolean;
  hasSubmitButton?: boolean;
  /** True if `children` show `form.impact` themselves. */
  hasOwnPreview?: boolean;
  children: ReactNode;
}

/** Searches react-hook-form's errors, which are nested like the form's values. */
function findFirstMessage(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(findFirstMessage).find(Boolean);
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  title,
  subtitle,
  picture,
  submitLabel = 'Save',
  deletion,
  hasBackButton = true,
  hasSubmitButton = true,
  hasOwnPreview,
  children,
}: FormScreenProps<Input, Output>) {
  const { tryEdit } = useEdit();
  const { screenRef, errorReveal } = useErrorReveal(
    form.failureCount,
    findFirstMessage(form.errors),
  );

  async function deleteRecord({ action, verb = 'Delete', noun, message, details }: Deletion) {
    const confirmation = {
      title: `${verb} this ${noun}?`,
      message,
      details,
      confirmLabel: verb,
      isDestructive: true,
    };
    if (!(await tryEdit(action, { confirmation, message: DELETION_MESSAGES[verb] }))) return;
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
      <Button label={submitLabel} variant="primary" onPress={form.submitForm} />
    </>
  );

  return (
    <Screen
      ref={screenRef}
      picture={picture}
      title={title}
      subtitle={subtitle}
      footer={hasSubmitButton && footer}
      onBack={hasBackButton ? form.leaveForm : undefined}
    >
      <View className="gap-4">
        <ErrorRevealContext value={errorReveal}>{children}</ErrorRevealContext>
        {!hasOwnPreview && form.impact && <ImpactPreview impact={form.impact} />}
        {deletion && (
          <Button
            label={`${deletion.verb ?? 'Delete'} ${deletion.noun}`}
            icon={TrashIcon}
            variant="danger"
            onPress={() => deleteRecord(deletion)}
          />
        )}
      </View>
    </Screen>
  );
}
