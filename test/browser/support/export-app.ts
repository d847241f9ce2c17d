import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Exports the browser app for this run, unless WEB_APP names an earlier export or a running Metro. */
export default async function exportApp() {
  if (process.env.WEB_APP) return;
  const folder = await mkdtemp(join(tmpdir(), 'oddjobs-web-'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', folder],
    {
      cwd: new URL('../../../dev', import.meta.url),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: '',
        EXPO_PUBLIC_TILE_URL: '',
      },
    },
  );
  process.env.WEB_APP = folder;
  return () => rm(folder, { recursive: true });
}
