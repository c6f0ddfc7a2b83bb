import { resolvePath } from './environment.js';
import { runProcess } from './processes.js';

/** Runs the Expo CLI in a workspace, with no account or network, and returns its exit code. */
export function runExpo(workspaceName, args, env) {
  return runProcess(process.execPath, [resolvePath('node_modules/expo/bin/cli'), ...args], {
    cwd: resolvePath(workspaceName),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...env,
    },
  });
}
