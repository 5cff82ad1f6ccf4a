import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, ScrollView, Switch, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { buildBackup } from '../support/builders';
import { modalPresenter } from '../support/nativeModal';
import { advanceTime, fillFields, pressControl, renderApp } from '../support/renderApp';
import { createTestServices, injectWriteFailures } from '../support/testServices';

const VALID_ROTATION = { 'Days on': '28', 'Days off': '14', 'First day on': '1/1/27' };

function renderOnboarding(services = createTestServices()) {
  return renderApp('/onboarding', services);
}

describe('a save with an error under a closed “More options”', () => {
  beforeEach(async () => {
    View.prototype.measureLayout.mockImplementationOnce((_ancestor, onSuccess) =>
      onSuccess(0, 640),
    );
    await renderOnboarding();
    await pressControl('More options');
    await fillFields({ ...VALID_ROTATION, 'I have worked this rotation since': '1/5/27' });
    await pressControl('More options');
    await pressControl('Save');
  });

  test('opens it', () => {
    expect(screen.getByText('This can’t be after the first day on.')).toBeVisible();
  });

  test('scrolls to the field', () => {
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 640 });
  });

  test('announces the error', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'I have worked this rotation since: This can’t be after the first day on.',
    );
  });

  test('clears the error when another field mends it', async () => {
    await fillFields({ 'First day on': '1/6/27' });
    expect(screen.queryByText('Check the marked fields.')).toBeNull();
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    injectWriteFailures(await renderOnboarding());
    await fillFields(VALID_ROTATION);
    await pressControl('Save');
  });

  test('the toast names storage', () => {
    expect(screen.getByText(/Free up some storage/)).toBeOnTheScreen();
  });

  test('editing the form clears the toast', async () => {
    await fillFields({ 'Days on': '21' });
    expect(screen.queryByText(/Couldn’t save/)).toBeNull();
  });
});

describe('an unexpected exception in a file task', () => {
  const error = new TypeError('Injected failure.');
  let services;
  beforeEach(async () => {
    services = await renderApp('/settings');
    services.files.saveFile = () => Promise.reject(error);
    await pressControl('Export all data');
  });

  test('does not blame storage', () => {
    expect(
      screen.getByText('Couldn’t export your data. Something went wrong. Try again.'),
    ).toBeOnTheScreen();
  });

  test('is reported', () => {
    expect(services.crashReporter.errors).toEqual([error]);
  });
});

test('a toast is placed above the keyboard', async () => {
  await useKeyboardState.withImplementation(
    (selector) => selector({ isVisible: true, height: 300 }),
    async () => {
      await renderOnboarding();
      expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
    },
  );
});

test('a number pad has a Done key', async () => {
  await renderOnboarding();
  expect(screen.getByLabelText('Days on')).toHaveProp('returnKeyType', 'done');
});

test('a switch is the platform’s', async () => {
  await renderApp('/settings');
  expect(screen.UNSAFE_getAllByType(Switch).map(({ props }) => props['aria-label'])).toContain(
    'US holidays',
  );
});

test('a change of month is announced', async () => {
  await renderApp('/calendar');
  await pressControl('Next month');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('February 2027');
});

if (Platform.OS === 'ios') {
  test('a dialog that iOS refuses while the picker closes is presented again', async () => {
    const { files } = await renderOnboarding();
    files.pickedText = JSON.stringify(buildBackup());
    modalPresenter.isBusy = true;
    await pressControl('Restore from backup');
    modalPresenter.isBusy = false;
    await advanceTime(1000);
    expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  });
}
