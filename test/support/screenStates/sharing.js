exports.paths = [
  '/personal-dates',
  '/personal-date/anniversary',
  '/personal-date/new?date=2026-03-14',
];

exports.states = [
  ['/calendar', 'Share schedule'],
  ['/calendar?year=1990', 'Share schedule', 'Year on one page'],
  ['/personal-date/new', 'Save'],
];
