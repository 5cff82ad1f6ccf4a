import { screen, within } from 'expo-router/testing-library';

import { deriveFigures } from '@/domain/figures';

import { buildEvent, buildPayFields, buildShift } from '../support/builders';
import {
  advanceTime,
  chooseOption,
  fillFields,
  pressControl,
  pressTab,
  readStoredRecords,
  renderApp,
  renderWithRecords,
} from '../support/renderApp';
import { pressTestId, renderOnDate } from '../support/renderOnDate';

test('a five-day trip on a new boat takes nine taps from Home', async () => {
  const services = await renderOnDate('2027-02-01', '/');
  await pressControl('Log a trip');
  await fillFields({ 'First day': '2/3/27' });
  await pressControl('5 days', 'radio');
  await fillFields({ 'Rate a day (optional)': '525' });
  await chooseOption('Boat', 'New boat');
  await fillFields({ 'Vessel name': 'Cedar Bend' });
  await pressControl('Yes', 'radio');
  await pressControl('Save');
  const { events, vessels } = readStoredRecords(services);
  expect(events).toMatchObject([
    { from: '2027-02-03', to: '2027-02-07', rate: '525.00', service: { vesselId: vessels[0].id } },
  ]);
});

test('three yard days at $150 leave the first period at $3,750', async () => {
  const services = await renderWithRecords(
    '/day/2027-01-05',
    buildPayFields({ dayRate: '300.00' }),
  );
  await pressControl('Something else');
  await pressControl('Other work');
  await fillFields({ 'Through (optional)': '1/7', 'Rate a day (optional)': '150/day' });
  await pressControl('Save');
  expect(deriveFigures(readStoredRecords(services)).ledger.listChecksOfYear(2027)[0].gross).toBe(
    375_000,
  );
});

test('a trade is one form, and its second side is as long as its first', async () => {
  const services = await renderApp('/day/2027-01-25');
  await pressControl('Something else');
  await pressControl('Trade days');
  await fillFields({ 'Last day off (optional)': '1/28', 'First day on': '2/8/27' });
  await pressControl('Save');
  expect(readStoredRecords(services).events).toMatchObject([
    { kind: 'tradeOff', from: '2027-01-25', to: '2027-01-28' },
    { kind: 'tradeOn', from: '2027-02-08', to: '2027-02-11' },
  ]);
});

test('a trade names the day that cannot be worked', async () => {
  await renderApp('/event/new?kind=tradeOff&from=2027-01-25');
  await fillFields({ 'First day on': '2/15/27' });
  await pressControl('Save');
  expect(screen.getByText(/Feb 15, 2027: .* day off/)).toBeOnTheScreen();
});

describe('school, opened from its middle day', () => {
  const school = buildEvent('2027-02-01', 'paidAshore', {
    to: '2027-02-05',
    rate: '200.00',
    label: 'School',
  });
  let services;
  beforeEach(async () => {
    services = await renderWithRecords('/day/2027-02-03', { events: [school] });
    await pressControl('Edit');
  });

  test('shows what was saved', () => {
    for (const text of ['Feb 1, 2027', 'Feb 5, 2027', '200.00', 'School']) {
      expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
    }
  });

  test('is lengthened as one record', async () => {
    await fillFields({ 'First day': '1/31/27', 'Through (optional)': '2/6' });
    await pressControl('Save');
    expect(readStoredRecords(services).events).toMatchObject([
      { ...school, from: '2027-01-31', to: '2027-02-06' },
    ]);
  });
});

test('a kept late relief can be shifted from its card', async () => {
  const services = await renderWithRecords('/day/2027-01-29', {
    events: [buildEvent('2027-01-29', 'rideOver')],
  });
  await pressControl('Edit');
  await pressControl('Shift my schedule', 'radio');
  await pressControl('Save');
  expect(readStoredRecords(services)).toMatchObject({
    events: [],
    shifts: [{ actualDate: '2027-01-30' }],
  });
});

