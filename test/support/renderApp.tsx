import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { AppProvider } from '@/store/AppProvider';
import { createRecordStorage } from '@/store/storage/recordStorage';

import { buildRecords } from './builders';
import { createTestServices } from './testServices';

export async function advanceTime(milliseconds = 100) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the real routes at `url`, with stand-ins for every service. */
export async function renderApp(url, services = createTestServices(buildRecords())) {
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>,
  });
  await advanceTime();
  await advanceTime();
  return services;
}

export function renderWithRecords(url, recordFields) {
  return renderApp(url, createTestServices(buildRecords(recordFields)));
}

export async function pressControl(name, role = 'button') {
  await act(async () => void fireEvent.press(screen.getByRole(role, { name })));
  await advanceTime();
}

export function getTab(name) {
  return within(screen.getByLabelText('Main')).getByRole(Platform.OS === 'ios' ? 'button' : 'tab', {
    name,
  });
}

export async function pressTab(name) {
  await act(async () => void fireEvent.press(getTab(name)));
  await advanceTime();
}

/** Opens the list of the ChoiceField `label`, picks `option` and waits for the sheet to close. */
export async function chooseOption(label, option) {
  await pressControl(new RegExp(`^${label}:`));
  await pressControl(option, 'radio');
  await advanceTime(300);
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

export async function resumeApp() {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
  await advanceTime();
}

export function readStoredRecords(services) {
  return createRecordStorage(services.repositories).getRecords();
}
