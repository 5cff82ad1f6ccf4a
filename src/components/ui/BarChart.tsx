import { clsx } from 'clsx';
import { View } from 'react-native';

import { Card } from './Card';
import { FittedText, Text } from './Text';

export interface Bar {
  axisLabel: string;
  value: number;
  /** Draws an outline in place of the track, so that it differs from a value of zero. */
  isUnknown?: boolean;
  /** Read aloud for this bar, as in "January: 28 days". */
  description: string;
}

interface BarChartProps {
  title: string;
  bars: Bar[];
  formatValue(value: number): string;
}

export function BarChart({ title, bars, formatValue }: BarChartProps) {
  const maxValue = Math.max(0, ...bars.map((bar) => bar.value));
  return (
    <Card
      accessible
      role="img"
      aria-label={`${title}. ${bars.map((bar) => bar.description).join('. ')}`}
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="overline" color="secondary">
          {title}
        </Text>
        <Text size="overline" color="secondary">
          High {formatValue(maxValue)}
        </Text>
      </View>
      <View className="flex-row">
        {bars.map(({ axisLabel, value, isUnknown }, index) => (
          <View key={index} className="flex-1 items-center gap-2">
            <View
              className={clsx(
                'h-20 w-3 justify-end rounded-full',
                isUnknown ? 'border border-dashed border-outline' : 'bg-raised',
              )}
            >
              {value > 0 && (
                <View
                  className="min-h-3 rounded-full bg-accent"
                  style={{ height: `${(100 * value) / maxValue}%` }}
                />
              )}
            </View>
            <FittedText size="caption" color="secondary" className="text-center">
              {axisLabel}
            </FittedText>
          </View>
        ))}
      </View>
    </Card>
  );
}
