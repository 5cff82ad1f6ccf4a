import { updateSettings } from '@/store/actions/settings';
import { createAppStore } from '@/store/appStore';

import storedV1 from '../fixtures/stored-v1.json';
import { buildRecords } from '../support/builders';
import { limitStorage, measureStorage } from '../support/storageQuota';
import {
  createServicesWithStorage,
  createTestServices,
  injectWriteFailures,
} from '../support/testServices';

const LONG_TEXT = 'x'.repeat(2000);
const DATES = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'];
const NOTES = DATES.map((date) => ({ id: date, date, text: LONG_TEXT }));
const ADJUSTMENTS = DATES.map((date) => ({ id: date, date, days: 1, reason: LONG_TEXT }));

function limitFreeSpace(services, freeLength) {
  limitStorage(services, measureStorage(services) + freeLength);
  return services;
}

function expectSaveToSucceed(services) {
  createAppStore(services).dispatch(updateSettings({ currency: 'CAD' }));
  expect(createAppStore(services).getState()).toMatchObject({
    storageStatus: 'ok',
    records: { settings: { currency: 'CAD' } },
  });
}

test.each([
  ['a new list', []],
  ['a longer list', [{ id: 'note', date: '2027-01-20', text: 'Fog' }]],
])('a save succeeds after a restore with %s exceeded the quota', (_name, notes) => {
  const services = createTestServices(buildRecords({ adjustments: ADJUSTMENTS, notes }));
  const store = createAppStore(limitFreeSpace(services, 1000));
  const records = buildRecords({
    adjustments: [{ ...ADJUSTMENTS[0], reason: 'Fog' }],
    notes: NOTES,
  });
  expect(() => store.restoreRecords(records)).toThrow('Failed to write');
  expectSaveToSucceed(services);
});

test('the quarantine does not take the space that a repair needs', () => {
  const services = limitFreeSpace(createTestServices(buildRecords({ notes: NOTES })), 1000);
  services.repositories.primary.put('notes.v2', LONG_TEXT);
  expectSaveToSucceed(services);
});

// Each length fits both copies in version 2, but not beside their version 1 values.
describe.each([2500, 4500, 6500])('data of version 1 with %d free characters', (freeLength) => {
  const createServices = () => limitFreeSpace(createServicesWithStorage(storedV1), freeLength);

  test('accepts a save', () => {
    expectSaveToSucceed(createServices());
  });

  test('opens whole and accepts a save after a kill at any write', () => {
    const cleanServices = createServices();
    const counter = injectWriteFailures(cleanServices, () => false);
    const { records } = createAppStore(cleanServices).getState();

    for (let step = 0; step < counter.writeCount; step++) {
      const services = createServices();
      injectWriteFailures(services, (writeIndex) => writeIndex >= step);
      createAppStore(services);
      injectWriteFailures(services, () => false);
      expect(createAppStore(services).getState().records).toEqual(records);
      expectSaveToSucceed(services);
    }
  });
});
