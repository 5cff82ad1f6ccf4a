import { saveItem } from '@/store/actions/action';
import { setDayNote } from '@/store/actions/notes';
import { createAppStore } from '@/store/appStore';
import { startWidgetSync } from '@/store/widgetSync';

import { buildRecords, buildRotation, buildShift } from '../support/builders';
import { createServicesWithStorage, createTestStore } from '../support/testServices';

const SAVE_LATE_RELIEF = saveItem('shifts', buildShift('2027-01-29', '2027-02-01'));
let store;
let clock;
let widget;

async function readSyncedPlan() {
  await jest.runAllTimersAsync();
  return widget.plan;
}

async function readSyncedStatus() {
  return (await readSyncedPlan())[0].content.status;
}

beforeEach(async () => {
  jest.useFakeTimers();
  const testStore = createTestStore();
  store = testStore.store;
  ({ clock, widget } = testStore.services);
  startWidgetSync(store, widget);
  await jest.runAllTimersAsync();
});

test('the widget gets a plan at launch', async () => {
  expect(await readSyncedStatus()).toBe('Day 10 of 28');
});

test('it follows a save', async () => {
  store.dispatch(SAVE_LATE_RELIEF);
  expect(await readSyncedStatus()).toBe('Day 10 of 31');
});

test('it follows a restore', async () => {
  store.restoreRecords(buildRecords({ rotations: [buildRotation({ daysOn: 14 })] }));
  expect(await readSyncedStatus()).toBe('Day 10 of 14');
});

test('it follows a new day', async () => {
  clock.now = Date.parse('2027-01-11T06:00:00Z');
  store.refreshClock();
  expect(await readSyncedStatus()).toBe('Day 11 of 28');
});

test('it follows a change of zone', async () => {
  clock.timeZone = 'America/Los_Angeles';
  store.refreshClock();
  expect((await readSyncedPlan())[1].startsAt).toBe(Date.parse('2027-01-11T08:00:00Z'));
});

test('deleting all data clears it', async () => {
  await store.deleteAllData();
  expect(await readSyncedPlan()).toEqual([]);
});

test('a save that leaves the schedule unchanged does not redraw it', async () => {
  jest.spyOn(widget, 'showPlan');
  store.dispatch(setDayNote('2027-01-20', 'Fog'));
  await jest.runAllTimersAsync();
  expect(widget.showPlan).not.toHaveBeenCalled();
});

test('a launch with unreadable storage leaves its plan', async () => {
  startWidgetSync(createAppStore(createServicesWithStorage({ manifest: '{' })), widget);
  expect(await readSyncedStatus()).toBe('Day 10 of 28');
});

describe('if the widget refuses a plan', () => {
  beforeEach(async () => {
    jest.spyOn(widget, 'showPlan').mockRejectedValue(new Error('Injected failure.'));
    store.dispatch(SAVE_LATE_RELIEF);
    await jest.runAllTimersAsync();
  });

  test('the save is stored', () => {
    expect(store.readStoredRecords().shifts).toHaveLength(1);
  });

  test('the outdated plan is cleared', () => {
    expect(widget.plan).toEqual([]);
  });

  test('the next return to the foreground retries', async () => {
    widget.showPlan.mockRestore();
    store.refreshAll();
    expect(await readSyncedStatus()).toBe('Day 10 of 31');
  });
});
