import { once } from 'node:events';
import { createServer } from 'node:http';
import { setImmediate } from 'node:timers/promises';

import XMLHttpRequest from 'xhr2';

import { createSamplePassing } from '../../../dev/scriptedSkater';
import { createHttpTimingFeed } from '../../../src/core/feed/httpTimingFeed';
import { createFakeClock } from '../../fakes/FakeClock';
import { createFakeNetwork } from '../../fakes/FakeSystemServices';
import { waitUntil } from '../../support/waitUntil';

const passing = createSamplePassing('finish', 1000);
const cleanups = [];

beforeAll(() => Object.assign(global, { XMLHttpRequest }));
afterEach(() => cleanups.splice(0).forEach((cleanUp) => cleanUp()));

function spyOnSend() {
  const send = jest.spyOn(XMLHttpRequest.prototype, 'send');
  cleanups.push(() => send.mockRestore());
  return send;
}

function replyWith(passings, cursor = 'c1') {
  return (response) => response.end(JSON.stringify({ passings, cursor }));
}

function replyWithStatus(status, headers = {}) {
  return (response) => response.writeHead(status, headers).end();
}

/** Answers the nth request with the nth handler, and holds any further request open. */
async function startFeed(...handlers) {
  const urls = [];
  const server = createServer((request, response) => {
    response.setHeader('Connection', 'close');
    handlers[urls.push(request.url) - 1]?.(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const closeServer = () => server.close().closeAllConnections();
  cleanups.push(closeServer);

  const clock = createFakeClock(0, () => setImmediate());
  const network = createFakeNetwork();
  const baseUrl = `http://127.0.0.1:${server.address().port}/rink/`;
  const feed = createHttpTimingFeed({ baseUrl, clock, network });
  const statuses = [];
  const passings = [];
  feed.subscribeToStatus((status) => statuses.push(status));

  function subscribe() {
    const unsubscribe = feed.subscribe('AB12345', (received) => passings.push(received));
    cleanups.unshift(unsubscribe);
    return unsubscribe;
  }
  return { feed, subscribe, closeServer, clock, network, urls, statuses, passings };
}

it('asks for a cursor, then polls from each cursor that it receives', async () => {
  const { subscribe, urls } = await startFeed(replyWith([], 'c 1&'), replyWith([passing], 'c2'));

  subscribe();
  await waitUntil(() => urls.length === 3);

  expect(urls).toEqual([
    '/rink/passings?transponderId=AB12345',
    '/rink/passings?transponderId=AB12345&cursor=c+1%26',
    '/rink/passings?transponderId=AB12345&cursor=c2',
  ]);
});

it('delivers the good records of a reply that holds a bad one', async () => {
  const { subscribe, passings } = await startFeed(
    replyWith([]),
    replyWith([{ loopId: 7 }, passing]),
  );

  subscribe();
  await waitUntil(() => passings.length > 0);

  expect(passings).toEqual([passing]);
});

it('fetches the passings since a timestamp', async () => {
  const { feed, urls } = await startFeed(replyWith([passing]));

  await expect(feed.fetchSince('AB12345', 500)).resolves.toEqual([passing]);
  expect(urls).toEqual(['/rink/passings?transponderId=AB12345&sinceMs=500']);
});

it('is offline when the connection is refused', async () => {
  const { subscribe, closeServer, statuses } = await startFeed();
  closeServer();

  subscribe();
  await waitUntil(() => statuses.length > 0);

  expect(statuses).toEqual(['offline']);
});

it('is offline after 15 s without a reply', async () => {
  const { subscribe, clock, urls, statuses } = await startFeed();
  subscribe();
  await waitUntil(() => urls.length === 1);

  await clock.advance(14_999);
  expect(statuses).toEqual([]);
  await clock.advance(1);
  expect(statuses).toEqual(['offline']);
});

it.each([
  ['status 500', replyWithStatus(500)],
  ['a body that is not JSON', (response) => response.end('<html>Log in to the Wi-Fi</html>')],
  ['a cut in mid-reply', (response) => response.write('{"passings": [', () => response.destroy())],
])('goes offline on %s, then reconnects without a cursor', async (_fault, handler) => {
  const { subscribe, clock, urls, statuses } = await startFeed(
    replyWith([]),
    handler,
    replyWith([]),
  );
  subscribe();
  await waitUntil(() => statuses.length === 2);

  await clock.advance(1000);
  await waitUntil(() => statuses.length === 3);

  expect(statuses).toEqual(['connected', 'offline', 'connected']);
  expect(urls[2]).toBe('/rink/passings?transponderId=AB12345');
});

it('waits for the Retry-After of status 429', async () => {
  const { subscribe, clock, statuses } = await startFeed(
    replyWithStatus(429, { 'Retry-After': '30' }),
  );
  const send = spyOnSend();
  subscribe();
  await waitUntil(() => statuses.length === 1);

  await clock.advance(29_999);
  expect(send).toHaveBeenCalledTimes(1);
  await clock.advance(1);
  expect(send).toHaveBeenCalledTimes(2);
});

it('refuses a reply above 5 MB before it has ended', async () => {
  const { feed } = await startFeed((response) => response.write(' '.repeat(5_000_001)));

  await expect(feed.fetchSince('AB12345', 0)).rejects.toThrow('exceeds 5000000 bytes');
});

it('polls at most every 500 ms when the server keeps repeating a passing', async () => {
  const { subscribe, clock, passings } = await startFeed(
    replyWith([]),
    replyWith([passing]),
    replyWith([passing]),
  );
  const send = spyOnSend();
  subscribe();
  await waitUntil(() => passings.length === 2);

  await clock.advance(499);
  expect(send).toHaveBeenCalledTimes(3);
  await clock.advance(1);
  expect(send).toHaveBeenCalledTimes(4);
});

it('leaves no request open when the network is reported lost during the subscription', async () => {
  const { subscribe, network } = await startFeed();
  network.subscribe = (listener) => {
    listener(false);
    return () => undefined;
  };
  const send = spyOnSend();
  const abort = jest.spyOn(XMLHttpRequest.prototype, 'abort');
  cleanups.push(() => abort.mockRestore());

  subscribe();

  expect(abort.mock.contexts).toEqual(send.mock.contexts);
});

it('is offline as soon as the network is lost', async () => {
  const { subscribe, network, urls, statuses } = await startFeed(replyWith([]));
  subscribe();
  await waitUntil(() => urls.length === 2);

  network.setConnected(false);

  expect(statuses).toEqual(['connected', 'offline']);
});

it('retries at once when the network returns', async () => {
  const { subscribe, network, statuses } = await startFeed(replyWithStatus(500), replyWith([]));
  subscribe();
  await waitUntil(() => statuses.length === 1);

  network.setConnected(true);
  await waitUntil(() => statuses.length === 2);

  expect(statuses).toEqual(['offline', 'connected']);
});

it('sends no request after the subscription ends', async () => {
  const { subscribe, clock, statuses } = await startFeed(replyWithStatus(500));
  const unsubscribe = subscribe();
  await waitUntil(() => statuses.length === 1);
  const send = spyOnSend();

  unsubscribe();
  await clock.advance(60_000);

  expect(send).not.toHaveBeenCalled();
});
