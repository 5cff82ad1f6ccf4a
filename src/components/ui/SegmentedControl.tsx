import { clsx } from 'clsx';
import { Platform, View } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';

import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { CappedText } from './Text';

/** iOS has no trait for the tab role, so VoiceOver would not say that a tab can be pressed. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const DEFAULT_MAX_FONT_SIZE = 42;

export interface Segment {
  label: string;
  icon?: IconComponent;
  isSelected: boolean;
  onPress(): void;
}

interface SegmentedControlProps {
  label: string;
  /** Tabs switch a view and stay in one row. Choices answer a question, and stack under large text. */
  kind: 'tabs' | 'choices';
  segments: Segment[];
  maxFontSize?: number;
}

/** A rounded tray of segments, with the selected one filled and in the accent. */
export function SegmentedControl({
  label,
  kind,
  segments,
  maxFontSize = DEFAULT_MAX_FONT_SIZE,
}: SegmentedControlProps) {
  const isTabs = kind === 'tabs';
  const isStacked = useScreenLayout().isStacked && !isTabs;
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={clsx(
        'rounded-card border border-divider bg-surface p-[3px]',
        !isStacked && 'flex-row',
      )}
    >
      {segments.map(({ label, icon, isSelected, onPress }) => (
        <Pressable
          key={label}
          isRepeatable
          {...(isTabs
            ? { role: TAB_ROLE, 'aria-selected': isSelected }
            : { role: 'radio', 'aria-checked': isSelected })}
          onPress={onPress}
          className={clsx(
            'min-h-[44px] items-center justify-center gap-0.5 rounded-control py-1.5 active:opacity-60',
            isTabs ? 'grow' : 'px-2',
            !isTabs && !isStacked && 'flex-1',
            isSelected ? 'bg-positive-soft' : 'bg-surface',
          )}
        >
          {icon && <Icon icon={icon} color={isSelected ? 'positive' : 'secondary'} />}
          <CappedText
            size={icon ? 'caption' : 'small'}
            weight={isSelected && !isTabs ? 'bold' : 'semibold'}
            color={isSelected ? 'positive' : 'secondary'}
            maxFontSize={maxFontSize}
            className="min-w-12 max-w-full text-center"
          >
            {label}
          </CappedText>
        </Pressable>
      ))}
    </View>
  );
}
