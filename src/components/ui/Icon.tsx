import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';

import type { TextColor } from './Text';
import { TONES, type Tone } from './tones';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: TextColor;
  size?: number;
}

export const Icon = memo(function Icon({ icon: Glyph, color = 'primary', size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={usePalette()[color]} size={size} />
    </View>
  );
});

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
}

const TILE_SIZES = {
  small: { className: 'h-7 w-7 rounded-badge', iconSize: 16 },
  medium: { className: 'h-10 w-10 rounded-control', iconSize: 20 },
  large: { className: 'h-14 w-14 rounded-card', iconSize: 28 },
};

export function IconTile({ icon, tone = 'neutral', size = 'medium' }: IconTileProps) {
  const { className, iconSize } = TILE_SIZES[size];
  return (
    <View className={clsx('items-center justify-center', className, TONES[tone].backgroundClass)}>
      <Icon icon={icon} color={TONES[tone].color} size={iconSize} />
    </View>
  );
}
