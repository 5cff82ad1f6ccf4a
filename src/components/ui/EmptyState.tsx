import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile, type IconComponent } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'positive', title, message, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-[400px] items-center gap-3 self-center py-12">
      <IconTile icon={icon} tone={tone} size="large" />
      <Text role="heading" aria-level={2} size="heading" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="text-center">
        {message}
      </Text>
      <View className="max-w-full gap-3 pt-2">{children}</View>
    </View>
  );
}
