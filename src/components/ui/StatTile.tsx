import { clsx } from 'clsx';
import { View } from 'react-native';

import { CARD_CLASSES } from './Card';
import { IconTile, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { FittedText, Text } from './Text';
import type { Tone } from './tones';

const TILE_CLASSES = clsx(CARD_CLASSES, 'grow gap-1 p-4');

interface StatTileProps {
  icon: IconComponent;
  tone?: Tone;
  label: string;
  value: string;
  detail?: string;
  onPress?(): void;
}

/** One of two or three tiles in an EqualRow. */
export function StatTile({ icon, tone, label, value, detail, onPress }: StatTileProps) {
  const content = (
    <>
      <View className="flex-row items-center gap-2 pb-1">
        <IconTile icon={icon} tone={tone} size="small" />
        <Text size="overline" color="secondary" className="flex-1">
          {label}
        </Text>
      </View>
      <FittedText size="title" isTabular>
        {value}
      </FittedText>
      {!!detail && (
        <Text size="caption" color="secondary">
          {detail}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={clsx(TILE_CLASSES, 'active:opacity-60')}>
      {content}
    </Pressable>
  ) : (
    <View accessible className={TILE_CLASSES}>
      {content}
    </View>
  );
}
