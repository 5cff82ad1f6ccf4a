import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildEvent } from '../support/builders';
import {
  advanceTime,
  fillFields,
  getTab,
  pressControl,
  pressTab,
  readStoredRecords,
  renderApp,
  renderWithRecords,
} from '../support/renderApp';

const TAP = { nativeEvent: { pageX: 200, pageY: 300 } };

async function dragGesture(testId, translation) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]);
  });
  await advanceTime(500);
  await advanceTime(500);
}

test.each([
  ['a swipe to the left shows the next month', -200, '2027-02'],
  ['a swipe to the right shows the previous month', 200, '2026-12'],
  ['a short swipe keeps the month', -20, '2027-01'],
])('%s', async (_name, translationX, month) => {
  await renderApp('/calendar');
  await dragGesture('pager-drag', { translationX });
  expect(screen.getByTestId(`day-${month}-15`)).toBeOnTheScreen();
});

test('a swipe stops at the first allowed month', async () => {
  await renderApp('/calendar?month=1970-01');
  await dragGesture('pager-drag', { translationX: 200 });
  expect(screen.getByTestId('day-1970-01-15')).toBeOnTheScreen();
});

test('a sheet is dragged shut', async () => {
  await renderApp('/calendar');
  await pressControl('Share schedule');
  await dragGesture('sheet-drag', { translationY: 200 });
  expect(screen.queryByText('Calendar file')).toBeNull();
});

test('two quick taps on visited tabs show the second tab', async () => {
  await renderApp('/');
  for (const name of ['Credentials', 'Pay', 'Home']) await pressTab(name);
  fireEvent.press(getTab('Credentials'));
  fireEvent.press(getTab('Pay'));
  await advanceTime();
  expect(screen.getAllByRole('heading', { name: /^(Pay|Credentials|Hitchlight)$/ })).toEqual([
    screen.getByRole('heading', { name: 'Pay' }),
  ]);
});

describe('a double tap', () => {
  let services;
  const tapRemove = () =>
    act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Remove' })[0], TAP));
  beforeEach(async () => {
    services = await renderWithRecords('/review', {
      events: [buildEvent('2027-01-05', 'rideOver'), buildEvent('2027-01-07', 'rideOver')],
    });
    await tapRemove();
  });
  afterEach(() => advanceTime(500));

  test('removes only one review entry', async () => {
    await tapRemove();
    expect(readStoredRecords(services).events).toHaveLength(1);
  });

  test('cannot reach a native control under the finger', () => {
    expect(screen.getByTestId('double-tap-guard')).toHaveStyle({
      left: 176,
      top: 276,
      width: 48,
      height: 48,
    });
  });

  test('does not block a later tap', async () => {
    await advanceTime(500);
    await tapRemove();
    expect(readStoredRecords(services).events).toEqual([]);
  });
});

if (Platform.OS === 'android') {
  test('the back button asks before discarding a changed form', async () => {
    const subscribeSpy = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp('/');
    await pressControl('Add a credential');
    await fillFields({ Name: 'Radio license' });
    const handlers = subscribeSpy.mock.calls.map(([, handler]) => handler).reverse();
    await act(async () => handlers.some((handler) => handler()));
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the back button closes a sheet', async () => {
    await renderApp('/calendar');
    await pressControl('Share schedule');
    fireEvent(screen.getByText('Calendar file'), 'requestClose');
    await advanceTime(500);
    expect(screen.queryByText('Calendar file')).toBeNull();
  });
}

describe('after paging away from a linked month', () => {
  beforeEach(async () => {
    await renderApp('/calendar?month=2027-03');
    await pressControl('Next month');
  });

  test('a visit to another tab keeps the page', async () => {
    await pressTab('Home');
    await pressTab('Calendar');
    expect(screen.getByTestId('day-2027-04-15')).toBeOnTheScreen();
  });

  test('the same link shows its month again', async () => {
    await pressTab('Home');
    await act(async () => router.navigate('/calendar?month=2027-03'));
    expect(screen.getByTestId('day-2027-03-15')).toBeOnTheScreen();
  });
});
