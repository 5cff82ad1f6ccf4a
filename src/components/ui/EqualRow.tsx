import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';

/** Gives its children equal widths, and stacks them when large text would not fit side by side. */
export function EqualRow({ children }: { children: ReactNode }) {
  const { isStacked } = useScreenLayout();
  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(
        children,
        (child) => child && <View className={isStacked ? '' : 'flex-1'}>{child}</View>,
      )}
    </View>
  );
}
