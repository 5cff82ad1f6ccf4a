import { screen } from 'expo-router/testing-library';

import { buildEvent, buildRotation, JOB_ID } from '../support/builders';
import { fillFields, pressControl, readStoredRecords } from '../support/renderApp';
import { renderOnDate } from '../support/renderOnDate';

describe('after “New job”', () => {
  let services;
  beforeEach(async () => {
    services = await renderOnDate('2027-01-30', '/');
    await pressControl('Settings');
    await pressControl('New job');
    await fillFields({
      'Day off the old boat': '1/29/27',
      'First day on (if known)': '3/1/27',
      'Company (optional)': 'River Line',
    });
    await pressControl('20/10', 'radio');
    await pressControl('Save');
  });

  async function openNewJob() {
    for (const name of ['Later', 'Job history', 'River Line']) await pressControl(name);
  }

  test('the offer opens that job’s pay set-up', async () => {
    await pressControl('Set up pay');
    expect(screen).toHavePathnameWithParams(
      `/pay-setup?job=${readStoredRecords(services).jobs[1].id}`,
    );
  });

  test('Home counts down between the jobs', async () => {
    await pressControl('Later');
    await pressControl('Back');
    expect(screen.getByText('Between jobs')).toBeOnTheScreen();
    expect(screen.getByTestId('home-remaining')).toHaveTextContent('29 days remaining');
  });

  test('it reopens showing what was saved', async () => {
    await openNewJob();
    for (const text of ['Jan 29, 2027', 'Mar 1, 2027', 'River Line', '20', '10']) {
      expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
    }
  });

  test('it can be taken back', async () => {
    await openNewJob();
    await pressControl('Take back job');
    await pressControl('Take back');
    expect(readStoredRecords(services)).toMatchObject({
      jobs: [{ lastDay: null }],
      rotations: [buildRotation()],
    });
  });
});

test('with no next job, Home leads to the form with the old job’s last day', async () => {
  await renderOnDate('2027-02-10', '/', { jobs: [{ id: JOB_ID, lastDay: '2027-01-29' }] });
  await pressControl('Add your next job');
  expect(screen.getByLabelText('Day off the old boat')).toHaveDisplayValue('Jan 29, 2027');
});

test('a job entered without a rotation gets one from Home', async () => {
  const jobs = [
    { id: JOB_ID, lastDay: '2027-01-29' },
    { id: 'next', firstDay: '2027-03-01' },
  ];
  await renderOnDate('2027-02-10', '/', { jobs });
  await pressControl('Set up rotation');
  await pressControl('20/10', 'radio');
  await pressControl('Save');
  expect(screen.getByTestId('home-date')).toHaveTextContent('Mon, Mar 1');
});

test('an error stays in view after the first day is cleared', async () => {
  await renderOnDate('2027-01-30', '/job/new');
  await fillFields({
    'Day off the old boat': '1/29/27',
    'First day on (if known)': '3/1/27',
    'Days on': '20',
  });
  await fillFields({ 'First day on (if known)': '' });
  await pressControl('Save');
  expect(screen.getByLabelText('Days off')).toBeOnTheScreen();
});

test('the departure that ends a job cannot be removed on its own', async () => {
  await renderOnDate('2027-01-10', '/day/2027-01-20', {
    jobs: [{ id: JOB_ID, lastDay: '2027-01-20' }],
    events: [buildEvent('2027-01-20', 'homeEarly')],
  });
  expect(screen.getByText('Move crew change')).toBeOnTheScreen();
  expect(screen.queryByText('Remove override')).toBeNull();
});

test('the relief that ends a job offers no shift', async () => {
  const jobs = [{ id: JOB_ID, lastDay: '2027-01-29' }];
  await renderOnDate('2027-01-10', '/crew-change/2027-01-29', { jobs });
  expect(screen.getByLabelText('Relief date')).toBeOnTheScreen();
  expect(screen.queryByText('Shift my schedule')).toBeNull();
});

test('moving the first day on moves a job that directly follows another', async () => {
  const services = await renderOnDate('2027-02-01', '/crew-change/2027-02-06', {
    jobs: [
      { id: JOB_ID, lastDay: '2027-02-05' },
      { id: 'next', firstDay: '2027-02-06' },
    ],
    rotations: [buildRotation(), buildRotation({ jobId: 'next', startDate: '2027-02-06' })],
  });
  await fillFields({ 'First day on': '2/9/27' });
  await pressControl('Save');
  expect(readStoredRecords(services).jobs[1].firstDay).toBe('2027-02-09');
});

test('a rotation change leaves the last day of its job at home', async () => {
  const jobs = [{ id: JOB_ID, lastDay: '2027-03-12' }];
  const services = await renderOnDate('2027-01-10', '/rotation/new', { jobs });
  await fillFields({ 'First day on': '3/1/27' });
  await pressControl('Save');
  expect(readStoredRecords(services).events).toMatchObject([
    { kind: 'homeEarly', from: '2027-03-12' },
  ]);
});
