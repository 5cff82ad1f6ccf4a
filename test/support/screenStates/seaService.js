exports.paths = [
  '/credentials',
  '/credential/mmc',
  '/credential/medical',
  '/discharge?from=2022-01-01&to=2027-03-01',
  '/adjustment/shipyard',
  '/boat/second-boat',
  '/goal/goal',
  '/boats',
  '/vessel/belle-riviere',
  '/letters',
  '/letter/letter',
  '/letter-draft',
  '/worksheet',
];

exports.states = [
  ['/credential/mmc', 'Delete credential'],
  ['/boat/new', 'Save'],
  ['/boat/new', 'Boat: Choose'],
  ['/discharge', 'This year, change range or boat'],
  ['/discharge?from=2019-01-01', 'Extend rotation back'],
  ['/goal/goal', 'More options'],
  ['/letter/new', 'Add another boat or position', 'Save'],
];
