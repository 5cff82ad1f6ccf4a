import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** Defined for an option of a ChoiceField; undefined for a shortcut button. */
  isSelected?: boolean;
  /** Fits two chips per row instead of three. */
  isWide?: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, isWide, onPress }: ChipProps) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-12 max-w-full grow items-center justify-center rounded-control py-2 active:opacity-60',
        isWide ? 'min-w-[48%]' : 'min-w-[31%]',
        isSelected
          ? 'border-2 border-accent bg-positive-soft px-[11px]'
          : 'border border-outline bg-surface px-3',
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
      className="flex-row flex-wrap gap-2"
    >
      {children}
    </View>
  );
}

export interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <ChipRow groupLabel={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            isWide={options.length === 2 || options.length === 4}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
