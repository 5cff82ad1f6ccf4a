import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorRevealContext } from './errorReveal';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a control, and the hint or error below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const viewRef = useRef<View>(null);
  const form = use(ErrorRevealContext);
  const announcement = error && `${label}: ${error}`;
  // A form announces only its first error.
  useAnnouncement(form ? undefined : announcement);

  const revealError = useEffectEvent(() => {
    if (announcement && viewRef.current) form?.revealError(viewRef.current, announcement);
  });
  useEffect(() => revealError(), [form?.failureCount]);

  return (
    <View ref={viewRef} collapsable={false} className="gap-1.5">
      <Text size="small" weight="semibold">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" size="small" color="danger">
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
