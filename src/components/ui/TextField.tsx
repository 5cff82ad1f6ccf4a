import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';

import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** A control at the end of the input. */
  accessory?: ReactNode;
}

export function TextField({ label, hint, error, accessory, ...inputProps }: TextFieldProps) {
  const palette = usePalette();
  // A multiline field is one line high until it is used.
  const isExpanded = inputProps.multiline && inputProps.value !== '';
  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          // Without this, an iOS number pad has no key that closes it.
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          selectionColor={palette.accent}
          textAlignVertical={isExpanded ? 'top' : 'center'}
          // A browser's text area starts at two rows. On a phone, this would be a limit.
          numberOfLines={Platform.OS === 'web' ? 1 : undefined}
          className={clsx(
            'min-w-0 flex-1 rounded-control border bg-surface px-3 py-3 font-regular text-[1rem] text-primary placeholder:text-secondary',
            isExpanded ? 'min-h-24' : 'min-h-12',
            error ? 'border-danger focus:border-danger' : 'border-outline focus:border-accent',
          )}
          {...inputProps}
        />
        {accessory}
      </View>
    </Field>
  );
}
