/** The three kinds of waters by which form CG-719S splits days. */
export type Waters = 'greatLakes' | 'shoreward' | 'seaward';

export const POSITION_PRESETS = [
  'Deckhand',
  'Tankerman',
  'Mate',
  'Steersman',
  'Pilot',
  'Master',
  'Engineer',
  'Cook',
];

export const ROUTE_PRESETS: { name: string; waters: Waters }[] = [
  { name: 'Western Rivers', waters: 'shoreward' },
  { name: 'Inland', waters: 'shoreward' },
  { name: 'Near Coastal', waters: 'seaward' },
  { name: 'Great Lakes', waters: 'greatLakes' },
  { name: 'Oceans', waters: 'seaward' },
];

export const VESSEL_PARTICULAR_LABELS = {
  officialNumber: 'Official number',
  tonnage: 'Gross tons',
  horsepower: 'Horsepower',
  propulsion: 'Propulsion',
  length: 'Length',
  width: 'Width',
  depth: 'Depth',
};

export type VesselParticular = keyof typeof VESSEL_PARTICULAR_LABELS;
