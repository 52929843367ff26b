import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { MIGRATIONS_DIRECTORY } from '../db/migrate';
import packageJson from '../package.json';

const packageDirectory = path.join(import.meta.dirname, '..');
const outputDirectory = path.join(packageDirectory, 'dist');

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: [path.join(packageDirectory, 'main.ts')],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Workspace packages are TypeScript source, so they are bundled. The others load from node_modules.
  external: Object.keys(packageJson.dependencies).filter(name => !name.startsWith('@pylon/')),
});
await cp(MIGRATIONS_DIRECTORY, path.join(outputDirectory, 'migrations'), { recursive: true });
