import { createServer, request } from 'node:http';
import { GATEWAY_PORT } from './ports.json';

/** Stands between the app and the proxy, since Detox can neither count requests nor cut a phone off. */
export function startGateway() {
  const gateway = {
    isOnline: true,
    paths: [] as string[],
    close: () => server.close().closeAllConnections(),
  };
  const server = createServer((asked, answer) => {
    const { url: path = '', method, headers } = asked;
    gateway.paths.push(path);
    if (!gateway.isOnline) return asked.socket.destroy();
    asked.pipe(
      request(process.env.TEST_PROXY_URL!, { path, method, headers }, (reply) =>
        reply.pipe(answer.writeHead(reply.statusCode!, reply.headers)),
      ),
    );
  }).listen(GATEWAY_PORT, '127.0.0.1');
  return gateway;
}
