import { clsx } from 'clsx';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';

import { Badge, type BadgeProps } from './Badge';
import { CARD_CLASSES } from './Card';
import { Icon, IconTile, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import type { Tone } from './tones';

export const IsGroupedContext = createContext(false);

/** Joins its rows into one card, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className={clsx(CARD_CLASSES, 'overflow-hidden')}>
      <IsGroupedContext value>
        {/* The negative margin hides the first row's top hairline under the card's border. */}
        <View className="-mt-[1px]">{children}</View>
      </IsGroupedContext>
    </View>
  );
}

/** Returns the container classes of a row: a card of its own, or a part of its RowGroup. */
export function useRowClasses(): string {
  return clsx(
    'min-h-14 flex-row items-center gap-3 px-4 py-3',
    use(IsGroupedContext) ? 'border-t border-divider' : CARD_CLASSES,
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  badge?: BadgeProps;
  value?: string;
  /** Extra lines under the subtitle. */
  children?: ReactNode;
  /** For a row that runs a command: its title alone is its name, and its subtitle is a hint. */
  isCommand?: boolean;
  testID?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  badge,
  value,
  children,
  isCommand,
  testID,
  onPress,
}: ListRowProps) {
  const { isStacked } = useScreenLayout();
  const className = useRowClasses();
  const valueText = value !== undefined && (
    <Text weight="bold" isTabular>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !isStacked && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text weight="semibold" className="max-w-full">
            {title}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        {!!subtitle && (
          <Text size="small" color="secondary">
            {subtitle}
          </Text>
        )}
        {children}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {onPress && !valueText && <Icon icon={ChevronRightIcon} color="secondary" size={18} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible testID={testID} className={className}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...(isCommand && { 'aria-label': title, accessibilityHint: subtitle })}
      testID={testID}
      onPress={onPress}
      className={clsx(className, 'active:opacity-60')}
    >
      {content}
    </Pressable>
  );
}
