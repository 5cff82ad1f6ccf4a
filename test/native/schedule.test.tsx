import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { buildEvent, buildRecords, buildRotation } from '../support/builders';
import {
  advanceTime,
  fillFields,
  pressControl,
  readStoredRecords,
  renderApp,
  renderWithRecords,
  resumeApp,
} from '../support/renderApp';
import { createTestServices, injectWriteFailures } from '../support/testServices';

function renderHomeAt(instant) {
  const services = createTestServices(buildRecords());
  services.clock.now = Date.parse(instant);
  return renderApp('/', services);
}

async function completeOnboarding(startDate, services = createTestServices()) {
  await renderApp('/', services);
  await pressControl('28/14', 'radio');
  await fillFields({ 'First day on': startDate });
  await pressControl('Save');
}

test('onboarding mid-hitch leads to the hitch day and the relief date', async () => {
  await completeOnboarding('1/1/2027');
  expect(screen.getByTestId('home-day')).toHaveTextContent('Day 10 of 28');
  expect(screen.getByTestId('home-remaining')).toHaveTextContent('18 days remaining');
  expect(screen.getByTestId('home-date')).toHaveTextContent('Fri, Jan 29');
});

test('onboarding with the next day on shows the user at home', async () => {
  await completeOnboarding('Jan 15 2027');
  expect(screen.getByTestId('home-day')).toHaveTextContent('Day 10 of 14 off');
});

test('a failed write shows a toast and keeps the form filled', async () => {
  const services = createTestServices();
  injectWriteFailures(services);
  await completeOnboarding('1/1/2027', services);
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('First day on')).toHaveDisplayValue('1/1/2027');
});

test('Home counts the days off', async () => {
  await renderHomeAt('2027-02-05T18:00:00Z');
  expect(screen.getByTestId('home-day')).toHaveTextContent('Day 8 of 14 off');
  expect(screen.getByTestId('home-date')).toHaveTextContent('Fri, Feb 12');
});

test.each([
  ['left open', () => advanceTime(120_000)],
  ['resumed', resumeApp],
])('Home moves past midnight when %s', async (_name, passMidnight) => {
  const { clock } = await renderHomeAt('2027-01-28T23:59:00-06:00');
  clock.now += 120_000;
  await passMidnight();
  expect(screen.getByTestId('home-day')).toHaveTextContent('Day 1 of 14 off');
});

test('Home follows a change of time zone', async () => {
  const { clock } = await renderApp('/');
  clock.timeZone = 'Pacific/Auckland';
  await resumeApp();
  expect(screen.getByTestId('home-day')).toHaveTextContent('Day 11 of 28');
});

test('an on day offers no ride-over', async () => {
  await renderApp('/calendar');
  fireEvent.press(screen.getByTestId('day-2027-01-20'));
  expect(screen.getByRole('button', { name: 'Sick day' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log ride-over' })).toBeNull();
});

describe('after going home early', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp('/day/2027-01-10');
    await pressControl('Go home early');
    await pressControl('Save');
  });

  test('the calendar turns the rest of the hitch off', () => {
    expect(screen.getByTestId('day-2027-01-10')).toHaveAccessibleName(/went home early/);
    expect(screen.getByTestId('day-2027-01-28')).toHaveAccessibleName(/off hitch/);
  });

  test('the phone gives haptic feedback', () => {
    expect(services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  test('undo removes the override', async () => {
    await pressControl('Undo');
    expect(readStoredRecords(services).events).toEqual([]);
  });
});

test('removing an override keeps a note that was typed but not yet saved', async () => {
  const services = await renderWithRecords('/day/2027-01-05', {
    events: [buildEvent('2027-01-05', 'sick')],
  });
  await fillFields({ Note: 'Felt better' });
  await pressControl('Remove override');
  expect(readStoredRecords(services)).toMatchObject({
    events: [],
    notes: [{ text: 'Felt better' }],
  });
});

describe('a rotation change from a past date', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp('/rotation/new');
    await fillFields({ 'Days on': '2', 'First day on': '1/3/2027' });
    await pressControl('Save');
  });

  test('says what it moves before it is saved', () => {
    expect(
      screen.getByText(/5 past days \(Jan 5 – Jan 9, 2027\); your sea days, 6 fewer/),
    ).toBeOnTheScreen();
    expect(readStoredRecords(services).rotations).toHaveLength(1);
  });

  test('can be undone', async () => {
    await pressControl('Change');
    await pressControl('Undo');
    expect(readStoredRecords(services).rotations).toEqual([buildRotation()]);
  });
});

