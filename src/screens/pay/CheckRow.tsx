import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { CARD_CLASSES } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { toIsoDate } from '@/domain/dates';
import type { Paycheck } from '@/domain/pay/paycheck';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

function AmountCell({ label, amount, testID }: { label: string; amount: string; testID: string }) {
  return (
    <View className="min-w-20">
      <Text size="caption" color="secondary">
        {label}
      </Text>
      <Text testID={testID} size="small" weight="semibold" isTabular>
        {amount}
      </Text>
    </View>
  );
}

export const CheckRow = memo(function CheckRow({
  check,
  isNext,
}: {
  check: Paycheck;
  isNext: boolean;
}) {
  const { formatDate, formatRange, formatMoney } = useAppState(selectFormatters);
  const payday = toIsoDate(check.payday);
  return (
    <Pressable
      role="button"
      testID={`check-${payday}`}
      onPress={() => router.navigate(`/check/${payday}`)}
      className={clsx(CARD_CLASSES, 'p-4 active:opacity-60')}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text weight="semibold">{formatDate(check.payday, 'weekday')}</Text>
        {isNext && <Badge label="Next" tone="positive" />}
        {check.isIncomplete && <Badge label="Incomplete" tone="warning" />}
        <Text
          testID="check-net"
          size="heading"
          isTabular
          color={check.isIncomplete ? 'warning' : 'primary'}
          className="ml-auto"
        >
          {formatMoney(check.effectiveNet)}
        </Text>
      </View>
      <Text size="small" color="secondary">
        For {formatRange(check, 'short')}
      </Text>
      <View className="flex-row flex-wrap gap-x-6 gap-y-1 pt-2">
        <AmountCell testID="check-gross" label="Gross" amount={formatMoney(check.effectiveGross)} />
        <AmountCell
          testID="check-deductions"
          label="Deductions"
          amount={formatMoney(check.deductionsApplied)}
        />
        {check.carriedOut > 0 && (
          <AmountCell
            testID="check-carried"
            label="Carried over"
            amount={formatMoney(check.carriedOut)}
          />
        )}
      </View>
    </Pressable>
  );
});
