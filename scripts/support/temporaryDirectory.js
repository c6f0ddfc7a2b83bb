import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerCleanup } from './processes.js';

/** Creates a directory outside the repository that is removed when the command ends. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'roamfold-'));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
