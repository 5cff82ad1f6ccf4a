exports.paths = [
  '/',
  '/onboarding',
  '/calendar?month=2026-12',
  '/calendar?year=2027',
  '/day/2026-12-18',
  '/review',
  '/rotations',
  '/rotation/rotation',
];

exports.states = [
  ['/calendar', 'January 2027, go to a date', 'Go'],
  ['/onboarding', 'Pick from calendar', 'January 2027, choose a year', '2028'],
  ['/day/2027-01-29', 'Log ride-over'],
  ['/day/2027-01-20', 'Sick day', 'Back'],
  ['/day/2027-01-20', 'Go home early', 'Save'],
];
