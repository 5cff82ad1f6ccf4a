exports.paths = [
  '/pay',
  '/pay?year=2026',
  '/check/2027-02-19',
  '/check/2026-12-11',
  '/stub/stub',
  '/pay-setup',
  '/pay-setup/taxes',
  '/pay-setup/deductions',
  '/pay-setup/stub?periodEnd=2027-01-03',
  '/pay-history',
  '/pay-rate/new?job=old-job',
  '/pay-rate/raise',
  '/allowances',
  '/paydays/new',
  '/paydays/old-paydays',
  '/withholding/new',
  '/deduction/new',
  '/deduction/insurance?amount=2027-01-01',
  '/extra-pay/travel',
];

exports.states = [
  ['/check/2027-01-08', 'Day by day'],
  ['/stub/new?periodEnd=2027-01-03', 'Save'],
  ['/pay-setup', 'Reorder'],
  ['/withholding/w4', 'The rest of the W-4'],
  ['/deduction/retirement', 'Work it out from a stub', 'Use this percentage'],
];
