import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';

import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-3">
      <Text role="heading" aria-level={2} size="overline" color="secondary" className="pt-3">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Shows `left` beside `right` on a wide screen, and above it otherwise. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }) {
  const { hasTwoColumns } = useScreenLayout();
  const columnClasses = hasTwoColumns ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={hasTwoColumns ? 'flex-row items-start gap-4' : 'gap-3'}>
      <View className={columnClasses}>{left}</View>
      <View className={columnClasses}>{right}</View>
    </View>
  );
}
