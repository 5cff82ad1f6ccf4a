import type { ReactNode } from 'react';

import { MissingScheduleBanner } from '@/components/MissingScheduleBanner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueLine } from '@/components/ui/ValueLine';
import { getDateParts } from '@/domain/dates';
import { formatCount, joinDetails } from '@/domain/formatting';
import { isLineOnCheck } from '@/domain/pay/deductions';
import { groupDayEarnings } from '@/domain/pay/earningGroups';
import type { Paycheck } from '@/domain/pay/paycheck';
import { TAX_KINDS, TAX_LABELS } from '@/domain/pay/taxes';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

const ALLOWANCE_UNITS = { dayAboard: 'day', crewChange: 'crew change' };

interface CheckProps {
  check: Paycheck;
}

function LineGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Text role="heading" aria-level={2} size="overline" color="secondary">
        {title}
      </Text>
      {children}
    </Card>
  );
}

function OtherPayLines({ check, taxed }: CheckProps & { taxed: boolean }) {
  const { formatDate, formatMoney } = useAppState(selectFormatters);
  const lines = [
    ...check.allowances.map((line) => ({
      ...line,
      label: line.name,
      detail: `${formatCount(line.count, ALLOWANCE_UNITS[line.per])} × ${formatMoney(line.rate)}`,
    })),
    ...check.extras.map((line) => ({
      ...line,
      detail: `Extra pay, ${formatDate(line.day, 'short')}`,
    })),
  ];
  return lines
    .filter((line) => line.taxed === taxed)
    .map(({ label, detail, amount }, index) => (
      <ValueLine
        key={index}
        label={label}
        detail={joinDetails([detail, !taxed && 'Added, not taxed'])}
        value={formatMoney(amount)}
      />
    ));
}

function EarningLines({ check }: CheckProps) {
  const { formatMoney } = useAppState(selectFormatters);
  return (
    <LineGroup title="Earnings">
      {check.salary !== null && <ValueLine label="Salary" value={formatMoney(check.salary)} />}
      {groupDayEarnings(check.days).map(({ label, isPlain, dayCount, rate }) => (
        <ValueLine
          key={`${rate} ${label}`}
          label={`${formatCount(dayCount, 'day')} × ${formatMoney(Math.abs(rate))}`}
          detail={isPlain ? undefined : label}
          value={formatMoney(dayCount * rate)}
        />
      ))}
      {check.floorCorrection > 0 && (
        <ValueLine
          label="Not docked"
          detail="Pay never goes below zero"
          value={formatMoney(check.floorCorrection)}
        />
      )}
      <OtherPayLines check={check} taxed />
      <ValueLine isTotal label="Gross" value={formatMoney(check.gross)} />
    </LineGroup>
  );
}

function TaxLines({ check: { taxes, payday } }: CheckProps) {
  const { formatMoney } = useAppState(selectFormatters);
  if (!taxes) return null;
  return (
    <LineGroup title="Taxes">
      {TAX_KINDS.filter((kind) => kind !== 'state' || taxes.state > 0).map((kind) => (
        <ValueLine key={kind} label={TAX_LABELS[kind]} value={formatMoney(taxes[kind])} />
      ))}
      {taxes.tableYear !== getDateParts(payday).year && (
        <Text size="caption" color="secondary">
          Uses the {taxes.tableYear} tax tables, the nearest that the app has.
        </Text>
      )}
    </LineGroup>
  );
}

function DeductionLines({ check }: CheckProps) {
  const { formatMoney } = useAppState(selectFormatters);
  const lines = check.deductionLines.filter(isLineOnCheck);
  if (lines.length === 0) return null;
  return (
    <LineGroup title="Deductions">
      {lines.map(({ deduction, isActive, charged, taken, carriedIn, carriedOut }) => (
        <ValueLine
          key={deduction.id}
          label={deduction.name}
          value={formatMoney(taken)}
          detail={joinDetails([
            isActive && charged !== taken && `Due ${formatMoney(charged)}`,
            carriedIn > 0 && `${formatMoney(carriedIn)} from earlier checks`,
            carriedOut > 0 && `${formatMoney(carriedOut)} carried over`,
          ])}
        />
      ))}
    </LineGroup>
  );
}

/** The estimate of `check`, in the order of a pay stub. */
export function CheckLines({ check }: CheckProps) {
  const { formatMoney } = useAppState(selectFormatters);
  return (
    <>
      {check.isIncomplete && (
        <MissingScheduleBanner firstDay={check.from} consequence="this check is incomplete." />
      )}
      <EarningLines check={check} />
      <TaxLines check={check} />
      <DeductionLines check={check} />
      <LineGroup title="Take-home">
        <ValueLine
          label="Taken out"
          value={formatMoney(check.deductionsApplied)}
          detail={
            check.carriedOut > 0
              ? `${formatMoney(check.carriedOut)} more is carried over`
              : undefined
          }
        />
        <OtherPayLines check={check} taxed={false} />
        <ValueLine isTotal label="Net" value={formatMoney(check.net)} />
      </LineGroup>
    </>
  );
}
