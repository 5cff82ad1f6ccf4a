import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { useRowClasses } from './ListRow';
import { Text } from './Text';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives it a full-width touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={clsx(useRowClasses(), 'active:opacity-60')}
    >
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{label}</Text>
        {!!hint && (
          <Text size="small" color="secondary">
            {hint}
          </Text>
        )}
      </View>
      <View
        className={clsx(
          'h-7 w-12 justify-center rounded-full border px-1',
          value ? 'items-end border-accent bg-accent' : 'border-outline bg-raised',
        )}
      >
        <View className={clsx('h-5 w-5 rounded-full', value ? 'bg-on-accent' : 'bg-outline')} />
      </View>
    </Pressable>
  );
}
