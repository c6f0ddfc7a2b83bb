import { startEmulators } from './emulators.js';
import { getTestPorts, shouldReuseDevStack } from './environment.js';
import { assertPortsFree, isPortListening } from './prerequisites.js';
import { LaunchError } from './processes.js';

/** Starts empty emulators beside the dev stack, or reuses the dev stack, and returns the ports. */
export async function startTestEmulators(options) {
  const ports = getTestPorts();
  if (!shouldReuseDevStack) {
    await assertPortsFree(ports);
    await startEmulators({ ports, ...options });
  } else if (!(await isPortListening(ports.firestore))) {
    throw new LaunchError(
      `ROAMFOLD_REUSE_DEV=1 needs \`npm run dev\`, but nothing listens on port ${ports.firestore}.`,
    );
  }
  return ports;
}
