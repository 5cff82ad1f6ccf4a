import { MissingScheduleBanner } from '@/components/MissingScheduleBanner';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Card } from '@/components/ui/Card';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ValueLine } from '@/components/ui/ValueLine';
import { joinDetails } from '@/domain/formatting';
import type { DeductionLine } from '@/domain/pay/deductions';
import type { Paycheck } from '@/domain/pay/ledger';
import { DAY_STATUS_LABELS } from '@/domain/schedule/labels';
import { goBack, parseDayParam, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/providers/AppProvider';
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

function EarningsCard({ check }: { check: Paycheck }) {
  const { formatDate, formatMoney } = useAppState(selectFormatters);
  return (
    <Card>
      {check.salary !== null && <ValueLine label="Salary" value={formatMoney(check.salary)} />}
      {check.days.map(({ day, status, amount, rule }) => (
        <ValueLine
          key={day}
          label={`${formatDate(day, 'weekday')} · ${DAY_STATUS_LABELS[status]}`}
          detail={rule ? RULE_LABELS[rule] : undefined}
          value={check.salary !== null && status === 'on' ? 'In salary' : formatMoney(amount)}
        />
      ))}
      {check.floorCorrection > 0 && (
        <ValueLine
          label="Not docked"
          detail="Pay never goes below zero"
          value={formatMoney(check.floorCorrection)}
        />
      )}
      {check.extras.map(({ id, label, day, amount }) => (
        <ValueLine
          key={id}
          label={label}
          detail={`Extra pay, ${formatDate(day, 'short')}`}
          value={formatMoney(amount)}
        />
      ))}
      <ValueLine isTotal label="Gross" value={formatMoney(check.gross)} />
    </Card>
  );
}

export function CheckScreen() {
  const ledger = useAppState(selectPayLedger);
  const { formatDate, formatRange, formatMoney } = useAppState(selectFormatters);
  const payday = parseDayParam(useRouteParam('payday'), useAppState(selectToday));
  const check = payday === null ? undefined : ledger?.findCheck(payday);
  if (!check) return <NotFoundScreen />;

  return (
    <Screen
      title={formatDate(check.payday, 'weekdayYear')}
      subtitle={`Check for ${formatRange(check, 'short')}`}
      onBack={() => goBack('/pay')}
    >
      <HeadlineFigure
        label="Estimated net"
        value={formatMoney(check.net)}
        detail={`${formatMoney(check.gross)} gross − ${formatMoney(check.deductionsApplied)} deductions`}
      />
      {check.isIncomplete && (
        <MissingScheduleBanner firstDay={check.from} consequence="this check is incomplete." />
      )}
      {check.deductionLines.length > 0 && (
        <Section title="Deductions taken">
          <Card>
            {check.deductionLines.map((line) => (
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
    </Screen>
  );
}
