import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

import { LaunchError } from '../../scripts/support/processes.js';

/** Returns the path of the first of `names` that is on PATH, or undefined. */
export function findExecutable(...names) {
  const directories = process.env.PATH.split(path.delimiter);
  return names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((filePath) => existsSync(filePath));
}

export function assertEmulatorPrerequisites() {
  // macOS has a `java` stub on PATH even when no runtime is installed, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new LaunchError('Java is missing: install Java 17 or newer for the Firestore emulator.');
  }
  if (!findExecutable('firebase')) {
    throw new LaunchError('The Firebase CLI is missing: run `npm install -g firebase-tools@14`.');
  }
}

export async function isPortListening(port) {
  const socket = connect({ port, host: 'localhost' });
  const isListening = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isListening;
}

export async function assertPortsFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortListening(port)) {
      throw new LaunchError(
        `Port ${port} (${name}) is in use: free it, or add 100 to ROAMFOLD_PORT_OFFSET.`,
      );
    }
  }
}
