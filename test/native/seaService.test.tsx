import { screen } from 'expo-router/testing-library';

import {
  buildCredential,
  buildEvent,
  buildPayFields,
  buildRotation,
  buildVesselFields,
} from '../support/builders';
import { buildLetter } from '../support/letterBuilder';
import {
  advanceTime,
  chooseOption,
  fillFields,
  pressControl,
  readStoredRecords,
  renderApp,
  renderWithRecords,
} from '../support/renderApp';

const KATE_FIELDS = buildVesselFields([
  '2027-01-01',
  'M/V Miss Kate',
  { position: 'Mate', twelveHourDays: true },
]);
const GOAL = {
  id: 'goal',
  name: 'Steersman',
  targetDays: 540,
  startDate: '2025-01-10',
  countsCredit: false,
};

async function selectQuickRange(label) {
  await pressControl(/change range or boat/);
  await pressControl(label, 'radio');
}

async function fillLetter(fields) {
  await fillFields({ Company: 'Old company', 'Vessel name': 'M/V First', ...fields });
  await pressControl('No', 'radio');
}

test('a hitch with one sick day is 27 days served', async () => {
  await renderWithRecords('/discharge?from=2027-01-01&to=2027-01-28', {
    events: [buildEvent('2027-01-05', 'sick')],
  });
  expect(screen.getByTestId('discharge-total')).toHaveTextContent('27');
  expect(screen.getByText('9 served so far · 18 still scheduled')).toBeOnTheScreen();
});

test('a reversed range gets a message and no total', async () => {
  await renderApp('/discharge?from=2027-01-09&to=2027-01-02');
  expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
  expect(screen.queryByTestId('discharge-total')).toBeNull();
});

test('an invalid adjustment gets a message at each field', async () => {
  await renderApp('/adjustment/new');
  await fillFields({ Days: '366', Date: '1/5/27' });
  await pressControl('Save');
  expect(screen.getByHintText('Enter a whole number from -365 to 365.')).toHaveAccessibleName(
    'Days',
  );
  expect(screen.getByHintText('Enter a reason.')).toHaveAccessibleName('Reason');
});

test('deleting an adjustment updates the total', async () => {
  await renderWithRecords('/discharge', {
    adjustments: [{ id: 'yard', date: '2027-01-05', days: -2, reason: 'Shipyard' }],
  });
  await pressControl(/Shipyard/);
  await pressControl('Delete adjustment');
  await pressControl('Delete');
  expect(screen.getByTestId('discharge-total')).toHaveTextContent('10');
});

test('days taken off come off the vessel of their date', async () => {
  await renderWithRecords('/adjustment/new', KATE_FIELDS);
  await fillFields({ Days: '-2', Reason: 'Shipyard', Date: '1/5/27' });
  await pressControl('Save');
  expect(screen.getByTestId('discharge-credit')).toHaveTextContent(/^12 /);
});

test('days taken off follow a corrected date to its vessel', async () => {
  const vesselFields = buildVesselFields(['2027-01-01', 'First'], ['2027-01-07', 'Second']);
  const { service } = vesselFields.assignments[0];
  const services = await renderWithRecords('/adjustment/yard', {
    ...vesselFields,
    adjustments: [{ id: 'yard', date: '2027-01-05', days: -2, reason: 'Shipyard', service }],
  });
  await fillFields({ Date: '1/8/27' });
  await pressControl('Save');
  expect(readStoredRecords(services).adjustments[0].service.vesselId).toBe('Second');
});

describe('300 days from an earlier employer', () => {
  let services;
  beforeEach(async () => {
    services = await renderWithRecords('/discharge', KATE_FIELDS);
    await pressControl('Add an adjustment');
    await fillFields({ Days: '300', Reason: 'Earlier employer', Date: '1/5/27' });
  });

  test('are on no vessel as an adjustment', async () => {
    await pressControl('Save');
    await pressControl('Count them');
    expect(readStoredRecords(services).adjustments).toMatchObject([{ days: 300, service: null }]);
  });

  test('stay out of this hitch as an adjustment, and the report says so', async () => {
    await pressControl('Save');
    await pressControl('Count them');
    await selectQuickRange('This hitch');
    expect(screen.getByTestId('discharge-total')).toHaveTextContent('10');
    expect(screen.getByText(/^Leaves out 300 days/)).toBeOnTheScreen();
  });

  test('stay out of this hitch as the letter that the form offers', async () => {
    await pressControl('Add a letter instead');
    await chooseOption('Boat', 'New boat');
    await fillLetter({ From: '1/1/25', To: '12/31/26', Days: '300' });
    await pressControl('Save');
    await selectQuickRange('This hitch');
    expect(screen.getByTestId('discharge-total')).toHaveTextContent('10');
    await selectQuickRange('Whole career');
    expect(screen.getByTestId('discharge-total')).toHaveTextContent('310');
  });
});

