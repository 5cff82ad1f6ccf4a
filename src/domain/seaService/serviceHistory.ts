import { sortByText } from '@/lib/sorting';
import { POSITION_PRESETS, ROUTE_PRESETS } from '@/registry/seaService';

import { normalizeInput } from '../input/parseResult';
import type { Records } from '../records';
import type { Service } from '../records/service';

export type ServiceTextField = 'position' | 'route';

const PRESETS: Record<ServiceTextField, string[]> = {
  position: POSITION_PRESETS,
  route: ROUTE_PRESETS.map(({ name }) => name),
};

/** Returns the comparison key of a position or route. It ignores case, spacing and hyphens. */
export function getServiceTextKey(text: string | null | undefined): string {
  return normalizeInput(text ?? '')
    .toLowerCase()
    .replace(/[\s.-]/g, '');
}

/** Returns every stored service, latest first. */
export function listRecentServices(
  records: Pick<Records, 'events' | 'assignments' | 'adjustments' | 'letters'>,
): Service[] {
  const entries = [
    ...records.adjustments.map(({ date, service }) => ({ from: date, service })),
    ...records.letters,
    ...records.events,
    ...records.assignments,
  ].flatMap(({ from, service }) => (service ? { from, service } : []));
  return sortByText(entries, ({ from }) => from)
    .map(({ service }) => service)
    .reverse();
}

/** Returns the used values and presets that start with `text`, or none if `text` is one of them. */
export function listCompletions(
  services: readonly Service[],
  field: ServiceTextField,
  text: string,
): string[] {
  const usedValues = services.flatMap((service) => service[field] || []);
  const valuesByKey = new Map<string, string>();
  for (const value of new Set([...usedValues, ...PRESETS[field]])) {
    const key = getServiceTextKey(value);
    if (!valuesByKey.has(key)) valuesByKey.set(key, value);
  }
  const prefix = getServiceTextKey(text);
  if (valuesByKey.has(prefix)) return [];
  return [...valuesByKey].filter(([key]) => key.startsWith(prefix)).map(([, value]) => value);
}
