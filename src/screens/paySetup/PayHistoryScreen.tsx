import { NotFoundScreen } from '@/components/NotFoundScreen';
import { ListRow } from '@/components/ui/ListRow';
import { RecordGroup } from '@/components/ui/RecordGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { toIsoDate } from '@/domain/dates';
import { describeRate } from '@/domain/editing/recordDescriptions';
import { joinDetails } from '@/domain/formatting';
import { sortDeductions } from '@/domain/pay/deductions';
import { findEntryAt, sortHistory, type HistoryEntry } from '@/domain/pay/history';
import {
  goBack,
  NEW_RECORD_ID,
  openRecord,
  useRouteParam,
  type RecordRoute,
} from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { getSetupPath, UNDATED_AMOUNT, useRouteJob } from './navigation';
import {
  describeAmount,
  describeCalendar,
  describeTermsDetails,
  describeWithholding,
} from './payLabels';
import { useJobName, useJobRecords } from './useJobRecords';

interface Entry extends HistoryEntry {
  title: string;
  detail?: string;
  onOpen(): void;
}

interface Topic {
  key: string;
  title: string;
  entries: Entry[];
  onAdd(): void;
}

function useTopics(jobId: string): Topic[] {
  const formatters = useAppState(selectFormatters);
  const openNewRecord = (route: RecordRoute) => () =>
    openRecord(route, NEW_RECORD_ID, { job: jobId });
  const rates = useJobRecords('payTerms', jobId).map((terms) => ({
    from: terms.from,
    title: describeRate(terms, formatters),
    detail: describeTermsDetails(terms, formatters),
    onOpen: () => openRecord('pay-rate', terms.id),
  }));
  const paydays = useJobRecords('payCalendars', jobId).map((calendar) => ({
    from: calendar.periodAnchor,
    title: describeCalendar(calendar),
    detail: calendar.movesToBusinessDay ? 'Paid early if banks are closed' : undefined,
    onOpen: () => openRecord('paydays', calendar.id),
  }));
  const taxes = useJobRecords('withholdings', jobId).map((withholding) => ({
    from: withholding.from,
    title: describeWithholding(withholding, formatters),
    onOpen: () => openRecord('withholding', withholding.id),
  }));
  const deductions = sortDeductions(useJobRecords('deductions', jobId));
  return [
    { key: 'rates', title: 'Rates', entries: rates, onAdd: openNewRecord('pay-rate') },
    { key: 'paydays', title: 'Paydays', entries: paydays, onAdd: openNewRecord('paydays') },
    { key: 'taxes', title: 'Taxes', entries: taxes, onAdd: openNewRecord('withholding') },
    ...deductions.map(({ id, name, amounts }) => ({
      key: id,
      title: name,
      entries: amounts.map((amount) => ({
        from: amount.from,
        title: describeAmount(amount, formatters),
        onOpen: () => openRecord('deduction', id, { amount: amount.from ?? UNDATED_AMOUNT }),
      })),
      onAdd: () => openRecord('deduction', id),
    })),
  ];
}

function TopicSection({ topic: { title, entries, onAdd } }: { topic: Topic }) {
  const { formatIsoDate } = useAppState(selectFormatters);
  const current = findEntryAt(entries, toIsoDate(useAppState(selectToday)));
  return (
    <Section title={title}>
      <RecordGroup addLabel="Add a change" onAdd={onAdd}>
        {sortHistory(entries).map((entry) => (
          <ListRow
            key={entry.from ?? ''}
            title={entry.title}
            subtitle={entry.from ? `From ${formatIsoDate(entry.from)}` : 'From the start'}
            badge={
              entry === current && entries.length > 1
                ? { label: 'Now', tone: 'positive' }
                : undefined
            }
            onPress={entry.onOpen}
          >
            {!!entry.detail && (
              <Text size="caption" color="secondary">
                {entry.detail}
              </Text>
            )}
          </ListRow>
        ))}
      </RecordGroup>
    </Section>
  );
}

function JobHistory({ jobId }: { jobId: string }) {
  const jobName = useJobName(jobId);
  const topicKey = useRouteParam('topic');
  const topics = useTopics(jobId).filter(({ entries }) => entries.length > 0);
  const requested = topics.filter(({ key }) => key === topicKey);
  return (
    <Screen
      title="Pay history"
      subtitle={joinDetails([jobName, 'Tap one to correct it'])}
      onBack={() => goBack(getSetupPath(jobId))}
    >
      {(requested.length > 0 ? requested : topics).map((topic) => (
        <TopicSection key={topic.key} topic={topic} />
      ))}
    </Screen>
  );
}

export function PayHistoryScreen() {
  const job = useRouteJob();
  return job ? <JobHistory jobId={job.id} /> : <NotFoundScreen />;
}
