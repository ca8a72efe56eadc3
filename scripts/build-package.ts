// Bundles the `cli` and the workspaces into the one file that the npm package runs.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const BUNDLE = manifest.bin['live-venue-crowd'];
const PACKAGE_FOLDER = /.*node_modules\/(@[^/]+\/)?[^/]+/;

const { metafile } = await build({
  entryPoints: ['apps/server/src/cli/main.ts'],
  outfile: BUNDLE,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  metafile: true,
  // The root's own dependencies: those with binaries beside them, and one under the LGPL.
  external: Object.keys(manifest.dependencies),
  banner: {
    js: [
      '#!/usr/bin/env node',
      "import { createRequire as requireFrom } from 'node:module';",
      'const require = requireFrom(import.meta.url);',
    ].join('\n'),
  },
});

const bundled = new Set(
  Object.keys(metafile.inputs).flatMap((file) => PACKAGE_FOLDER.exec(file)?.[0] ?? []),
);
const licences = [...bundled].sort().map((folder) => {
  const { name, license } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
  return `# ${name} (${license})\n\n${file ? readFileSync(join(folder, file), 'utf8') : ''}`;
});
writeFileSync(join(dirname(BUNDLE), 'BUNDLED-LICENSES.txt'), licences.join('\n\n'));
