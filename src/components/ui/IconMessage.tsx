import { View } from 'react-native';

import { IconTile, type IconComponent } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

export interface IconMessageProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
}

export function IconMessage({ icon, tone = 'positive', title, message }: IconMessageProps) {
  return (
    <View className="w-full items-center gap-3 py-2">
      <IconTile icon={icon} tone={tone} size="large" />
      <Text role="heading" aria-level={2} size="heading" className="max-w-full text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-full text-center">
        {message}
      </Text>
    </View>
  );
}
