import { copyFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';

import { resolvePath, ROOT_DIRECTORY } from '../support/paths.js';
import { LaunchError, runProcess } from '../support/processes.js';

const NODE_VERSION = '22';
const PARAMETER_FILE_PATTERN = /^\.env(?!\.local$)/;

/** npm prunes a copy of the repository's lockfile, so a deployment installs the tested versions. */
async function writeLockfile(outputDirectory) {
  await copyFile(resolvePath('package-lock.json'), path.join(outputDirectory, 'package-lock.json'));
  const args = ['install', '--package-lock-only', '--offline', '--no-audit', '--loglevel=error'];
  const exitCode = await runProcess('npm', args, { cwd: outputDirectory });
  if (exitCode !== 0) throw new LaunchError(`npm in ${outputDirectory} exited with ${exitCode}.`);
}

/** A deployment uploads one directory, so domain/ is bundled and the rest is installed there. */
export async function buildFunctions(outputDirectory) {
  const manifest = JSON.parse(await readFile(resolvePath('functions/package.json'), 'utf8'));
  const { '@roamfold/domain': bundledDependency, ...dependencies } = manifest.dependencies;

  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['functions/index.js'],
    outdir: outputDirectory,
    external: Object.keys(dependencies),
    target: `node${NODE_VERSION}`,
    platform: 'node',
    format: 'esm',
    bundle: true,
    splitting: true,
    sourcemap: true,
    metafile: true,
  });
  const devSources = Object.keys(metafile.inputs).filter((source) => source.startsWith('dev/'));
  if (devSources.length > 0) {
    throw new LaunchError(`${outputDirectory} contains dev/ files: ${devSources.join(', ')}.`);
  }

  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify({ ...manifest, engines: { node: NODE_VERSION }, dependencies }, null, 2),
  );
  await writeLockfile(outputDirectory);
  for (const fileName of await readdir(resolvePath('functions'))) {
    if (!PARAMETER_FILE_PATTERN.test(fileName)) continue;
    await copyFile(resolvePath('functions', fileName), path.join(outputDirectory, fileName));
  }

  const loadedFunctions = await import(pathToFileURL(path.join(outputDirectory, manifest.main)));
  console.log(`${outputDirectory} loads and exports ${Object.keys(loadedFunctions).join(', ')}.`);
}
