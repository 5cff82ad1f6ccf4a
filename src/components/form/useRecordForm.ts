import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useRef } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { z } from 'zod/v3';

import { useConfirmation, type ConfirmationRequest } from '@/components/ui/ConfirmationProvider';
import { ValidationError } from '@/domain/errors';
import { createFieldSchemas, type FieldSchemas } from '@/domain/input/fieldSchemas';
import type { Records } from '@/domain/records';
import { goBack } from '@/hooks/navigation';
import { getErrorMessage, showErrorToast } from '@/hooks/useDispatch';
import { useAppState, useAppStore } from '@/providers/AppProvider';
import type { RecordsAction } from '@/store/actions/action';
import { selectToday } from '@/store/selectors';

import { useHistoryGuard } from './useHistoryGuard';

interface RecordFormOptions<Input extends FieldValues, Output> {
  /** Must be a stable reference. */
  createSchema(fields: FieldSchemas): z.ZodType<Output, z.ZodTypeDef & { typeName: string }, Input>;
  defaultValues: NoInfer<Input>;
  /** The screen that the form returns to after a deep link. */
  parentPath: string;
  buildAction(values: Output): RecordsAction;
  /** Returns a question that must be confirmed before the save, or null. */
  getConfirmation?(values: Output): ConfirmationRequest | null;
  /** Defaults to going back. `before` is the records before the save. */
  onSaved?(values: Output, before: Records): void | Promise<void>;
}

export function useFieldSchemas(): FieldSchemas {
  const locale = useAppState((state) => state.locale);
  const today = useAppState(selectToday);
  return useMemo(() => createFieldSchemas(locale, today), [locale, today]);
}

/** A form that saves once per submission, keeps its values on failure and asks before discarding. */
export function useRecordForm<Input extends FieldValues, Output>(
  options: RecordFormOptions<Input, Output>,
) {
  const { createSchema, defaultValues, parentPath } = options;
  const store = useAppStore();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const fields = useFieldSchemas();
  const schema = useMemo(() => createSchema(fields), [createSchema, fields]);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  });
  // Every field has a default value, so the watched values are never partial.
  const values = useWatch({ control: form.control }) as Input;
  const { isDirty, isSubmitted, errors } = form.formState;
  const phase = useRef<'editing' | 'saving' | 'done'>('editing');

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      phase.current === 'done' ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (!canLeave) return;
    phase.current = 'done';
    navigation.dispatch(data.action);
  });

  function leaveForm() {
    goBack(parentPath);
  }

  useHistoryGuard(() => isDirty && phase.current !== 'done', leaveForm);

  function showSaveError(error: unknown) {
    const field = error instanceof ValidationError ? error.field : undefined;
    const message = getErrorMessage(error);
    if (field && field in defaultValues)
      form.setError(field as Path<Input>, { message }, { shouldFocus: true });
    else showErrorToast(message);
  }

  async function saveValues(output: Output) {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    const before = store.getState().records;
    try {
      const confirmation = options.getConfirmation?.(output);
      if (confirmation && !(await requestConfirmation(confirmation))) return;
      store.dispatch(options.buildAction(output));
    } catch (error) {
      showSaveError(error);
      return;
    } finally {
      phase.current = 'editing';
    }
    phase.current = 'done';
    await (options.onSaved ?? leaveForm)(output, before);
  }

  return {
    control: form.control,
    schema,
    values,
    errors,
    leaveForm,
    submitForm: () => form.handleSubmit(saveValues)(),
    /** Lets the next navigation leave without asking, as after the record is deleted. */
    allowLeaving() {
      phase.current = 'done';
    },
    setField<Name extends Path<Input>>(name: Name, value: PathValue<Input, Name>) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
    },
  };
}

export type RecordForm<Input extends FieldValues, Output> = ReturnType<
  typeof useRecordForm<Input, Output>
>;

/** The form that `useRecordForm` returns for the schema factory `CreateSchema`. */
export type FormOf<
  CreateSchema extends (fields: FieldSchemas) => z.ZodType<unknown, z.ZodTypeDef, FieldValues>,
> = RecordForm<z.input<ReturnType<CreateSchema>>, z.output<ReturnType<CreateSchema>>>;
