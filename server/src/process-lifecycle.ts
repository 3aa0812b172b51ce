import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

function closeGracefully(server: FastifyInstance): void {
  // close() ends only the connections that are idle at that moment; keep-alive would hold the others open.
  setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  void server.close();
}

/** Resolves to the origin. On SIGINT or SIGTERM, requests in progress have SHUTDOWN_TIMEOUT_MS to finish. */
export function listenUntilSignal(
  server: FastifyInstance,
  address: { host: string; port: number },
): Promise<string> {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => closeGracefully(server));
  return server.listen(address);
}

export function exitOnStartupError(error: Error): never {
  console.error(`The server did not start: ${error.message}`);
  process.exit(1);
}
