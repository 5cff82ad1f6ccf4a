import { router } from 'expo-router';
import MailIcon from 'lucide-react-native/icons/mail';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ShipIcon from 'lucide-react-native/icons/ship';
import { memo } from 'react';

import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { RecordGroup } from '@/components/ui/RecordGroup';
import { Section } from '@/components/ui/Section';
import { formatCount, formatSigned, joinDetails } from '@/domain/formatting';
import { measureSinceLastLetter } from '@/domain/seaService/letterSuggestion';
import { findVesselLabel, findVesselOn } from '@/domain/seaService/serviceLog';
import { openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog, selectToday } from '@/store/selectors';

/** Leads to every letter, vessel and adjustment, whatever the selected range. */
export const RecordSections = memo(function RecordSections() {
  const log = useAppState(selectServiceLog);
  const today = useAppState(selectToday);
  const { formatDate } = useAppState(selectFormatters);
  const sinceLastLetter = measureSinceLastLetter(log, today);
  const letterRow = sinceLastLetter
    ? {
        title: 'Company letters',
        subtitle: `${formatCount(sinceLastLetter.dayCount, 'day')} since the last one`,
        onPress: () => router.navigate('/letters'),
      }
    : {
        title: 'Add a company letter',
        subtitle: 'Count your earlier years',
        onPress: () => openRecord('letter'),
      };
  const vesselRow =
    log.vessels.length + log.assignments.length > 0
      ? {
          title: 'Boats',
          subtitle: findVesselOn(log, today)?.name ?? 'Say which one you’re on',
          onPress: () => router.navigate('/boats'),
        }
      : {
          title: 'Add a boat',
          subtitle: 'Position, route and hours',
          onPress: () => openRecord('boat'),
        };

  return (
    <>
      <Section title="Records">
        <RowGroup>
          <ListRow isCommand icon={MailIcon} {...letterRow} />
          <ListRow isCommand icon={ShipIcon} {...vesselRow} />
        </RowGroup>
      </Section>
      <Section title="Adjustments">
        <RecordGroup addLabel="Add an adjustment" onAdd={() => openRecord('adjustment')}>
          {log.adjustments.map(({ day, adjustment: { id, reason, days, service } }) => (
            <ListRow
              key={id}
              icon={PencilIcon}
              title={reason}
              subtitle={joinDetails([formatDate(day), findVesselLabel(log, service)])}
              value={formatSigned(days)}
              onPress={() => openRecord('adjustment', id)}
            />
          ))}
        </RecordGroup>
      </Section>
    </>
  );
});
