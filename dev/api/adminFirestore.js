import { getDependencies } from '../../functions/src/platform/dependencies.js';
import { getEmulatorVariables } from '../launcher/environment.js';

/** Points this process's Admin SDK at a stack. A process can use only one stack. */
export function getAdminFirestore(ports) {
  Object.assign(process.env, getEmulatorVariables(ports));
  return getDependencies().firestore;
}
