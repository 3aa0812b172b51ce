import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a TCP proxy to the server of `targetUrl`, through which a test can simulate an outage. */
export async function startDatabaseProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isReachable = true;

  const proxy = createServer((socket) => {
    if (!isReachable) return void socket.destroy();
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    databaseUrl: url.href,
    startOutage() {
      isReachable = false;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isReachable = true;
    },
  };
}
