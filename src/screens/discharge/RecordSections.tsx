import PencilIcon from 'lucide-react-native/icons/pencil';
import ShipIcon from 'lucide-react-native/icons/ship';
import { memo } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RecordGroup } from '@/components/ui/RecordGroup';
import { Section } from '@/components/ui/Section';
import { formatSigned, joinDetails } from '@/domain/formatting';
import { findVessel } from '@/domain/seaService/serviceLog';
import { openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog } from '@/store/selectors';

/** Lists every adjustment and boat, whatever the selected range. */
export const RecordSections = memo(function RecordSections() {
  const log = useAppState(selectServiceLog);
  const { adjustments, assignments } = log;
  const { formatDate } = useAppState(selectFormatters);
  return (
    <>
      <Section title="Adjustments">
        <RecordGroup addLabel="Add an adjustment" onAdd={() => openRecord('adjustment')}>
          {adjustments.map(({ day, adjustment: { id, reason, days } }) => (
            <ListRow
              key={id}
              icon={PencilIcon}
              title={reason}
              subtitle={formatDate(day)}
              value={formatSigned(days)}
              onPress={() => openRecord('adjustment', id)}
            />
          ))}
        </RecordGroup>
      </Section>
      <Section title="Boats">
        <RecordGroup addLabel="Add a boat" onAdd={() => openRecord('boat')}>
          {assignments.map(({ from, assignment: { id, service } }) => (
            <ListRow
              key={id}
              icon={ShipIcon}
              title={findVessel(log, service)?.name ?? 'No boat recorded'}
              subtitle={joinDetails([
                `From ${formatDate(from)}`,
                service.position,
                service.twelveHourDays && '12-hour days',
              ])}
              onPress={() => openRecord('boat', id)}
            />
          ))}
        </RecordGroup>
      </Section>
    </>
  );
});
