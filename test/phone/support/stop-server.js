import { once } from 'node:events';

export default async function stopServer() {
  globalThis.phoneTestServer.disconnect();
  await once(globalThis.phoneTestServer, 'exit');
}