test.each(['/', '/calendar', '/discharge'])(
  '%s leads to the overrides that need review',
  async (url) => {
    await renderWithRecords(url, { events: [buildEvent('2027-01-05', 'rideOver')] });
    await pressControl('Review');
    expect(screen.getByTestId('conflict-2027-01-05')).toBeOnTheScreen();
  },
);

test('leaving a changed form asks first', async () => {
  await renderApp('/day/2027-01-20');
  await fillFields({ Note: 'Lock delay' });
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lock delay');
});

test.each([
  ['Jan 24 2027', '13 days remaining'],
  ['Jan 25 2027', '14 days remaining'],
])('on January 10, a next day on of %s leaves %s', async (startDate, expected) => {
  await completeOnboarding(startDate);
  expect(screen.getByTestId('home-remaining')).toHaveTextContent(expected);
});

test('correcting the next day on gives the rotation of typing it first', async () => {
  const services = createTestServices();
  await completeOnboarding('1/12/27', services);
  for (const name of ['Settings', 'Rotation', 'Current']) await pressControl(name);
  await fillFields({ 'First day on': '1/21/27' });
  await pressControl('Save');
  await pressControl('Change');
  expect(readStoredRecords(services).rotations).toMatchObject([
    { startDate: '2027-01-21', effectiveFrom: '2027-01-07' },
  ]);
});

describe('a rotation change with last year’s date', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp('/rotations');
    await pressControl('Change rotation from a date');
    await pressControl('20/10', 'radio');
    await fillFields({ 'First day on': '3/1/2026' });
    await pressControl('Save');
  });

  test('is questioned', () => {
    expect(screen.getByText(/Mar 1, 2026 is before your current rotation/)).toBeOnTheScreen();
  });

  test('can be corrected to this year, with the history intact', async () => {
    await pressControl('Add');
    await pressControl('20 on, 10 off');
    await fillFields({ 'First day on': '3/1/2027' });
    await pressControl('Save');
    await pressControl('Change');
    expect(readStoredRecords(services).rotations).toMatchObject([
      buildRotation(),
      { effectiveFrom: '2027-03-01' },
    ]);
  });
});

describe('a second part of a rotation', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp('/', createTestServices());
    await pressControl('14/7', 'radio');
    await pressControl('More options');
    await pressControl('Add a part');
    await fillFields({ 'First day on': '1/1/27', 'Days on, part 2': '14' });
  });

  test('is saved', async () => {
    await fillFields({ 'Days off, part 2': '14' });
    await pressControl('Save');
    expect(readStoredRecords(services).rotations[0].segments).toEqual([
      { daysOn: 14, daysOff: 7 },
      { daysOn: 14, daysOff: 14 },
    ]);
  });

  test('shows its error at its own field', async () => {
    await fillFields({ 'Days off, part 2': '91' });
    await pressControl('Save');
    expect(screen.getByLabelText('Days off, part 2')).toHaveProp(
      'accessibilityHint',
      'Enter a whole number from 1 to 90.',
    );
  });
});

test('the month view comes back to the month that the year view was opened from', async () => {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  await renderApp('/calendar?month=2028-03');
  await pressControl('Year', role);
  await pressControl('Month', role);
  expect(screen.getByTestId('day-2028-03-15')).toBeOnTheScreen();
});

test('the legend lists home and only the marks in view', async () => {
  await renderWithRecords('/calendar?month=2027-08', {
    events: [buildEvent('2027-08-05', 'sick'), buildEvent('2027-01-29', 'rideOver')],
  });
  expect(screen.getByTestId('legend', { includeHiddenElements: true })).toHaveTextContent(
    /HomeAboardSick$/,
  );
});
