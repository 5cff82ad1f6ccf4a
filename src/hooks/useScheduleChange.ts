import { useCallback } from 'react';

import type { ConfirmationRequest } from '@/components/ui/ConfirmationProvider';
import { toDayNumber, type IsoDate } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import { formatRotation } from '@/domain/schedule/labels';
import { buildSchedule, type Schedule } from '@/domain/schedule/schedule';
import { useAppState, useAppStore } from '@/providers/AppProvider';
import type { RecordsAction } from '@/store/actions/action';
import { selectFormatters, selectSchedule } from '@/store/selectors';

/** Returns a function that gives the schedule after an action, or null if the action is rejected. */
export function usePreviewSchedule() {
  const store = useAppStore();
  return useCallback(
    (action: RecordsAction): Schedule | null => {
      try {
        return buildSchedule(store.previewAction(action));
      } catch (error) {
        if (error instanceof ValidationError) return null;
        throw error;
      }
    },
    [store],
  );
}

/** Returns a function that names the rotations that a new one from `effectiveFrom` would replace. */
export function useReplacementConfirmation() {
  const { cycles } = useAppState(selectSchedule);
  const { formatDate } = useAppState(selectFormatters);
  return (effectiveFrom: IsoDate): ConfirmationRequest | null => {
    const names = cycles
      .filter(({ from }) => from >= toDayNumber(effectiveFrom))
      .map(({ rotation, from }) => `${formatRotation(rotation)} from ${formatDate(from)}`);
    if (names.length === 0) return null;
    return {
      title: names.length === 1 ? 'Replace a rotation?' : 'Replace rotations?',
      message: `This change replaces ${names.join('; ')}.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    };
  };
}
