import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';

/** Serves a web export on loopback. Every unknown path gets index.html, as in "/acupoints/22.05". */
export async function serveExport(directory: string, port: number): Promise<Server> {
  const server = createServer(sirv(directory, { single: true, ignores: false })).listen(
    port,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return server;
}
