import { screen } from 'expo-router/testing-library';
import { EventEmitter, once } from 'node:events';
import http from 'node:http';

import { createSentryReporter } from '@/services/crashReports/sentryAdapter';

import { renderApp } from '../../support/renderApp';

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

function createSensitiveError() {
  const error = new TypeError(`${SECRETS[0]} at ${SECRETS[1]}\n    at ${SECRETS[2]} (note.js:1:2)`);
  return Object.assign(error, { note: SECRETS[2], cause: new Error(SECRETS[0]) });
}

/** Runs `trigger` and returns the request that it causes. The response is left open. */
async function receiveReport(trigger) {
  const report = once(serverEvents, 'report');
  trigger();
  return (await report)[0];
}

beforeAll(async () => {
  global.fetch = fetchOverHttp;
  server = http.createServer(async (request, response) => {
    serverEvents.emit('report', { body: (await request.toArray()).join(''), response });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  ErrorUtils.setGlobalHandler(defaultHandler);
  reporter = createSentryReporter(`http://key@127.0.0.1:${server.address().port}/1`);
});

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test('an accepted report holds only the allow-listed fields', async () => {
  const { body, response } = await receiveReport(() =>
    reporter.captureException(createSensitiveError()),
  );
  response.end();
  const event = JSON.parse(body.split('\n')[2]);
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

test('a stalled server does not delay a screen', async () => {
  const { response } = await receiveReport(() => reporter.captureException(new Error()));
  await renderApp('/');
  expect(screen.getByTestId('home-day')).toHaveTextContent('Day 10 of 28');
  expect(response.writableEnded).toBe(false);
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
  failResponse((await receiveReport(() => reporter.captureException(new SyntaxError()))).response);
  await jest.advanceTimersByTimeAsync(600_000);
  const { body, response } = await receiveReport(() => reporter.captureException(new URIError()));
  response.end();
  expect(body).toContain('URIError');
});

test('without a DSN, no error handler is installed', () => {
  ErrorUtils.setGlobalHandler(defaultHandler);
  createSentryReporter(undefined);
  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
