import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';

interface ValueLineProps {
  label: string;
  detail?: string;
  value: string;
  isTotal?: boolean;
}

/** One line of a calculation. A total is bold, under a hairline. */
export function ValueLine({ label, detail, value, isTotal }: ValueLineProps) {
  return (
    <View accessible className={clsx(isTotal && 'border-t border-hairline pt-3')}>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight={isTotal ? 'bold' : 'regular'} className="max-w-full">
          {label}
        </Text>
        <Text weight={isTotal ? 'bold' : 'semibold'} isTabular className="max-w-full">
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
