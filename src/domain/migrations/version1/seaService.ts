import type { Version1Records } from './schema';
import { toDayNumber } from '../../dates';
import { buildHistory, findInterval } from '../../timeline';

type Assignment = Version1Records['assignments'][number];
type Vessel = Pick<Assignment, 'id' | 'officialNumber' | 'tonnage' | 'horsepower'> & {
  name: string;
};

function isCompatible(left: string | null, right: string | null): boolean {
  return left === null || right === null || left === right;
}

export function migrateSeaService(records: Version1Records) {
  const vessels: Vessel[] = [];
  const vesselsByIdentity = new Map<string, Vessel[]>();

  /** Particulars that contradict the existing vessel's get a vessel of their own, so none is lost. */
  function registerVessel({ vesselName: name, officialNumber, tonnage, horsepower }: Assignment) {
    const identity = JSON.stringify([name, officialNumber]);
    const candidates = vesselsByIdentity.get(identity) ?? [];
    let vessel = candidates.find(
      (other) => isCompatible(other.tonnage, tonnage) && isCompatible(other.horsepower, horsepower),
    );
    if (!vessel) {
      vessel = { id: `vessel-${vessels.length + 1}`, name, officialNumber, tonnage, horsepower };
      vessels.push(vessel);
      vesselsByIdentity.set(identity, [...candidates, vessel]);
    }
    vessel.tonnage ??= tonnage;
    vessel.horsepower ??= horsepower;
    return vessel.id;
  }

  const assignments = records.assignments.map((assignment) => {
    const { id, from, position, route, twelveHourDays } = assignment;
    const vesselId = registerVessel(assignment);
    return { id, from, service: { vesselId, position, route, twelveHourDays } };
  });
  const timeline = buildHistory(assignments);
  const adjustments = records.adjustments.map((adjustment) => {
    const service = findInterval(timeline, toDayNumber(adjustment.date))?.item.service;
    return {
      ...adjustment,
      service: service && {
        ...service,
        twelveHourDays: service.twelveHourDays && adjustment.days < 0,
      },
    };
  });
  return { vessels, assignments, adjustments };
}
