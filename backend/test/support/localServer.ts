import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface ReceivedRequest {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export async function startLocalServer(
  handleRequest: (request: ReceivedRequest, response: ServerResponse) => unknown,
) {
  const server = createServer((request, response) => {
    const { method, url, headers } = request;
    text(request).then(
      (body) => handleRequest({ method, url, headers, body }, response),
      () => response.destroy(),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

export function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

export function stallBody(response: ServerResponse) {
  response.writeHead(200, { 'content-type': 'application/json' }).write('{');
}
