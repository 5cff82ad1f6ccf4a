import { screen } from 'expo-router/testing-library';

import { MILLISECONDS_PER_DAY } from '@/domain/dates';

import { buildRotation, buildShift } from '../support/builders';
import {
  fillFields,
  pressControl,
  pressTab,
  readStoredRecords,
  renderApp,
  renderWithRecords,
  resumeApp,
} from '../support/renderApp';
import { pressTestId, renderOnDate } from '../support/renderOnDate';

const SHIFTED_RELIEF = { shifts: [buildShift('2027-01-29', '2027-02-01')] };

test('the last day says so', async () => {
  await renderOnDate('2027-01-28', '/');
  expect(screen.getByTestId('home-remaining')).toHaveTextContent(/^Last day/);
});

describe('on relief day', () => {
  let services;
  beforeEach(async () => {
    services = await renderOnDate('2027-01-29', '/', {
      rotations: [buildRotation({ crewChangeTime: '06:00' })],
    });
  });

  test('Home gives the crew change and its time', () => {
    expect(screen.getByRole('button', { name: 'Crew change today' })).toHaveTextContent(/6:00 AM/);
  });

  test('one tap logs one more day', async () => {
    await pressControl('Still aboard');
    expect(screen.getByTestId('home-day')).toHaveTextContent('Day 29 of 29');
  });

  test('the extra day can be undone', async () => {
    await pressControl('Still aboard');
    await pressControl('Undo');
    expect(screen.getByTestId('home-day')).toHaveTextContent('Day 1 of 14 off');
  });

  test('the next day extends the same record', async () => {
    await pressControl('Still aboard');
    services.clock.now += MILLISECONDS_PER_DAY;
    await resumeApp();
    await pressControl('Still aboard');
    expect(readStoredRecords(services).events).toMatchObject([
      { from: '2027-01-29', to: '2027-01-30' },
    ]);
  });
});

test('four taps from Home shift a relief into the next month and return to Home', async () => {
  await renderApp('/');
  await pressTestId('home-date');
  await pressTestId('move-to-2027-02-01');
  await pressControl('Shift my schedule', 'radio');
  await pressControl('Save');
  expect(screen.getByTestId('home-date')).toHaveTextContent('Mon, Feb 1');
  expect(screen.getByRole('button', { name: 'Back aboard' })).toHaveTextContent(/Feb 15/);
});

test('moving the first day on corrects the rotation', async () => {
  await renderOnDate('2026-12-01', '/');
  await pressTestId('home-date');
  await fillFields({ 'First day on': '12/29/2026' });
  await pressControl('Save');
  expect(screen.getByTestId('home-date')).toHaveTextContent('Tue, Dec 29');
});

describe('reopening a shifted relief', () => {
  let services;
  beforeEach(async () => {
    services = await renderWithRecords('/', SHIFTED_RELIEF);
    await pressTestId('home-date');
  });

  test('shows what was saved', () => {
    expect(screen.getByLabelText('Relief date')).toHaveDisplayValue('Feb 1, 2027');
    expect(screen.getByRole('radio', { name: 'Shift my schedule' })).toBeChecked();
  });

  test('can keep the schedule instead', async () => {
    await pressControl('Keep my schedule', 'radio');
    await pressControl('Save');
    expect(readStoredRecords(services)).toMatchObject({
      shifts: [],
      events: [{ kind: 'rideOver', from: '2027-01-29', to: '2027-01-31' }],
    });
  });

  test('can remove it', async () => {
    await pressControl('Remove move');
    await pressControl('Remove');
    expect(screen.getByTestId('home-date')).toHaveTextContent('Fri, Jan 29');
  });
});

describe('after riding over January 29 to 31 with a shift', () => {
  async function expectReturnOn(text) {
    await pressTab('Home');
    expect(screen.getByRole('button', { name: 'Back aboard' })).toHaveTextContent(text, {
      exact: false,
    });
  }

  test.each([
    ['2027-01-30', '2027-01-31', 'Remove override'],
    ['2027-01-31', '2027-01-30', 'Take out this day'],
  ])(
    'taking out %s and %s gives a return on February 13',
    async (firstDate, secondDate, buttonName) => {
      await renderWithRecords('/calendar', SHIFTED_RELIEF);
      await pressTestId(`day-${firstDate}`);
      await pressControl('Take out this day');
      await pressTestId(`day-${secondDate}`);
      await pressControl(buttonName);
      await expectReturnOn('Feb 13');
    },
  );

  test('ending the run on January 29 leaves one day', async () => {
    const services = await renderWithRecords('/day/2027-01-30', SHIFTED_RELIEF);
    await pressControl('Edit');
    await fillFields({ 'Through (optional)': 'Jan 29' });
    await pressControl('Save');
    expect(readStoredRecords(services).shifts).toEqual([buildShift('2027-01-29', '2027-01-30')]);
  });

  test('riding on through February 2 counts one hitch', async () => {
    await renderOnDate('2027-02-01', '/day/2027-02-01', SHIFTED_RELIEF);
    await pressControl('Log ride-over');
    await fillFields({ 'Through (optional)': '2/2' });
    await pressControl('Save');
    await pressTab('Home');
    expect(screen.getByTestId('home-day')).toHaveTextContent('Day 32 of 33');
  });

  test('the history lists one rotation', async () => {
    await renderWithRecords('/calendar', SHIFTED_RELIEF);
    await pressControl('Rotation');
    expect(screen.getAllByText('28 on, 14 off')).toHaveLength(1);
  });
});

test('a shift corrected back to its scheduled date leaves no record', async () => {
  const shift = buildShift('2027-01-29', '2027-01-26');
  const services = await renderOnDate('2027-01-10', `/shift/${shift.id}`, { shifts: [shift] });
  await fillFields({ 'Moved to': '1/29/27' });
  await pressControl('Save');
  expect(readStoredRecords(services).shifts).toEqual([]);
});
