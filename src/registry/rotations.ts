export const ROTATION_PRESETS = [
  { daysOn: 28, daysOff: 14 },
  { daysOn: 28, daysOff: 28 },
  { daysOn: 20, daysOff: 10 },
  { daysOn: 14, daysOff: 7 },
  { daysOn: 14, daysOff: 14 },
  { daysOn: 21, daysOff: 21 },
];
