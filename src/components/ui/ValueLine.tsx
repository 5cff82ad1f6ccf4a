import { clsx } from 'clsx';
import { View } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';

import { Text } from './Text';

interface ValueLineProps {
  label: string;
  detail?: string;
  value: string;
  isTotal?: boolean;
}

/** One line of a calculation. A total is bold, under a hairline. */
export function ValueLine({ label, detail, value, isTotal }: ValueLineProps) {
  const { isStacked } = useScreenLayout();
  return (
    <View accessible className={clsx(isTotal && 'border-t border-divider pt-3')}>
      <View className={clsx(!isStacked && 'flex-row gap-3')}>
        <Text weight={isTotal ? 'bold' : 'regular'} className={clsx(!isStacked && 'flex-1')}>
          {label}
        </Text>
        <Text weight={isTotal ? 'bold' : 'semibold'} isTabular>
          {value}
        </Text>
      </View>
      {!!detail && (
        <Text size="caption" color="secondary">
          {detail}
        </Text>
      )}
    </View>
  );
}
