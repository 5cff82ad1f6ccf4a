exports.paths = [
  '/credentials',
  '/credential/mmc',
  '/discharge?from=2022-01-01&to=2027-03-01',
  '/adjustment/shipyard',
  '/boat/second-boat',
  '/goal/goal',
];

exports.states = [
  ['/credential/mmc', 'Delete credential'],
  ['/boat/new', 'Save'],
];
