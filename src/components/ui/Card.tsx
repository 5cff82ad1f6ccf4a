import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

export const CARD_CLASSES = 'rounded-card border border-divider bg-surface';

export function Card({ className, ...props }: ViewProps) {
  return <View className={clsx(CARD_CLASSES, 'gap-3 p-4', className)} {...props} />;
}
