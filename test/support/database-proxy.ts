import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

type State = 'up' | 'down' | 'stalled';

/** Stands between a server and its database, on loopback. Give the server its `url`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: State = 'up';

  function forward(from: Socket, to: Socket) {
    sockets.add(from);
    from.setNoDelay().on('data', (bytes) => to.write(bytes));
    from.on('error', () => to.destroy());
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
    if (state === 'stalled') from.pause();
  }

  const proxy = createServer((client) => {
    if (state === 'down') return client.destroy();
    const database = connect(Number(port || 5432), hostname);
    forward(client, database);
    forward(database, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const enter = (next: State, act: (socket: Socket) => void) => () => {
    state = next;
    sockets.forEach(act);
  };
  const goDown = enter('down', (socket) => socket.destroy());
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${(proxy.address() as AddressInfo).port}` })
      .href,
    /** Breaks the open connections. New ones work. */
    cut: enter('up', (socket) => socket.destroy()),
    /** Silences the open connections, as a firewall that has forgotten them does. New ones work. */
    strand: enter('up', (socket) => socket.pause()),
    /** Breaks every connection, open or new, until `restore`. */
    goDown,
    /** Holds back the bytes of every connection, open or new, until `restore`. */
    stall: enter('stalled', (socket) => socket.pause()),
    restore: enter('up', (socket) => socket.resume()),
    close() {
      goDown();
      return once(proxy.close(), 'close');
    },
  };
}
