import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

/** Forwards TCP connections to PostgreSQL, so that a test can take it away from one replica without stopping it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, socket => {
    if (!isAvailable) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function startOutage() {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    startOutage,
    endOutage: () => (isAvailable = true),
    close() {
      startOutage();
      server.close();
    },
  };
}
