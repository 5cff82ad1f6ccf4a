import { clsx } from 'clsx';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { ListRow, RowGroup, useRowClasses } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/formatting';
import { isChargedFrom, sortDeductions } from '@/domain/pay/deductions';
import { toCents } from '@/domain/pay/money';
import type { Deduction } from '@/domain/records/pay';
import { NEW_RECORD_ID } from '@/hooks/navigation';
import { useEdit } from '@/hooks/useEdit';
import { moveDeduction } from '@/store/actions/pay';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { openDeduction } from './navigation';
import { describeAmount, describeHistory, TAX_TREATMENT_LABELS } from './payLabels';
import { useJobRecords } from './useJobRecords';

function DeductionRow({ deduction, onOpen }: { deduction: Deduction; onOpen(id: string): void }) {
  const today = useAppState(selectToday);
  const formatters = useAppState(selectFormatters);
  const { id, name, amounts, taxTreatment, yearlyCap } = deduction;
  const details = [
    describeHistory(amounts, describeAmount, today, formatters),
    taxTreatment !== 'afterTax' && TAX_TREATMENT_LABELS[taxTreatment],
    yearlyCap && `Up to ${formatters.formatMoney(toCents(yearlyCap))} a year`,
  ];
  return <ListRow title={name} subtitle={joinDetails(details)} onPress={() => onOpen(id)} />;
}

interface ReorderRowProps {
  deduction: Deduction;
  isFirst: boolean;
  isLast: boolean;
}

function ReorderRow({ deduction: { id, name }, isFirst, isLast }: ReorderRowProps) {
  const { tryEdit } = useEdit();
  const moveBy = (offset: -1 | 1) => tryEdit(moveDeduction(id, offset), { message: 'Moved.' });
  return (
    <View className={clsx(useRowClasses(), 'flex-wrap justify-end')}>
      <Text weight="semibold" className="min-w-24 flex-1">
        {name}
      </Text>
      <IconButton
        label={`Move ${name} up`}
        icon={ArrowUpIcon}
        disabled={isFirst}
        onPress={() => moveBy(-1)}
      />
      <IconButton
        label={`Move ${name} down`}
        icon={ArrowDownIcon}
        disabled={isLast}
        onPress={() => moveBy(1)}
      />
    </View>
  );
}

function ReorderList({ deductions }: { deductions: Deduction[] }) {
  return (
    <>
      <Text size="small" color="secondary">
        A small check takes before-tax deductions first, then from the top down. What it can’t cover
        carries to the next one.
      </Text>
      <RowGroup>
        {deductions.map((deduction, index) => (
          <ReorderRow
            key={deduction.id}
            deduction={deduction}
            isFirst={index === 0}
            isLast={index === deductions.length - 1}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function DeductionList({ jobId, isSetup }: { jobId: string; isSetup?: boolean }) {
  const deductions = sortDeductions(useJobRecords('deductions', jobId));
  const today = useAppState(selectToday);
  const [isReordering, setIsReordering] = useState(false);
  const active = deductions.filter((deduction) => isChargedFrom(deduction, today));
  const ended = deductions.filter((deduction) => !isChargedFrom(deduction, today));

  const openForm = (id: string) => openDeduction(jobId, id, isSetup);

  function renderRow(deduction: Deduction) {
    return <DeductionRow key={deduction.id} deduction={deduction} onOpen={openForm} />;
  }

  return (
    <>
      {isReordering ? (
        <ReorderList deductions={deductions} />
      ) : (
        <RowGroup>
          {active.map(renderRow)}
          <ListRow
            icon={PlusIcon}
            tone="positive"
            title="Add deduction"
            onPress={() => openForm(NEW_RECORD_ID)}
          />
        </RowGroup>
      )}
      {(active.length > 1 || isReordering) && (
        <Button
          label={isReordering ? 'Done' : 'Reorder'}
          variant="plain"
          onPress={() => setIsReordering(!isReordering)}
        />
      )}
      {ended.length > 0 && !isReordering && (
        <Disclosure label={`Ended (${ended.length})`}>
          <RowGroup>{ended.map(renderRow)}</RowGroup>
        </Disclosure>
      )}
    </>
  );
}
