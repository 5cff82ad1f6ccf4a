import ShipIcon from 'lucide-react-native/icons/ship';

import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/formatting';
import {
  listServedVessels,
  sumDayCounts,
  type VesselTotal,
} from '@/domain/seaService/vesselTotals';
import { openRecord } from '@/hooks/navigation';
import { VESSEL_PARTICULAR_LABELS, type VesselParticular } from '@/registry/seaService';
import { useAppState } from '@/store/AppProvider';
import { selectServiceLog } from '@/store/selectors';

interface MissingParticularsProps {
  totals: VesselTotal[];
  /** The particulars that the document prints. */
  particulars: VesselParticular[];
}

/** Lists what a document about `totals` would lack, each as a row that opens the form for it. */
export function MissingParticulars({ totals, particulars }: MissingParticularsProps) {
  const log = useAppState(selectServiceLog);
  const unnamedDayCount = sumDayCounts(totals.filter(({ service }) => !service?.vesselId));
  const incompleteVessels = listServedVessels(log, totals).flatMap((vessel) => {
    const missing = particulars.filter((key) => !vessel[key]);
    const labels = missing.map((key) => VESSEL_PARTICULAR_LABELS[key].toLowerCase());
    return labels.length === 0 ? [] : { ...vessel, labels };
  });
  if (unnamedDayCount <= 0 && incompleteVessels.length === 0) return null;
  return (
    <RowGroup>
      {unnamedDayCount > 0 && (
        <ListRow
          icon={ShipIcon}
          tone="warning"
          title={`No boat for ${formatCount(unnamedDayCount, 'day')}`}
          subtitle="Say which one you were on"
          onPress={() => openRecord('boat')}
        />
      )}
      {incompleteVessels.map(({ id, name, labels }) => (
        <ListRow
          key={id}
          icon={ShipIcon}
          tone="warning"
          title={log.vesselLabels.get(id) ?? name}
          subtitle={`Left blank: ${labels.join(', ')}`}
          onPress={() => openRecord('vessel', id)}
        />
      ))}
    </RowGroup>
  );
}
