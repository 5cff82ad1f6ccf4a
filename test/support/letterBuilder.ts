/** Returns a letter row. Defaults to 960 eight-hour days from 2020 to 2023, with no vessel. */
export function buildLetter({ service = {}, ...fields } = {}) {
  return {
    id: 'letter',
    company: 'Old company',
    from: '2020-01-01',
    to: '2023-12-31',
    days: 960,
    service: { twelveHourDays: false, ...service },
    ...fields,
  };
}
