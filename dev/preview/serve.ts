import { parseArgs } from 'node:util';

import { readRinkMode } from '../rink/simulatedRink';
import { createViteConfig } from './viteConfig';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      host: { type: 'string', default: '127.0.0.1' },
      port: { type: 'string', default: '5173' },
    },
  });
  const { createServer } = await import('vite');
  const server = await createServer({
    ...(await createViteConfig('development', readRinkMode())),
    server: { host: values.host, port: Number(values.port) },
  });
  await server.listen();
  server.printUrls();
}

main();
