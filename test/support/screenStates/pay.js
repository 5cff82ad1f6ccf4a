exports.paths = [
  '/pay',
  '/check/2027-02-19',
  '/pay-setup',
  '/pay-profile',
  '/deduction/new',
  '/raise/raise',
  '/extra-pay/travel',
];

exports.states = [
  ['/pay-setup', 'Reorder'],
  ['/deduction/new', 'Work it out from a stub', 'Use this percentage'],
];
