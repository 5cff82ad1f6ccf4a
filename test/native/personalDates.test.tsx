import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  fillFields,
  pressControl,
  readStoredRecords,
  renderApp,
  renderWithRecords,
} from '../support/renderApp';

const personalDates = [
  { id: 'passed', name: 'Dentist visit', year: 2027, month: 1, dayOfMonth: 4 },
  { id: 'birthday', name: 'Birthday visit', firstYear: 1958, month: 3, dayOfMonth: 14 },
  { id: 'coming', name: 'School visit', year: 2027, month: 1, dayOfMonth: 20 },
];

async function fillNewDate(dateText) {
  const services = await renderApp('/personal-dates');
  await pressControl('Add a personal date');
  await fillFields({ Name: 'Birthday', Date: dateText });
  return services;
}

describe('the list', () => {
  test('has the coming dates first, each with where the user will be', async () => {
    await renderWithRecords('/personal-dates', { personalDates });
    const [first, second, third] = screen.getAllByRole('button', { name: /visit/ });
    expect(first).toHaveTextContent('School visitAboardWed, Jan 20');
    expect(second).toHaveTextContent('Birthday visitHomeSun, Mar 14 · Every year');
    expect(third).toHaveTextContent('Dentist visitPassedMon, Jan 4');
  });

  test('opens from the next date on Home', async () => {
    await renderWithRecords('/', { personalDates });
    await pressControl(/School visit/);
    expect(screen).toHavePathname('/personal-dates');
  });

  test('leads to the removal of a date that has passed', async () => {
    const services = await renderWithRecords('/personal-dates', { personalDates });
    await pressControl(/Dentist visit/);
    await pressControl('Delete date');
    await pressControl('Delete');
    expect(readStoredRecords(services).personalDates.map(({ id }) => id)).toEqual([
      'birthday',
      'coming',
    ]);
  });
});

test.each([
  ['3/14/1958', 'Mar 14, 1958'],
  ['3/14/58', 'Mar 14, 1958'],
  ['March 14', 'Mar 14'],
  ['2/29', 'Feb 29'],
])('a yearly date typed as %s reopens as %s', async (dateText, expected) => {
  await fillNewDate(dateText);
  await pressControl('Every year', 'radio');
  await pressControl('Save');
  await advanceTime(500);
  await pressControl(/Birthday/);
  expect(screen.getByLabelText('Date')).toHaveDisplayValue(expected);
});

describe('a past date on “Once”', () => {
  test('becomes yearly in one tap', async () => {
    const services = await fillNewDate('3/14/1985');
    await pressControl('Repeat every year');
    await pressControl('Save');
    expect(readStoredRecords(services).personalDates).toMatchObject([
      { year: null, firstYear: 1985 },
    ]);
  });

  test('is saved only after a question', async () => {
    const services = await fillNewDate('3/14/1985');
    await pressControl('Save');
    expect(readStoredRecords(services).personalDates).toEqual([]);
    await pressControl('Save anyway');
    expect(readStoredRecords(services).personalDates).toMatchObject([{ year: 1985 }]);
  });

  test('is refused with advice if it is before 1970', async () => {
    await fillNewDate('3/14/1958');
    await pressControl('Save');
    expect(screen.getByText(/before 1970.*choose “Every year”/)).toBeVisible();
  });
});

test('a coming date on “Once” gets no suggestion', async () => {
  await fillNewDate('3/14/2027');
  expect(screen.queryByRole('button', { name: 'Repeat every year' })).toBeNull();
});
