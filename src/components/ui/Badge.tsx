import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps) {
  return (
    <View className={clsx('max-w-full rounded-badge px-2 py-0.5', TONES[tone].backgroundClass)}>
      <Text size="caption" weight="semibold" color={TONES[tone].color}>
        {label}
      </Text>
    </View>
  );
}
