import { LaunchError } from '../../scripts/support/processes.js';
import { getPorts, PROJECT_ID } from '../stackConfig.js';

export const LOOPBACK_HOST = '127.0.0.1';

const BASE_APP_PORT = 8081;
const TEST_STACK_PORT_OFFSET = 20;
const MAX_PORT_OFFSET = 20000;

/** Tests and benchmarks use a running `npm run dev` instead of starting a stack of their own. */
export const shouldReuseDevStack = process.env.ROAMFOLD_REUSE_DEV === '1';

export function getDevPorts() {
  const offsetText = process.env.ROAMFOLD_PORT_OFFSET || '0';
  if (!/^\d+$/.test(offsetText) || Number(offsetText) > MAX_PORT_OFFSET) {
    throw new LaunchError(
      `ROAMFOLD_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, got "${offsetText}".`,
    );
  }
  return getPorts(BASE_APP_PORT + Number(offsetText));
}

export function getTestPorts() {
  return getPorts(getDevPorts().app + (shouldReuseDevStack ? 0 : TEST_STACK_PORT_OFFSET));
}

export function getAppUrl(ports) {
  return `http://localhost:${ports.app}`;
}

export function getFunctionUrl(ports, functionName) {
  return `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/us-central1/${functionName}`;
}

/** The variables that point the Admin SDK and the rules test library at a stack. */
export function getEmulatorVariables(ports, projectId = PROJECT_ID) {
  return {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
