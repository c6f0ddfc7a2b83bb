import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { resolvePath } from './paths.js';

const IGNORED_NAME_PATTERN = /^(node_modules|dist|\.expo)$|\.test\.js$/;

/** The inputs of a production export, relative to the repository. */
export const APP_SOURCE_PATHS = ['package-lock.json', 'client', 'domain'];

/** Lists the files at or under `rootPath`, without tests, dependencies and build output. */
export function listFiles(rootPath) {
  if (!statSync(rootPath).isDirectory()) return [rootPath];
  return readdirSync(rootPath)
    .filter((name) => !IGNORED_NAME_PATTERN.test(name))
    .flatMap((name) => listFiles(path.join(rootPath, name)));
}

/** Runs `build` unless `outputDirectory` was built from the current content of `sourcePaths`. */
export async function buildIfChanged({ sourcePaths, outputDirectory, build }) {
  const hash = createHash('sha256');
  for (const filePath of sourcePaths.flatMap((sourcePath) => listFiles(resolvePath(sourcePath)))) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  const stampPath = path.join(outputDirectory, `.sources-${hash.digest('hex')}`);
  if (existsSync(stampPath)) return;
  await build();
  await writeFile(stampPath, '');
}
