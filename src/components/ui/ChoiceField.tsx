import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MAX_SEGMENT_COUNT = 3;

export interface ChoiceFieldProps<Value> extends FieldProps {
  /** `detail` shows only in a list. */
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  /** Uses the list even for a few options, as when their labels are the user's own text. */
  isList?: boolean;
  onChange(value: Value): void;
}

function OptionList<Value>({ label, options, value, onChange }: ChoiceFieldProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <Pressable
          key={index}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          accessibilityHint={option.detail}
          onPress={() => onChange(option.value)}
          className="min-h-12 flex-row items-center gap-3 border-t border-divider px-1 py-3 active:opacity-60"
        >
          <View className="flex-1">
            <Text weight={option.value === value ? 'semibold' : 'regular'}>{option.label}</Text>
            {!!option.detail && (
              <Text size="small" color="secondary">
                {option.detail}
              </Text>
            )}
          </View>
          {option.value === value && <Icon icon={CheckIcon} color="positive" />}
        </Pressable>
      ))}
    </View>
  );
}

function ListPicker<Value>(props: ChoiceFieldProps<Value>) {
  const { label, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function openList() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${selectedLabel ?? 'Choose'}`}
        onPress={openList}
        className="min-h-12 flex-row items-center gap-3 rounded-control bg-raised px-3 py-2 active:opacity-60"
      >
        <Text color={selectedLabel ? 'primary' : 'secondary'} className="flex-1">
          {selectedLabel ?? 'Choose'}
        </Text>
        <Icon icon={ChevronDownIcon} color="secondary" size={18} />
      </Pressable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {(closeSheet) => (
            <OptionList
              {...props}
              onChange={(nextValue) => {
                onChange(nextValue);
                closeSheet();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

/** Two or three options are one segmented control. More are a row that opens a list. */
export function ChoiceField<Value>(props: ChoiceFieldProps<Value>) {
  const { label, hint, error, options, value, isList, onChange } = props;
  const segments = options.map((option) => ({
    label: option.label,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <Field label={label} hint={hint} error={error}>
      {isList || options.length > MAX_SEGMENT_COUNT ? (
        <ListPicker {...props} />
      ) : (
        <SegmentedControl label={label} kind="choices" segments={segments} />
      )}
    </Field>
  );
}