describe('dates before the schedule', () => {
  test('are asked about in the goal form', async () => {
    await renderApp('/goal/new');
    await fillFields({ 'Count from': '1/10/25' });
    expect(
      screen.getByText(/Jan 10, 2025 – Dec 31, 2026\. Were you at sea then/),
    ).toBeOnTheScreen();
  });

  test('are asked about on a goal and on the renewal count', async () => {
    await renderWithRecords('/discharge', {
      goals: [GOAL],
      credentials: [buildCredential({ type: 'mmc' })],
    });
    expect(
      screen.getAllByText(/^Nothing is recorded for .* – Dec 31, 2026\. At sea then/),
    ).toHaveLength(2);
  });

  test('count once after “Add those days” and then “Extend”', async () => {
    await renderApp('/discharge');
    await selectQuickRange('Last year');
    await pressControl('Add those days');
    await fillLetter({ From: '1/1/26', To: 'Nov 19', Days: '200' });
    await pressControl('Save');
    await pressControl('Extend rotation back');
    await pressControl('Extend');
    // One 42-day cycle remains after the letter.
    expect(screen.getByTestId('discharge-total')).toHaveTextContent('228');
  });

  test('count once if an extension covers days that an adjustment added', async () => {
    await renderWithRecords('/discharge?from=2026-11-20&to=2026-12-31', {
      adjustments: [{ id: 'earlier', date: '2026-12-01', days: 28, reason: 'Earlier hitch' }],
    });
    await pressControl('Extend rotation back');
    expect(screen.getByText('28 days: Earlier hitch')).toBeOnTheScreen();
    await pressControl('Extend');
    expect(screen.getByTestId('discharge-total')).toHaveTextContent('28');
  });
});

test('a renewal count above its target omits the credit and the list of unknown dates', async () => {
  await renderWithRecords('/discharge', {
    credentials: [buildCredential({ type: 'mmc' })],
    letters: [
      buildLetter({ from: '2023-01-01', to: '2026-12-31', service: { twelveHourDays: true } }),
    ],
  });
  expect(screen.getByRole('button', { name: /MMC renewal/ })).toHaveTextContent(
    /years970 daysReached 360Some dates unknown100%$/,
  );
});

test('an incomplete check of a later job leads to that job’s rotation', async () => {
  await renderWithRecords('/check/2027-01-22', {
    jobs: [
      { id: 'old-job', lastDay: '2026-12-01' },
      { id: 'job', firstDay: '2027-01-01' },
    ],
    rotations: [
      buildRotation({ jobId: 'old-job', startDate: '2026-10-01' }),
      buildRotation({ startDate: '2027-01-05' }),
    ],
    ...buildPayFields(),
  });
  await pressControl('Correct rotation');
  expect(screen).toHavePathname('/rotation/rotation-2027-01-05');
});

