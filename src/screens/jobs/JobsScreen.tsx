import BriefcaseIcon from 'lucide-react-native/icons/briefcase';

import { STATUS_ICONS } from '@/components/dayPresentation';
import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { isInRange } from '@/domain/dates';
import { formatOpenRange } from '@/domain/schedule/labels';
import { goBack, openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

export function JobsScreen() {
  const today = useAppState(selectToday);
  const formatters = useAppState(selectFormatters);
  const { jobs } = useAppState(selectSchedule);
  const lastDay = jobs.at(-1)?.to ?? Infinity;
  const betweenJobsRow = lastDay < Infinity && (
    <ListRow
      {...STATUS_ICONS.betweenJobs}
      title="Between jobs"
      subtitle={`After ${formatters.formatDate(lastDay)}`}
      onPress={() => openRecord('job')}
    />
  );

  return (
    <Screen
      title="Job history"
      subtitle="Tap one to correct it or take it back"
      isList
      onBack={() => goBack('/settings')}
    >
      <CardList
        items={jobs.map((interval, index) => ({ ...interval, number: index + 1 })).reverse()}
        header={betweenJobsRow}
        getKey={({ job }) => job.id}
        renderItem={({ job, number, ...range }) => (
          <ListRow
            icon={BriefcaseIcon}
            title={job.name ?? `Job ${number}`}
            badge={isInRange(today, range) ? { label: 'Current', tone: 'positive' } : undefined}
            subtitle={formatOpenRange(range, formatters)}
            onPress={() => openRecord('job', job.id)}
          />
        )}
      />
    </Screen>
  );
}
