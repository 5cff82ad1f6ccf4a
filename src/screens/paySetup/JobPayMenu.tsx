import { router } from 'expo-router';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CarIcon from 'lucide-react-native/icons/car';
import HistoryIcon from 'lucide-react-native/icons/history';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import TrashIcon from 'lucide-react-native/icons/trash';
import WalletIcon from 'lucide-react-native/icons/wallet';

import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { RecordGroup } from '@/components/ui/RecordGroup';
import { Section } from '@/components/ui/Section';
import { toIsoDate } from '@/domain/dates';
import { describeRate } from '@/domain/editing/recordDescriptions';
import { sortCalendars } from '@/domain/pay/calendarChanges';
import { toCents } from '@/domain/pay/money';
import type { Job } from '@/domain/records/schedule';
import { getJobRange } from '@/domain/schedule/jobs';
import { NEW_RECORD_ID, openRecord, type RecordRoute } from '@/hooks/navigation';
import { useEdit } from '@/hooks/useEdit';
import { sortByText } from '@/lib/sorting';
import { removePaySetup } from '@/store/actions/pay';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { DeductionList } from './DeductionList';
import { getHistoryHref } from './navigation';
import {
  describeAllowances,
  describeCalendar,
  describeHistory,
  describeWithholding,
} from './payLabels';
import { useIsUsPay, useJobRecords } from './useJobRecords';

function TopicRows({ jobId }: { jobId: string }) {
  const today = useAppState(selectToday);
  const formatters = useAppState(selectFormatters);
  const isUsPay = useIsUsPay();
  const terms = useJobRecords('payTerms', jobId);
  const withholdings = useJobRecords('withholdings', jobId);
  const calendars = sortCalendars(useJobRecords('payCalendars', jobId)).map((calendar, index) => ({
    ...calendar,
    from: index === 0 ? null : calendar.periodAnchor,
  }));
  const amounts = useJobRecords('deductions', jobId).flatMap((deduction) => deduction.amounts);
  const hasHistory = [...terms, ...calendars, ...withholdings, ...amounts].some(({ from }) => from);
  const openChange = (route: RecordRoute) => openRecord(route, NEW_RECORD_ID, { job: jobId });

  return (
    <RowGroup>
      <ListRow
        icon={WalletIcon}
        tone="positive"
        title="Rate"
        subtitle={describeHistory(terms, describeRate, today, formatters)}
        onPress={() => openChange('pay-rate')}
      />
      <ListRow
        icon={CalendarDaysIcon}
        tone="info"
        title="Paydays"
        subtitle={describeHistory(calendars, describeCalendar, today, formatters)}
        onPress={() => openChange('paydays')}
      />
      {(isUsPay || withholdings.length > 0) && (
        <ListRow
          icon={LandmarkIcon}
          title="Taxes"
          subtitle={
            describeHistory(withholdings, describeWithholding, today, formatters) ||
            'Not worked out'
          }
          onPress={() => openChange('withholding')}
        />
      )}
      <ListRow
        icon={CarIcon}
        title="Allowances"
        subtitle={describeHistory(terms, describeAllowances, today, formatters)}
        onPress={() => router.navigate({ pathname: '/allowances', params: { job: jobId } })}
      />
      {hasHistory && (
        <ListRow
          icon={HistoryIcon}
          title="History"
          subtitle="Correct an earlier entry"
          onPress={() => router.navigate(getHistoryHref(jobId))}
        />
      )}
    </RowGroup>
  );
}

function ExtraPayList({ job }: { job: Job }) {
  const { formatMoney, formatIsoDate } = useAppState(selectFormatters);
  const extraPay = sortByText(useJobRecords('extraPay', job.id), ({ date }) => date);
  const today = useAppState(selectToday);
  // Extra pay goes to the job of its date, so the form starts on a day of this job.
  const { from, to } = getJobRange(job);
  const params = { date: toIsoDate(Math.min(Math.max(today, from), to)) };
  return (
    <RecordGroup
      addLabel="Add extra pay"
      onAdd={() => openRecord('extra-pay', NEW_RECORD_ID, params)}
    >
      {extraPay.map(({ id, label, date, amount }) => (
        <ListRow
          key={id}
          title={label}
          subtitle={formatIsoDate(date)}
          value={formatMoney(toCents(amount))}
          onPress={() => openRecord('extra-pay', id)}
        />
      ))}
    </RecordGroup>
  );
}

export function JobPayMenu({ job }: { job: Job }) {
  const { tryEdit } = useEdit();

  function deleteSetup() {
    const confirmation = {
      title: 'Delete this pay setup?',
      message: 'Its rates, paydays, taxes and deductions will go.',
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    return tryEdit(removePaySetup(job.id), { confirmation, message: 'Deleted.' });
  }

  return (
    <>
      <TopicRows jobId={job.id} />
      <Section title="Deductions">
        <DeductionList jobId={job.id} />
      </Section>
      <Section title="Extra pay">
        <ExtraPayList job={job} />
      </Section>
      <Disclosure>
        <Button label="Delete pay setup" icon={TrashIcon} variant="danger" onPress={deleteSetup} />
      </Disclosure>
    </>
  );
}
