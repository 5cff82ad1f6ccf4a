import { MissingScheduleBanner } from '@/components/MissingScheduleBanner';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Card } from '@/components/ui/Card';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ValueLine } from '@/components/ui/ValueLine';
import { joinDetails } from '@/domain/formatting';
import type { DeductionLine } from '@/domain/pay/deductions';
import type { Paycheck } from '@/domain/pay/paycheck';
import { TAX_KINDS, TAX_LABELS } from '@/domain/pay/taxes';
import { DAY_STATUS_LABELS } from '@/domain/schedule/labels';
import { goBack, parseDayParam, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectPayLedger, selectToday } from '@/store/selectors';

const RULE_LABELS = {
  halfDay: 'Half pay for crew change',
  crewChangeDay: 'Paid for crew change',
  docked: 'Docked for a missed day',
};

function DeductionLineRow({ line }: { line: DeductionLine }) {
  const { formatMoney } = useAppState(selectFormatters);
  const details = [
    `Due ${formatMoney(line.charged)}`,
    line.carriedIn > 0 && `${formatMoney(line.carriedIn)} from earlier checks`,
    line.carriedOut > 0 && `${formatMoney(line.carriedOut)} carried over`,
  ];
  return (
    <ValueLine
      label={line.deduction.name}
      detail={joinDetails(details)}
      value={formatMoney(line.taken)}
    />
  );
}

function OtherPayLines({ check, taxed }: { check: Paycheck; taxed: boolean }) {
  const { formatDate, formatMoney } = useAppState(selectFormatters);
  const lines = [
    ...check.allowances.map((line) => ({
      ...line,
      label: line.name,
      detail: `${line.count} × ${formatMoney(line.rate)}`,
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
        detail={joinDetails([detail, !taxed && 'not taxed'])}
        value={formatMoney(amount)}
      />
    ));
}

function EarningsCard({ check }: { check: Paycheck }) {
  const { formatDate, formatMoney } = useAppState(selectFormatters);
  return (
    <Card>
      {check.salary !== null && <ValueLine label="Salary" value={formatMoney(check.salary)} />}
      {check.days.map(({ day, status, amount, rule, isSalaried }) => (
        <ValueLine
          key={day}
          label={`${formatDate(day, 'weekday')} · ${DAY_STATUS_LABELS[status]}`}
          detail={rule ? RULE_LABELS[rule] : undefined}
          value={isSalaried && status === 'on' ? 'In salary' : formatMoney(amount)}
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
      <OtherPayLines check={check} taxed={false} />
    </Card>
  );
}

function CheckDetails({ check }: { check: Paycheck }) {
  const { formatMoney } = useAppState(selectFormatters);
  const { taxes } = check;
  const deductionLines = check.deductionLines.filter((line) => line.isActive || line.carriedIn > 0);
  return (
    <>
      <HeadlineFigure
        label={check.stub ? 'Net on your stub' : 'Estimated net'}
        value={formatMoney(check.effectiveNet)}
        detail={
          check.stub
            ? `Estimated ${formatMoney(check.net)}`
            : `${formatMoney(check.gross)} gross − ${formatMoney(check.deductionsApplied)} deductions`
        }
      />
      {check.isIncomplete && (
        <MissingScheduleBanner firstDay={check.from} consequence="this check is incomplete." />
      )}
      {(taxes || deductionLines.length > 0) && (
        <Section title="Deductions taken">
          <Card>
            {taxes &&
              TAX_KINDS.map((kind) => (
                <ValueLine key={kind} label={TAX_LABELS[kind]} value={formatMoney(taxes[kind])} />
              ))}
            {deductionLines.map((line) => (
              <DeductionLineRow key={line.deduction.id} line={line} />
            ))}
            <ValueLine
              isTotal
              label="Total taken"
              value={formatMoney(check.deductionsApplied)}
              detail={
                check.carriedOut > 0
                  ? `${formatMoney(check.carriedOut)} carries to the next check`
                  : undefined
              }
            />
          </Card>
        </Section>
      )}
      <Section title="Day by day">
        <EarningsCard check={check} />
      </Section>
    </>
  );
}

export function CheckScreen() {
  const ledger = useAppState(selectPayLedger);
  const { formatDate, formatRange } = useAppState(selectFormatters);
  const payday = parseDayParam(useRouteParam('payday'), useAppState(selectToday));
  const checks = payday === null ? [] : ledger.listChecks({ from: payday, to: payday });
  if (!checks[0]) return <NotFoundScreen />;

  return (
    <Screen
      title={formatDate(checks[0].payday, 'weekdayYear')}
      subtitle={`Check for ${checks.map((check) => formatRange(check, 'short')).join(' and ')}`}
      onBack={() => goBack('/pay')}
    >
      {checks.map((check) => (
        <CheckDetails key={check.id} check={check} />
      ))}
    </Screen>
  );
}
