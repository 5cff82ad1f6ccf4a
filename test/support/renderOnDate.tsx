import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildRecords } from './builders';
import { advanceTime, renderApp } from './renderApp';
import { createTestServices } from './testServices';

/** Renders `url` with the clock at noon of `date` in Chicago. */
export function renderOnDate(date, url, recordFields) {
  const services = createTestServices(buildRecords(recordFields));
  services.clock.now = Date.parse(`${date}T18:00:00Z`);
  return renderApp(url, services);
}

export async function pressTestId(testId) {
  await act(async () => void fireEvent.press(screen.getByTestId(testId)));
  await advanceTime();
}
