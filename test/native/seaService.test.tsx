import { screen } from 'expo-router/testing-library';

import { buildEvent } from '../support/builders';
import { fillFields, pressControl, renderApp, renderWithRecords } from '../support/renderApp';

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