describe('the letter form', () => {
  test('saves 960 days over four years as one entry', async () => {
    const services = await renderApp('/letter/new');
    await fillLetter({ From: '1/1/20', To: '12/31/23', Days: '960' });
    await pressControl('Save');
    expect(readStoredRecords(services).letters).toMatchObject([
      { from: '2020-01-01', to: '2023-12-31', days: 960 },
    ]);
  });

  test('saves 62.5 days as 62, and says so', async () => {
    const services = await renderApp('/letter/new');
    await fillLetter({ From: '1/1/20', To: '12/31/20', Days: '62.5' });
    expect(screen.getByText(/^Saved as 62 days/)).toBeOnTheScreen();
    await pressControl('Save');
    expect(readStoredRecords(services).letters).toMatchObject([{ days: 62 }]);
  });

  test.each([
    [{ Days: '32' }, /hold only 31 days/, 'Days'],
    [{ To: '12/1/19' }, /can’t be before the first/, 'To'],
    [{ To: '2/30/20' }, /has 29 days/, 'To'],
    [{ 'Last day': '2/1/20' }, /outside the letter’s dates/, 'Last day'],
  ])('refuses %j at its field', async (fields, message, label) => {
    await renderApp('/letter/new');
    await pressControl('Dates on this boat');
    await fillLetter({ From: '1/1/20', To: '1/31/20', Days: '20', ...fields });
    await pressControl('Save');
    expect(screen.getByHintText(message)).toHaveAccessibleName(label);
  });

  test('leads to an adjustment that already adds days in its dates', async () => {
    await renderWithRecords('/letter/new', {
      adjustments: [{ id: 'earlier', date: '2023-06-01', days: 300, reason: 'Earlier employer' }],
    });
    await fillLetter({ From: '1/1/20', To: '12/31/23', Days: '960' });
    await advanceTime(500);
    expect(screen.getByText(/“Earlier employer” also adds 300 days/)).toBeOnTheScreen();
    await pressControl('Open adjustment');
    expect(screen).toHavePathname('/adjustment/earlier');
  });

  test('removes the chosen row of a saved letter', async () => {
    const letters = ['Deckhand', 'Mate'].map((position, index) =>
      buildLetter({ id: position, groupId: 'group', days: 100 + index, service: { position } }),
    );
    const services = await renderWithRecords('/letter/group', { letters });
    await pressControl('Remove row 1');
    await pressControl('Save');
    await pressControl('Change');
    expect(readStoredRecords(services).letters).toMatchObject([
      { days: 101, service: { position: 'Mate' } },
    ]);
  });

  test('shares the logged days of a letter that differs from the schedule', async () => {
    const { files } = await renderWithRecords('/letter/letter', {
      letters: [buildLetter({ from: '2027-01-01', to: '2027-01-09', days: 7 })],
    });
    expect(screen.getByText('Your letter says 7; you logged 9.')).toBeOnTheScreen();
    await pressControl('List the days I logged');
    await pressControl('Send to the office');
    expect(files.sharedTexts[0]).toContain('Jan 1 – Jan 9, 2027: 9');
  });
});

test('the suggestion to ask for a letter can be dismissed', async () => {
  await renderWithRecords('/letters', {
    jobs: [{ id: 'job', name: 'Acme Towing', lastDay: '2027-01-09' }],
  });
  expect(screen.getByText(/^Ask Acme Towing/)).toBeOnTheScreen();
  await pressControl('Not now');
  expect(screen.queryByText(/^Ask Acme Towing/)).toBeNull();
});

describe('the vessel fields', () => {
  test('offer “M/V Miss Kate” for “Kate”', async () => {
    await renderWithRecords('/boat/new', KATE_FIELDS);
    await chooseOption('Boat', 'New boat');
    await fillFields({ 'Vessel name': 'Kate' });
    await pressControl('Use M/V Miss Kate');
    expect(screen.getByRole('button', { name: 'Boat: M/V Miss Kate' })).toBeOnTheScreen();
  });

  test('repeat the latest position on a saved vessel', async () => {
    await renderWithRecords('/boat/new', KATE_FIELDS);
    await chooseOption('Boat', 'M/V Miss Kate');
    expect(screen.getByLabelText('Position (optional)')).toHaveDisplayValue('Mate');
  });

  test('require a twelve-hour answer for a new vessel', async () => {
    await renderWithRecords('/boat/assignment-2027-01-01', KATE_FIELDS);
    await chooseOption('Boat', 'New boat');
    await fillFields({ 'Vessel name': 'M/V Second' });
    await pressControl('Save');
    expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  });
});

test('the mariner’s name is stored for the next document', async () => {
  const services = await renderApp('/letter-draft');
  await fillFields({ 'Your name': 'Test Mariner' });
  await pressControl('Make PDF');
  expect(readStoredRecords(services).settings.marinerName).toBe('Test Mariner');
});

test('a Social Security number is refused as the reference number', async () => {
  const services = await renderApp('/letter-draft');
  await fillFields({ 'Mariner reference number (optional)': '000-12-3456' });
  await pressControl('Make PDF');
  expect(services.files.cachedFiles).toEqual([]);
  expect(readStoredRecords(services).settings.marinerReferenceNumber).toBeNull();
});
