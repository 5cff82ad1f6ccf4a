import { groupItems } from '@/lib/grouping';
import { sortByText } from '@/lib/sorting';

import { normalizeInput } from '../input/parseResult';
import type { Vessel } from '../records/seaService';

/** Returns a comparison key that ignores case, accents, spacing, periods and an "M/V" prefix. */
function getVesselKey(name: string): string {
  return normalizeInput(name)
    .normalize('NFD')
    .toLowerCase()
    .replace(/^m\s?[/.]?\s?v\b\.?(?=\s*\S)/, '')
    .replace(/[\u0300-\u036f\s.'’]/g, '');
}

export function listVesselsNamed(vessels: readonly Vessel[], name: string): Vessel[] {
  const key = getVesselKey(name);
  return key ? vessels.filter((vessel) => getVesselKey(vessel.name) === key) : [];
}

/** Returns the vessels named `text` or, if there are none, those whose name contains it. */
export function searchVessels(vessels: readonly Vessel[], text: string): Vessel[] {
  const key = getVesselKey(text);
  const exactMatches = listVesselsNamed(vessels, text);
  if (!key || exactMatches.length > 0) return exactMatches;
  return vessels.filter(({ name }) => getVesselKey(name).includes(key));
}

export function sortVessels(vessels: readonly Vessel[]): Vessel[] {
  const entries = vessels.map((vessel) => ({ vessel, key: getVesselKey(vessel.name) }));
  return sortByText(entries, ({ key }) => key).map(({ vessel }) => vessel);
}

/** Maps each vessel's id to its name, with an official number or ordinal if the name is not unique. */
export function buildVesselLabels(vessels: readonly Vessel[]): Map<string, string> {
  const labels = new Map<string, string>();
  for (const group of groupItems(vessels, ({ name }) => name).values()) {
    group.forEach(({ id, name, officialNumber }, index) => {
      labels.set(id, group.length > 1 ? `${name} (${officialNumber ?? index + 1})` : name);
    });
  }
  return labels;
}
