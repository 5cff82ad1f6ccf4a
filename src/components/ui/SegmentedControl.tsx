import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { CappedText } from './Text';

export interface Segment {
  label: string;
  icon?: IconComponent;
  isSelected: boolean;
  onPress(): void;
}

interface SegmentedControlProps {
  label: string;
  segments: Segment[];
  maxFontSize: number;
}

/** A rounded tray of tabs, with the selected one raised and in the accent. */
export function SegmentedControl({ label, segments, maxFontSize }: SegmentedControlProps) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row rounded-hero border border-hairline bg-surface p-1"
    >
      {segments.map(({ label, icon, isSelected, onPress }) => (
        <Pressable
          key={label}
          role="tab"
          aria-selected={isSelected}
          onPress={onPress}
          className={clsx(
            'min-h-12 grow items-center justify-center gap-0.5 rounded-card border py-1.5 active:opacity-60',
            isSelected ? 'border-outline bg-raised' : 'border-transparent',
          )}
        >
          {icon && <Icon icon={icon} color={isSelected ? 'positive' : 'secondary'} />}
          <CappedText
            size={icon ? 'caption' : 'small'}
            weight="semibold"
            color={isSelected ? 'positive' : 'secondary'}
            maxFontSize={maxFontSize}
            className="min-w-12 text-center"
          >
            {label}
          </CappedText>
        </Pressable>
      ))}
    </View>
  );
}
