import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a control, and the hint or error below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text size="small" weight="semibold">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" size="small" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text size="small" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
