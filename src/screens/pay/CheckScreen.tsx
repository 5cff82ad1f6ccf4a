import PlusIcon from 'lucide-react-native/icons/plus';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { EqualRow } from '@/components/ui/EqualRow';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ValueLine } from '@/components/ui/ValueLine';
import { toIsoDate } from '@/domain/dates';
import { formatCount, joinDetails } from '@/domain/formatting';
import { describeDayEarning } from '@/domain/pay/earningGroups';
import type { Paycheck } from '@/domain/pay/paycheck';
import { compareStub } from '@/domain/pay/stubComparison';
import type { Stub } from '@/domain/records/pay';
import {
  goBack,
  NEW_RECORD_ID,
  openRecord,
  parseDayParam,
  useRouteParam,
} from '@/hooks/navigation';
import { useEdit } from '@/hooks/useEdit';
import { setStubSettled } from '@/store/actions/stubs';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectPayLedger, selectToday } from '@/store/selectors';

import { CheckLines } from './CheckLines';
import { StubVerdict } from './StubVerdict';
import { useJobName } from '../paySetup/useJobRecords';

function StubCard({ check, stub }: { check: Paycheck; stub: Stub }) {
  const { formatMoney } = useAppState(selectFormatters);
  const { tryEdit } = useEdit();

  function toggleSettled() {
    const message = stub.settled ? 'Marked as short again.' : 'Settled.';
    return tryEdit(setStubSettled(stub.id, !stub.settled), { isLog: true, message });
  }

  return (
    <Card>
      <StubVerdict check={check} stub={stub} />
      <ValueLine
        label="Gross on the stub"
        value={formatMoney(check.effectiveGross)}
        detail={`Estimated ${formatMoney(check.gross)}`}
      />
      <ValueLine
        label="Net on the stub"
        value={formatMoney(check.effectiveNet)}
        detail={`Estimated ${formatMoney(check.net)}`}
      />
      <EqualRow>
        <Button label="Edit stub" onPress={() => openRecord('stub', stub.id)} />
        {compareStub(check, stub).isShort && (
          <Button
            label={stub.settled ? 'Still short' : 'Mark settled'}
            variant={stub.settled ? 'secondary' : 'primary'}
            onPress={toggleSettled}
          />
        )}
      </EqualRow>
    </Card>
  );
}

function DayLines({ check }: { check: Paycheck }) {
  const { formatDate, formatMoney } = useAppState(selectFormatters);
  return (
    <Card>
      {check.days.map((earning) => (
        <ValueLine
          key={earning.day}
          label={`${formatDate(earning.day, 'weekday')} · ${describeDayEarning(earning)}`}
          value={
            earning.isSalaried && earning.amount === 0 ? 'In salary' : formatMoney(earning.amount)
          }
        />
      ))}
    </Card>
  );
}

function ExtraPayRows({ check }: { check: Paycheck }) {
  return (
    <RowGroup>
      {check.extras.map(({ id, label }) => (
        <ListRow key={id} title={`Edit “${label}”`} onPress={() => openRecord('extra-pay', id)} />
      ))}
      <ListRow
        icon={PlusIcon}
        tone="positive"
        title="Add extra pay"
        onPress={() => openRecord('extra-pay', NEW_RECORD_ID, { date: toIsoDate(check.to) })}
      />
    </RowGroup>
  );
}

function CheckDetails({ check }: { check: Paycheck }) {
  const { formatMoney, formatRange } = useAppState(selectFormatters);
  const today = useAppState(selectToday);
  const jobName = useJobName(check.jobId);
  const { stub } = check;
  return (
    <>
      <HeadlineFigure
        label={stub ? 'Net on your stub' : 'Estimated net'}
        value={formatMoney(check.effectiveNet)}
        detail={joinDetails([jobName, `For ${formatRange(check, 'short')}`])}
      />
      {stub ? (
        <StubCard check={check} stub={stub} />
      ) : (
        <Button
          label="Enter my stub"
          icon={ReceiptTextIcon}
          variant={Math.min(check.to, check.payday) <= today ? 'primary' : 'secondary'}
          onPress={() => openRecord('stub', NEW_RECORD_ID, { periodEnd: toIsoDate(check.to) })}
        />
      )}
      {stub ? (
        <Section title="The estimate">
          <CheckLines check={check} />
        </Section>
      ) : (
        <CheckLines check={check} />
      )}
      <Disclosure label="Day by day">
        <DayLines check={check} />
      </Disclosure>
      <ExtraPayRows check={check} />
    </>
  );
}

export function CheckScreen() {
  const ledger = useAppState(selectPayLedger);
  const { formatDate } = useAppState(selectFormatters);
  const payday = parseDayParam(useRouteParam('payday'), useAppState(selectToday));
  const checks = payday === null ? [] : ledger.listChecks({ from: payday, to: payday });
  if (!checks[0]) return <NotFoundScreen />;

  return (
    <Screen
      title={formatDate(checks[0].payday, 'weekdayYear')}
      subtitle={checks.length > 1 ? formatCount(checks.length, 'check') : 'Paycheck'}
      onBack={() => goBack('/pay')}
    >
      {checks.map((check) => (
        <CheckDetails key={check.id} check={check} />
      ))}
    </Screen>
  );
}
