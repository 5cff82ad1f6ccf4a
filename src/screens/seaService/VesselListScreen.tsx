import CalendarRangeIcon from 'lucide-react-native/icons/calendar-range';
import ShipIcon from 'lucide-react-native/icons/ship';

import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';
import { RecordGroup } from '@/components/ui/RecordGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { joinDetails } from '@/domain/formatting';
import type { Vessel } from '@/domain/records/seaService';
import { formatOpenRange } from '@/domain/schedule/labels';
import { findVesselLabel } from '@/domain/seaService/serviceLog';
import { sortVessels } from '@/domain/seaService/vessels';
import { goBack, openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog } from '@/store/selectors';

export function VesselListScreen() {
  const log = useAppState(selectServiceLog);
  const formatters = useAppState(selectFormatters);

  const renderVessel = ({ id, name, officialNumber }: Vessel) => (
    <ListRow
      icon={ShipIcon}
      title={log.vesselLabels.get(id) ?? name}
      subtitle={officialNumber ? `Official number ${officialNumber}` : 'Add its official number'}
      onPress={() => openRecord('vessel', id)}
    />
  );
  const header = (
    <>
      <Section title="Where you’ve worked">
        <RecordGroup addLabel="Change boat or position" onAdd={() => openRecord('boat')}>
          {log.assignments.map(({ from, to, assignment: { id, service } }) => (
            <ListRow
              key={id}
              icon={CalendarRangeIcon}
              title={findVesselLabel(log, service) ?? 'No boat recorded'}
              subtitle={joinDetails([
                formatOpenRange({ from, to }, formatters),
                service.position,
                service.route,
                service.twelveHourDays && '12-hour days',
              ])}
              onPress={() => openRecord('boat', id)}
            />
          ))}
        </RecordGroup>
      </Section>
      {log.vessels.length > 0 && <Section title="Boat details">{null}</Section>}
    </>
  );
  return (
    <Screen isList title="Boats" onBack={() => goBack('/discharge')}>
      <CardList
        items={sortVessels(log.vessels)}
        getKey={({ id }) => id}
        renderItem={renderVessel}
        header={header}
      />
    </Screen>
  );
}
