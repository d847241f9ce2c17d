import { fork } from 'node:child_process';

export default async function startServer() {
  const child = fork(new URL('serve.ts', import.meta.url), { execArgv: ['--import', 'tsx'] });
  const addresses = await new Promise((resolve, reject) => {
    child.once('message', resolve).once('exit', () => reject(new Error('The test server did not start')));
  });
  process.env.PHONE_TEST_SERVER = JSON.stringify(addresses);
  globalThis.phoneTestServer = child;
}
