import { createContext } from 'react';
import type { View } from 'react-native';

export interface ErrorReveal {
  /** The count of refused submissions. Each one reveals the first error again. */
  failureCount: number;
  /** Every field with an error calls it after a refusal, in screen order. */
  revealError(field: View, announcement: string): void;
}

/** A form provides it, and a Disclosure inside the form wraps it in order to expand. */
export const ErrorRevealContext = createContext<ErrorReveal | null>(null);
