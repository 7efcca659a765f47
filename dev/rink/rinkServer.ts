import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createSimulatedRink, readRinkMode, type RinkMode } from './simulatedRink';

/** Serves the simulated rink alone, on loopback. Port 0 takes a free port. */
export async function startRinkServer(options: { port?: number; mode?: RinkMode } = {}) {
  const rink = createSimulatedRink(options.mode ?? readRinkMode());
  const server = createServer(rink.handleRequest).listen(options.port ?? 0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    rink,
    port,
    feedUrl: `http://127.0.0.1:${port}/rink`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
