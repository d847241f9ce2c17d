import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { serverFile } from '../src/platform/server-file';

// Our own source, core included, goes in the bundle. The server's libraries load from node_modules.
await build({
  entryPoints: ['src/main.ts', 'src/commands/operator.ts'].map(serverFile),
  outdir: serverFile('dist'),
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@oddjobs/')),
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  logLevel: 'info',
});
