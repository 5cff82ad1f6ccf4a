import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { CappedText } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The longest month name fits between the arrows of a 320-point screen at this size. */
const MAX_LABEL_FONT_SIZE = 22;
const PILL_CLASSES = 'min-h-12 shrink flex-row items-center gap-1 rounded-full bg-raised px-4';

interface PeriodStepperProps {
  label: string;
  /** Completes the arrows' names, as in "Next month". */
  unit: string;
  canStepBack: boolean;
  canStepForward: boolean;
  onStep(offset: -1 | 1): void;
  labelAction?: { name: string; onPress(): void };
}

export function PeriodStepper({
  label,
  unit,
  canStepBack,
  canStepForward,
  onStep,
  labelAction,
}: PeriodStepperProps) {
  useAnnouncement(label);
  const labelText = (
    <CappedText
      aria-live="polite"
      weight="bold"
      maxFontSize={MAX_LABEL_FONT_SIZE}
      className="shrink text-center"
    >
      {label}
    </CappedText>
  );
  return (
    <View className="flex-row items-center justify-between gap-2">
      <IconButton
        isRepeatable
        label={`Previous ${unit}`}
        icon={ChevronLeftIcon}
        disabled={!canStepBack}
        onPress={() => onStep(-1)}
      />
      {labelAction ? (
        <Pressable
          role="button"
          aria-label={`${label}, ${labelAction.name}`}
          onPress={labelAction.onPress}
          className={`${PILL_CLASSES} active:opacity-60`}
        >
          {labelText}
          <Icon icon={ChevronDownIcon} color="secondary" size={16} />
        </Pressable>
      ) : (
        <View className={PILL_CLASSES}>{labelText}</View>
      )}
      <IconButton
        isRepeatable
        label={`Next ${unit}`}
        icon={ChevronRightIcon}
        disabled={!canStepForward}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
