import PencilIcon from 'lucide-react-native/icons/pencil';
import ShipIcon from 'lucide-react-native/icons/ship';
import { memo } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RecordGroup } from '@/components/ui/RecordGroup';
import { Section } from '@/components/ui/Section';
import { joinDetails } from '@/domain/formatting';
import { openRecord } from '@/hooks/navigation';
import { useAppState } from '@/providers/AppProvider';
import { selectFormatters, selectServiceLog } from '@/store/selectors';

/** Lists every adjustment and boat, whatever the selected range. */
export const RecordSections = memo(function RecordSections() {
  const { adjustments, assignments } = useAppState(selectServiceLog);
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
              value={`${days < 0 ? '−' : '+'}${Math.abs(days)}`}
              onPress={() => openRecord('adjustment', id)}
            />
          ))}
        </RecordGroup>
      </Section>
      <Section title="Boats">
        <RecordGroup addLabel="Add a boat" onAdd={() => openRecord('boat')}>
          {assignments.map(({ from, assignment: { id, vesselName, position, twelveHourDays } }) => (
            <ListRow
              key={id}
              icon={ShipIcon}
              title={vesselName}
              subtitle={joinDetails([
                `From ${formatDate(from)}`,
                position,
                twelveHourDays && '12-hour days',
              ])}
              onPress={() => openRecord('boat', id)}
            />
          ))}
        </RecordGroup>
      </Section>
    </>
  );
});
