import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { createDatabaseIfMissing } from './databases';
import { DEMO_PASSWORD, demoOperator, signIns } from './demo/neighbourhood';
import { startDevServer } from './dev-server';
import { devDatabaseUrl, devPort } from './environment';

const { app } = parseArgs({ options: { app: { type: 'string' } } }).values;
const appPort = process.env.APP_PORT || '8081';
const lan = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal);
const serverUrl = `http://${app === 'phone' && lan ? lan.address : '127.0.0.1'}:${devPort}`;

function startExpo(workspace: string, flags: string[], settings: Record<string, string> = {}) {
  const cli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  return spawn(process.execPath, [cli, 'start', '--port', appPort, ...flags], {
    cwd: new URL(`../../${workspace}`, import.meta.url),
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: serverUrl,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...settings,
    },
    stdio: 'inherit',
  });
}

await createDatabaseIfMissing(devDatabaseUrl).catch((error: unknown) => {
  console.error((error as Error).message);
  process.exit(1);
});
const server = await startDevServer(devDatabaseUrl, {
  host: app === 'phone' ? '0.0.0.0' : '127.0.0.1',
  port: devPort,
});

const expo =
  app &&
  (app === 'phone'
    ? startExpo('app', ['--lan'])
    : startExpo('dev', ['--web', '--localhost'], { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' }));

const shutdown = closeWithGrace({ delay: 5000 }, async ({ err }) => {
  if (err) console.error(err);
  if (expo) expo.kill();
  await server.http.close();
});
if (expo) expo.on('exit', () => expo.killed || shutdown.close());

console.log(`
Odd Jobs is running, with demo data. Ctrl-C stops it.
${app === 'browser' ? `\n  Open the app   http://localhost:${appPort}   (each tab has its own sign-in)` : ''}
  Back office    http://127.0.0.1:${devPort}/backoffice
  API            ${serverUrl}/openapi.json

Demo sign-ins, all with the password "${DEMO_PASSWORD}":
${signIns.map(({ email, role }) => `  ${email.padEnd(24)}${role}`).join('\n')}
  ${demoOperator.email.padEnd(24)}operator, in the back office
`);
