import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildBackup, buildShift, JOB_ID } from '../support/builders';
import { advanceTime, pressControl, renderApp, renderWithRecords } from '../support/renderApp';
import { injectWriteFailures } from '../support/testServices';

const ENDED_JOB = { jobs: [{ id: JOB_ID, lastDay: '2027-01-05' }] };

async function shareAs(formatName) {
  await pressControl('Share schedule');
  await pressControl(formatName);
  await advanceTime(500);
}

async function relaunchAt(url, services) {
  screen.unmount();
  await renderApp(url, services);
}

/** Shares a calendar file, restores a backup of `recordFields` and shares again. Returns both files. */
async function shareAroundRestore(recordFields) {
  const services = await renderApp('/calendar');
  await shareAs('Calendar file');
  const [firstFile] = services.files.cachedFiles;
  await relaunchAt('/settings', services);
  services.files.pickedText = JSON.stringify(buildBackup(recordFields));
  await pressControl('Restore from backup');
  await pressControl('Restore');
  await relaunchAt('/calendar', services);
  await shareAs('Calendar file');
  return [firstFile.content, services.files.cachedFiles[0].content];
}

async function shareTimeAtHome() {
  await pressControl('Share schedule');
  await act(async () =>
    fireEvent(screen.getByLabelText('Send time at home instead'), 'valueChange', true),
  );
  await pressControl('Calendar file');
}

describe('the calendar file', () => {
  test('has a higher sequence after an older backup is restored', async () => {
    const files = await shareAroundRestore({ shifts: [buildShift('2027-01-29', '2027-02-01')] });
    const [first, second] = files.map((text) => Number(/SEQUENCE:(\d+)/.exec(text)[1]));
    expect(second).toBe(first + 1);
  });

  test('cancels the sent hitches even with no crew change ahead', async () => {
    const [, second] = await shareAroundRestore(ENDED_JOB);
    expect(second.match(/STATUS:CANCELLED/g)).toHaveLength(8);
  });

  test('can show the time at home', async () => {
    const { files } = await renderApp('/calendar');
    await shareTimeAtHome();
    expect(files.cachedFiles[0].content).toContain('SUMMARY:Home from the boat');
  });

  test('defaults to what the last one showed', async () => {
    const services = await renderApp('/calendar');
    await shareTimeAtHome();
    await relaunchAt('/calendar', services);
    await shareAs('Calendar file');
    expect(services.files.cachedFiles[0].content).not.toContain('On the boat');
  });

  test('is not sent if its events cannot be recorded', async () => {
    const services = await renderApp('/calendar');
    injectWriteFailures(services);
    await shareAs('Calendar file');
    expect(screen.getByText(/Free up some storage/)).toBeVisible();
    expect(services.files.cachedFiles).toEqual([]);
  });
});

test.each(['Calendar file', 'Text message'])(
  'with no crew change ahead, “%s” says so and shares nothing',
  async (formatName) => {
    const { files } = await renderWithRecords('/calendar', ENDED_JOB);
    await shareAs(formatName);
    expect(screen.getByText(/no crew change in the next 12 months/)).toBeVisible();
    expect([...files.cachedFiles, ...files.sharedTexts]).toEqual([]);
  },
);

test.each(['year=2028', 'month=2028-03'])('the year page at ?%s is of 2028', async (query) => {
  const { files } = await renderApp(`/calendar?${query}`);
  await shareAs('Year on one page');
  expect(files.cachedFiles[0].content.markup).toContain('<h1>Hitch schedule, 2028</h1>');
});

test('a year before the schedule is not printed', async () => {
  await renderApp('/calendar?year=2025');
  await shareAs('Year on one page');
  expect(screen.getByText(/no days aboard in 2025/)).toBeVisible();
});

describe('“Tell home”', () => {
  async function saveOnDay(date, actionName) {
    const services = await renderApp(`/day/${date}`);
    await pressControl(actionName);
    await pressControl('Save');
    return services;
  }

  test('shares the new dates after a crew change moves', async () => {
    const { files } = await saveOnDay('2027-01-20', 'Go home early');
    await pressControl('Tell home');
    expect(files.sharedTexts).toEqual(['Now home Wed Jan 20 (was Fri Jan 29). Back Feb 12.']);
  });

  test('is not offered after an edit that moves no crew change', async () => {
    await saveOnDay('2027-01-20', 'Sick day');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Tell home' })).toBeNull();
  });
});
