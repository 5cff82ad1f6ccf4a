import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconMessage, type IconMessageProps } from './IconMessage';

/** `children` are the buttons that lead out of this state. */
export function EmptyState({
  children,
  ...messageProps
}: IconMessageProps & { children?: ReactNode }) {
  return (
    <View className="w-full max-w-[400px] items-center gap-3 self-center py-10">
      <IconMessage {...messageProps} />
      <View className="max-w-full gap-3">{children}</View>
    </View>
  );
}
