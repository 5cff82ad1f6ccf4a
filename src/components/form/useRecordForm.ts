import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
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
import { hideErrorToast, hideToast, showErrorToast, type ToastAction } from '@/components/ui/Toast';
import { ValidationError } from '@/domain/errors';
import { createFieldSchemas, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { goBack } from '@/hooks/navigation';
import { useEdit } from '@/hooks/useEdit';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useImpact } from '@/hooks/useImpact';
import type { RecordsAction } from '@/store/actions/action';
import { keepConcurrentEdits } from '@/store/actions/concurrentEdits';
import { useAppState, useAppStore } from '@/store/AppProvider';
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
  /** True if the form logs what happened, which needs only its preview even if it is in the past. */
  isLog?: boolean;
  /** The toast that offers Undo. */
  savedMessage?: string;
  /** Defaults to going back. A toast that replaces the default one must offer `undoButton`. */
  onSaved?(values: Output, undoButton: ToastAction): void | Promise<void>;
}

export function useFieldSchemas(): FieldSchemas {
  const locale = useAppState((state) => state.locale);
  const today = useAppState(selectToday);
  return useMemo(() => createFieldSchemas(locale, today), [locale, today]);
}

/**
 * A form that previews its action, saves it through `useEdit` once per submission, keeps its values
 * on failure and asks before discarding them.
 */
export function useRecordForm<Input extends FieldValues, Output>(
  options: RecordFormOptions<Input, Output>,
) {
  const { createSchema, defaultValues, parentPath } = options;
  const store = useAppStore();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { commitEdit } = useEdit();
  const explainError = useErrorMessage();
  const [openedRecords] = useState(() => store.getState().records);
  const fields = useFieldSchemas();
  const schema = useMemo(() => createSchema(fields), [createSchema, fields]);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
    // The screen scrolls to the first error, which an opening keyboard could cover.
    shouldFocusError: false,
  });
  // Every field has a default value, so the watched values are never partial.
  const values = useWatch({ control: form.control }) as Input;
  const { isDirty, errors } = form.formState;
  const phase = useRef<'editing' | 'saving' | 'done'>('editing');

  const [isSaving, setIsSaving] = useState(false);
  const [failureCount, setFailureCount] = useState(0);
  const countFailure = () => setFailureCount((count) => count + 1);

  // A change to one field can mend the error of another, so every field is validated again.
  const clearMendedErrors = useEffectEvent(() => {
    if (failureCount === 0) return;
    hideErrorToast();
    void form.trigger();
  });
  const valuesKey = JSON.stringify(values);
  useEffect(() => clearMendedErrors(), [valuesKey]);

  // The previous screen's toast would cover the fields, and its Undo is not this form's.
  useEffect(() => {
    if (isDirty) hideToast();
  }, [isDirty]);

  function buildAction(output: Output): RecordsAction {
    return keepConcurrentEdits(openedRecords, options.buildAction(output));
  }

  const parsedValues = schema.safeParse(values).data;
  const impact = useImpact(
    JSON.stringify(parsedValues),
    () => (parsedValues === undefined ? null : buildAction(parsedValues)),
    isSaving,
  );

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
    const message = explainError(error);
    if (field && field in defaultValues) form.setError(field as Path<Input>, { message });
    else showErrorToast(message);
    countFailure();
  }

  async function commitValues(output: Output) {
    return commitEdit(buildAction(output), {
      confirmation: options.getConfirmation?.(output),
      isLog: options.isLog,
      message: options.savedMessage,
    });
  }

  async function saveValues(output: Output) {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    setIsSaving(true);
    const undoButton = await commitValues(output).catch(showSaveError);
    phase.current = undoButton ? 'done' : 'editing';
    setIsSaving(!!undoButton);
    if (undoButton) await (options.onSaved ?? leaveForm)(output, undoButton);
  }

  return {
    control: form.control,
    values,
    /** Undefined while any field is invalid. */
    parsedValues,
    /** What saving would move. Null while the values are invalid or the action is refused. */
    impact,
    errors,
    isDirty,
    /** The count of refused submissions. */
    failureCount,
    leaveForm,
    submitForm: () => form.handleSubmit(saveValues, countFailure)(),
    /** Lets the next navigation leave without asking, as after the record is deleted. */
    allowLeaving() {
      phase.current = 'done';
    },
    /** Takes the present values as the saved ones, for a form that stays open after saving them. */
    markSaved: () => form.reset(form.getValues()),
    setField<Name extends Path<Input>>(name: Name, value: PathValue<Input, Name>) {
      form.setValue(name, value, { shouldDirty: true });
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
