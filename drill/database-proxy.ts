import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

export interface DatabaseProxy {
  url: string;
  /** While cut, open connections are destroyed and new ones are refused. */
  setCut: (isCut: boolean) => void;
  close: () => void;
}

/** Relays connections to the database at `databaseUrl`, so that the drill can cut them. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };
  const sockets = new Set<Socket>();
  let isCut = false;

  const server = createServer({ noDelay: true }, (socket) => {
    if (isCut) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const credentials = `${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}`;
  return {
    url: `postgres://${credentials}@127.0.0.1:${(server.address() as AddressInfo).port}/${database}`,
    setCut(value) {
      isCut = value;
      if (isCut) for (const socket of sockets) socket.destroy();
    },
    close: () => void server.close(),
  };
}
