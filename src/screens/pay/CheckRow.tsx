import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { CARD_CLASSES } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { toIsoDate } from '@/domain/dates';
import type { Paycheck } from '@/domain/pay/paycheck';
import { compareStub } from '@/domain/pay/stubComparison';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { openCheck } from './navigation';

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

function getStubBadge(check: Paycheck): BadgeProps | null {
  if (!check.stub) return null;
  const { gapIn, isShort } = compareStub(check, check.stub);
  if (!gapIn) return { label: 'Matches', tone: 'positive' };
  if (!isShort) return { label: 'Over', tone: 'info' };
  return check.stub.settled
    ? { label: 'Settled', tone: 'neutral' }
    : { label: 'Short', tone: 'danger' };
}

export const CheckRow = memo(function CheckRow({
  check,
  isNext,
}: {
  check: Paycheck;
  isNext: boolean;
}) {
  const { formatDate, formatRange, formatMoney } = useAppState(selectFormatters);
  const stubBadge = getStubBadge(check);
  const cleared = check.carriedIn - check.carriedOut;
  return (
    <Pressable
      role="button"
      testID={`check-${toIsoDate(check.payday)}`}
      onPress={() => openCheck(check.payday)}
      className={clsx(CARD_CLASSES, 'p-4 active:opacity-60')}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text weight="semibold">{formatDate(check.payday, 'weekday')}</Text>
        {isNext && <Badge label="Next" tone="positive" />}
        {check.isIncomplete && <Badge label="Incomplete" tone="warning" />}
        {stubBadge && <Badge {...stubBadge} />}
        <Text
          testID="check-net"
          size="heading"
          isTabular
          color={check.isIncomplete && !check.stub ? 'warning' : 'primary'}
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
          label={check.stub ? 'Est. deductions' : 'Deductions'}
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
      {cleared > 0 && (
        <Text size="caption" color="secondary" className="pt-2">
          Clears {formatMoney(cleared)} carried from earlier checks
        </Text>
      )}
    </Pressable>
  );
});
