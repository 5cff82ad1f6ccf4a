import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/formatting';
import { findCurrentAmount, sortDeductions } from '@/domain/pay/deductions';
import { toCents } from '@/domain/pay/money';
import type { Deduction } from '@/domain/records/pay';
import { filterByJob } from '@/domain/schedule/jobs';
import { openRecord } from '@/hooks/navigation';
import { useDispatch } from '@/hooks/useDispatch';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { moveDeduction } from '@/store/actions/pay';
import { useAppState } from '@/store/AppProvider';
import { selectCurrentJob, selectFormatters, selectToday } from '@/store/selectors';

export function DeductionList() {
  const deductions = sortDeductions(
    filterByJob(
      useAppState((state) => state.records.deductions),
      useAppState(selectCurrentJob)?.id,
    ),
  );
  const today = useAppState(selectToday);
  const { formatMoney, formatDecimal, formatIsoDate } = useAppState(selectFormatters);
  const { isStacked } = useScreenLayout();
  const tryDispatch = useDispatch();
  const [isReordering, setIsReordering] = useState(false);

  function describeDeduction(deduction: Deduction): string {
    const { yearlyCap } = deduction;
    const { mode, value = '0', from } = findCurrentAmount(deduction, today) ?? {};
    const details = [
      mode === 'percent'
        ? `${formatDecimal(value)}% of gross`
        : `${formatMoney(toCents(value))} a check`,
      from && `from ${formatIsoDate(from)}`,
      yearlyCap && `up to ${formatMoney(toCents(yearlyCap))} a year`,
    ];
    return joinDetails(details);
  }

  return (
    <Section title="Deductions">
      <Text size="small" color="secondary">
        {deductions.length > 0
          ? 'Taken from the top down. What a check can’t cover carries to the next one.'
          : 'Add the taxes and other deductions on your stub to see take-home pay.'}
      </Text>
      {deductions.map((deduction, index) => (
        <View key={deduction.id} className="flex-row items-center gap-2">
          <View className="flex-1">
            <ListRow
              title={deduction.name}
              subtitle={describeDeduction(deduction)}
              badge={
                findCurrentAmount(deduction, today)?.active
                  ? undefined
                  : { label: 'Off', tone: 'neutral' }
              }
              onPress={() => openRecord('deduction', deduction.id)}
            />
          </View>
          {isReordering && (
            <View className={isStacked ? 'gap-2' : 'flex-row gap-2'}>
              <IconButton
                label={`Move ${deduction.name} up`}
                icon={ArrowUpIcon}
                disabled={index === 0}
                onPress={() => tryDispatch(moveDeduction(deduction.id, -1))}
              />
              <IconButton
                label={`Move ${deduction.name} down`}
                icon={ArrowDownIcon}
                disabled={index === deductions.length - 1}
                onPress={() => tryDispatch(moveDeduction(deduction.id, 1))}
              />
            </View>
          )}
        </View>
      ))}
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Add deduction"
          icon={PlusIcon}
          className="grow"
          onPress={() => openRecord('deduction')}
        />
        {deductions.length > 1 && (
          <Button
            label={isReordering ? 'Done' : 'Reorder'}
            className="grow"
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </View>
    </Section>
  );
}
