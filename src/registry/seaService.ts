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
