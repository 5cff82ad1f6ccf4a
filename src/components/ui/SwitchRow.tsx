import { Switch, View } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';

import { useRowClasses } from './ListRow';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The platform's switch. Its label toggles it too, which gives it a full-width touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const palette = usePalette();
  // react-native-web takes the thumb color of a switch that is on from a prop of its own.
  const thumbColors = { thumbColor: palette.thumb, activeThumbColor: palette.thumb };
  return (
    <View className={useRowClasses()}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        isRepeatable
        onPress={() => onChange(!value)}
        className="-my-3 flex-1 justify-center gap-0.5 self-stretch py-3 active:opacity-60"
      >
        <Text weight="semibold">{label}</Text>
        {!!hint && (
          <Text size="small" color="secondary">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.outline, true: palette.accent }}
        ios_backgroundColor={palette.outline}
        {...thumbColors}
      />
    </View>
  );
}
