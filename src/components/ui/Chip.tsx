import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** Defined for a shortcut that shows whether the field holds its value. */
  isSelected?: boolean;
  /** Fits three chips in a row, whatever their labels. */
  isWide?: boolean;
  onPress(): void;
}

/** A shortcut that fills in a field. A question with fixed answers is a ChoiceField. */
export function Chip({ label, isSelected, isWide, onPress }: ChipProps) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-12 max-w-full grow items-center justify-center rounded-control px-1.5 py-2 active:opacity-60',
        isWide ? 'min-w-[31%]' : 'min-w-12',
        isSelected ? 'bg-positive-soft' : 'bg-raised',
      )}
    >
      <Text
        size="small"
        weight="semibold"
        color={isSelected ? 'positive' : 'primary'}
        className="max-w-full text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** With `groupLabel`, the chips form a radio group. */
export function ChipRow({ groupLabel, children }: { groupLabel?: string; children: ReactNode }) {
  return (
    <View
      role={groupLabel ? 'radiogroup' : undefined}
      aria-label={groupLabel}
      className="flex-row flex-wrap gap-1.5"
    >
      {children}
    </View>
  );
}
