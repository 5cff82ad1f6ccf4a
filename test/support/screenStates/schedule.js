exports.paths = [
  '/',
  '/onboarding',
  '/calendar?month=2026-12',
  '/calendar?year=2026',
  '/day/2026-12-08',
  '/day/2027-01-29',
  '/crew-change/2026-12-20',
  '/event/yard',
  '/event/trade-on',
  '/late-relief/late-relief',
  '/shift/late-relief',
  '/review',
  '/rotations',
  '/rotation/old-rotation',
  '/jobs',
  '/job/job',
];

exports.states = [
  ['/calendar', 'January 2027, go to a date', 'Go'],
  ['/onboarding', 'Pick from calendar', 'January 2027, choose a year', '2028'],
  ['/day/2027-01-29', 'Log ride-over', 'Another rate or boat'],
  ['/day/2027-01-20', 'Something else'],
  ['/rotation/old-rotation', 'Add a part', 'Back'],
  ['/job/new', 'Save'],
  ['/job/job', 'Take back job'],
  ['/day/2027-01-10', 'Go home early', 'Save'],
  // The state above makes today a relief day.
  ['/'],
];
