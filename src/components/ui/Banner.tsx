import { clsx } from 'clsx';
import InfoIcon from 'lucide-react-native/icons/info';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { TONES } from './tones';

interface BannerProps {
  message: string;
  tone?: 'info' | 'warning' | 'danger';
  icon?: IconComponent;
  actions?: { label: string; onPress(): void }[];
}

export function Banner({ message, tone = 'warning', icon, actions = [] }: BannerProps) {
  return (
    <View
      className={clsx(
        'flex-row gap-3 rounded-card px-4 pt-3',
        actions.length === 0 && 'pb-3',
        TONES[tone].backgroundClass,
      )}
    >
      <Icon icon={icon ?? (tone === 'info' ? InfoIcon : TriangleAlertIcon)} color={tone} />
      <View className="flex-1">
        <Text size="small" role={tone === 'danger' ? 'alert' : undefined}>
          {message}
        </Text>
        <View className="flex-row flex-wrap gap-x-5">
          {actions.map(({ label, onPress }) => (
            <Pressable
              key={label}
              role="button"
              onPress={onPress}
              className="min-h-12 min-w-12 max-w-full justify-center active:opacity-60"
            >
              <Text size="small" weight="bold" color={tone}>
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  );
}
