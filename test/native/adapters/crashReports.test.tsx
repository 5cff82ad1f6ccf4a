import { screen } from 'expo-router/testing-library';
import { EventEmitter, once } from 'node:events';
import http from 'node:http';

import { createSentryReporter } from '@/services/crashReports/sentryAdapter';

import { buildPayFields, buildRecords, US_LOCALE } from '../../support/builders';
import { pressControl, renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

const SECRETS = ['MMC-7654321', '412.75', 'chest pains'];
const serverEvents = new EventEmitter();
const defaultHandler = jest.fn();
let server;
let reporter;

/** Adapts Node's HTTP client, because React Native's `fetch` has no network under Jest. */
function fetchOverHttp(url, { method, body }) {
  return new Promise((resolve, reject) => {
    const handleResponse = (response) =>
      resolve({ status: response.resume().statusCode, headers: new Map() });
    http.request(url, { method, agent: false }, handleResponse).on('error', reject).end(body);
  });
}

/** An envelope has two header lines, and then the event. */
function parseEvent(envelope) {
  return JSON.parse(envelope.split('\n')[2]);
}

function createSensitiveError() {
  const error = new TypeError(`${SECRETS[0]} at ${SECRETS[1]}\n    at ${SECRETS[2]} (note.js:1:2)`);
  return Object.assign(error, { note: SECRETS[2], cause: new Error(SECRETS[0]) });
}

/** Runs `trigger` and returns the request that it causes. The response is left open. */
async function receiveReport(trigger) {
  const report = once(serverEvents, 'report');
  await trigger();
  return (await report)[0];
}

/** Waits until each request that this test has started gets a response or fails. */
async function waitForRequests() {
  await Promise.allSettled(fetch.mock.results.map(({ value }) => value));
}

beforeAll(async () => {
  global.fetch = jest.fn(fetchOverHttp);
  server = http.createServer(async (request, response) => {
    serverEvents.emit('report', { body: (await request.toArray()).join(''), response });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  ErrorUtils.setGlobalHandler(defaultHandler);
  reporter = createSentryReporter(`http://key@127.0.0.1:${server.address().port}/1`);
});

/** Node's sockets need these three functions, which `renderApp` fakes along with the timers. */
function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
}

beforeEach(installFakeTimers);

afterEach(() => serverEvents.removeAllListeners());

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test('an accepted report holds only the allow-listed fields', async () => {
  const { body, response } = await receiveReport(() =>
    reporter.captureException(createSensitiveError()),
  );
  response.end();
  const event = parseEvent(body);
  expect(Object.keys(event).sort()).toEqual([
    'contexts',
    'event_id',
    'exception',
    'level',
    'platform',
    'release',
    'sdk',
    'timestamp',
  ]);
  expect(event.exception.values[0].type).toBe('TypeError');
  expect(event.exception.values[0].stacktrace.frames).not.toEqual([]);
});

test.each([
  ['an Error', createSensitiveError()],
  ['a string', SECRETS.join(' ')],
  ['an object', { [SECRETS[0]]: SECRETS }],
])('the report of %s holds no user data', async (_name, error) => {
  const { body, response } = await receiveReport(() => reporter.captureException(error));
  response.end();
  expect(
    SECRETS.filter((secret) => body.replace(/"timestamp":[\d.]+/, '').includes(secret)),
  ).toEqual([]);
});

test('the crash screen returns to the app while the server stalls its report', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  // Formatting an amount for this language tag throws a RangeError while Home renders.
  const locale = { ...US_LOCALE, languageTag: 'not a tag' };
  const services = {
    ...createTestServices(buildRecords(buildPayFields())),
    localeSource: { getLocale: () => locale },
    crashReporter: reporter,
  };
  const { body, response } = await receiveReport(async () => {
    await renderApp('/', services);
    installFakeTimers();
  });
  locale.languageTag = 'en-US';
  await pressControl('Try again');
  consoleError.mockRestore();

  expect(body).toContain('RangeError');
  expect(response.closed).toBe(false);
  expect(screen.getByTestId('home-day')).toHaveTextContent('Day 10 of 28');
});

test('a fatal error reaches the default handler while the server stalls', async () => {
  const error = new RangeError();
  await receiveReport(() => ErrorUtils.getGlobalHandler()(error, true));
  jest.advanceTimersByTime(500);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test.each([
  ['refused', (response) => response.writeHead(403).end()],
  ['disconnected', (response) => response.destroy()],
])('a %s report is dropped, not sent again', async (_name, failResponse) => {
  const receivedTypes = [];
  serverEvents.on('report', ({ body, response }) => {
    receivedTypes.push(parseEvent(body).exception.values[0].type);
    failResponse(response);
  });
  // A retry could start on a timer or with the next report, so both get their chance.
  for (const error of [new SyntaxError(), new URIError()]) {
    await receiveReport(() => reporter.captureException(error));
    await waitForRequests();
    await jest.advanceTimersByTimeAsync(600_000);
    await waitForRequests();
  }
  expect(receivedTypes).toEqual(['SyntaxError', 'URIError']);
});

test('without a DSN, no error handler is installed', () => {
  ErrorUtils.setGlobalHandler(defaultHandler);
  createSentryReporter(undefined);
  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