test.each(['/', '/day/2027-01-15'])('%s ends an early departure today', async (url) => {
  const services = await renderOnDate('2027-01-15', url, {
    events: [buildEvent('2027-01-10', 'homeEarly')],
  });
  await pressControl('Back aboard today');
  expect(readStoredRecords(services).events).toMatchObject([{ to: '2027-01-14' }]);
});

test.each([
  ['editing the absence', '2027-01-12', 'Edit'],
  ['going home again', '2027-01-15', 'Go home early'],
])('staying home until January 17 by %s counts one time off', async (_name, date, buttonName) => {
  await renderOnDate('2027-01-15', `/day/${date}`, {
    events: [buildEvent('2027-01-10', 'homeEarly', { to: '2027-01-14' })],
  });
  await pressControl(buttonName);
  await fillFields({ 'Back aboard on (optional)': 'Jan 17' });
  await pressControl('Save');
  await pressTab('Home');
  expect(screen.getByTestId('home-day')).toHaveTextContent('Day 6 of 7 off');
});

test('an absence over several hitches opens from a day off between them', async () => {
  await renderWithRecords('/day/2027-02-03', {
    events: [buildEvent('2027-01-10', 'homeEarly', { to: '2027-03-31' })],
  });
  await pressControl('Edit');
  expect(screen.getByLabelText('Back aboard on (optional)')).toHaveDisplayValue('Apr 1, 2027');
});

test.each(['Add a personal date', 'Sick day'])('“%s” keeps a typed note', async (buttonName) => {
  const services = await renderApp('/day/2027-01-20');
  await fillFields({ Note: 'Lock delay' });
  await pressControl(buttonName);
  expect(readStoredRecords(services).notes).toMatchObject([{ text: 'Lock delay' }]);
});

test('a change logged after typing a note returns to Calendar without a question', async () => {
  await renderApp('/calendar');
  await pressTestId('day-2027-01-20');
  await fillFields({ Note: 'Fever' });
  await pressControl('Sick day');
  await pressControl('Save');
  await advanceTime();
  expect(screen.getByTestId('day-2027-01-20')).toHaveAccessibleName(/sick day, Has a note/);
});

describe('Review', () => {
  test('names the days at fault on one card', async () => {
    await renderWithRecords('/review', {
      events: [buildEvent('2027-02-10', 'rideOver', { to: '2027-02-14' })],
    });
    expect(
      within(screen.getByTestId(/^conflict-/)).getByText(/^Feb 12 – Feb 14:/),
    ).toBeOnTheScreen();
  });

  test('has one card for both sides of a trade', async () => {
    const events = [
      buildEvent('2027-02-03', 'tradeOff', { tradeId: 'trade' }),
      buildEvent('2027-02-15', 'tradeOn', { tradeId: 'trade' }),
    ];
    await renderWithRecords('/review', { events });
    expect(screen.getAllByTestId(/^conflict-/)).toHaveLength(1);
  });

  test.each([
    [
      'an event',
      { events: [buildEvent('2027-02-10', 'rideOver', { to: '2027-02-14' })] },
      { 'Through (optional)': '2/11' },
    ],
    [
      'a shift',
      { shifts: [buildShift('2027-01-19', '2027-01-30')] },
      { 'Was scheduled for': '1/29/27' },
    ],
  ])('opens %s for editing and comes back', async (_name, records, textByLabel) => {
    await renderWithRecords('/review', records);
    await pressControl('Edit');
    await fillFields(textByLabel);
    await pressControl('Save');
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });
});

test('a scheduled day off inside an absence cannot be taken out of it', async () => {
  const events = [buildEvent('2027-01-20', 'homeEarly', { to: '2027-02-19' })];
  await renderOnDate('2027-01-10', '/day/2027-02-03', { events });
  expect(screen.getByText('Remove override')).toBeOnTheScreen();
  expect(screen.queryByText('Take out this day')).toBeNull();
});
