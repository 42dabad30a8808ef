import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * Serves respond(request) => { status, body } on a free loopback port. Set mock.override to a
 * response to send instead, or to 'hang' or 'reset'.
 */
export async function startStoreMock(respond) {
  const mock = { requests: [], override: null };
  const server = createServer(async (request, response) => {
    mock.requests.push(`${request.method} ${request.url}`);
    if (mock.override === 'hang') return;
    if (mock.override === 'reset') {
      request.socket.destroy();
      return;
    }
    const { status, body } = mock.override ?? (await respond(request));
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(mock, {
    url: `http://127.0.0.1:${server.address().port}`,
    reset: () => Object.assign(mock, { requests: [], override: null }),
    close: () => server.close().closeAllConnections(),
  });
}
