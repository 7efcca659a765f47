import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { z } from 'zod';

import { feedPassingSchema } from '../../src/core/feed/feedReply';
import { loadRinkConfig } from '../../src/core/rinkConfig';
import { parseOrThrow } from '../../src/models/parseOrThrow';
import type { Passing } from '../../src/models/Passing';
import { startSimulatedSkater } from './simulatedSkater';

const POLL_HOLD_MS = 10_000;

/** `automatic` starts a skater for each transponder that subscribes; `manual` sends what is posted. */
export type RinkMode = 'automatic' | 'manual';

export function readRinkMode(): RinkMode {
  return process.env.RINK_MODE === 'manual' ? 'manual' : 'automatic';
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
  response.end(JSON.stringify(body));
}

/** Serves the timing feed protocol. A cursor is an index into the log of passings. */
export function createSimulatedRink(mode: RinkMode) {
  const log: Passing[] = [];
  const heldPolls = new Set<() => void>();
  const skaterTransponderIds = new Set<string>();
  let isOffline = false;

  function addPassings(passings: Passing[]): void {
    log.push(...passings);
    heldPolls.forEach((replyIfReady) => replyIfReady());
  }

  function setOffline(value: boolean): void {
    isOffline = value;
    heldPolls.forEach((replyIfReady) => replyIfReady());
  }

  function sendPassings(response: ServerResponse, passings: Passing[]): void {
    if (isOffline) {
      sendJson(response, 503, { error: 'Simulated outage' });
    } else {
      sendJson(response, 200, { passings, cursor: String(log.length) });
    }
  }

  function holdPoll(response: ServerResponse, selectPassings: () => Passing[]): void {
    const timeout = setTimeout(sendReply, POLL_HOLD_MS);
    function releasePoll(): void {
      clearTimeout(timeout);
      heldPolls.delete(replyIfReady);
    }
    function sendReply(): void {
      releasePoll();
      sendPassings(response, selectPassings());
    }
    function replyIfReady(): void {
      if (isOffline || selectPassings().length > 0) {
        sendReply();
      }
    }
    heldPolls.add(replyIfReady);
    response.on('close', releasePoll);
    replyIfReady();
  }

  function handlePoll(query: URLSearchParams, response: ServerResponse): void {
    const transponderId = parseOrThrow(z.string(), query.get('transponderId'), 'transponderId');
    const isOwn = (passing: Passing) => passing.transponderId === transponderId;
    if (mode === 'automatic' && !skaterTransponderIds.has(transponderId)) {
      skaterTransponderIds.add(transponderId);
      startSimulatedSkater(transponderId, loadRinkConfig().layout, (passing) =>
        addPassings([passing]),
      );
    }
    if (query.has('cursor')) {
      holdPoll(response, () => log.slice(Number(query.get('cursor'))).filter(isOwn));
    } else {
      const sinceMs = Number(query.get('sinceMs') ?? Infinity);
      sendPassings(
        response,
        log.filter((passing) => isOwn(passing) && passing.timestampMs >= sinceMs),
      );
    }
  }

  async function routeRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
    const route = `${request.method} ${pathname}`;
    if (route === 'GET /rink/passings') {
      handlePoll(searchParams, response);
    } else if (route === 'POST /rink/passings') {
      addPassings(
        parseOrThrow(z.array(feedPassingSchema), await json(request), 'The request body'),
      );
      sendJson(response, 200, { passingCount: log.length });
    } else if (route === 'POST /rink/outage') {
      const schema = z.object({ isOffline: z.boolean() });
      setOffline(parseOrThrow(schema, await json(request), 'The request body').isOffline);
      sendJson(response, 200, { isOffline });
    } else {
      sendJson(response, 404, { error: `No route for ${route}` });
    }
  }

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    routeRequest(request, response).catch((error) =>
      sendJson(response, 400, { error: String(error) }),
    );
  }

  return { handleRequest, addPassings, setOffline };
}
