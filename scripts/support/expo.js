import { resolvePath } from './paths.js';
import { LaunchError, runProcess } from './processes.js';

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

/** Writes a production-mode export of one platform, with source maps, to `outputDirectory`. */
export async function exportApp({ workspaceName, platform, outputDirectory, env }) {
  const args = ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler is not published for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  const exitCode = await runExpo(workspaceName, args, env);
  if (exitCode !== 0) {
    throw new LaunchError(`The ${platform} export of ${workspaceName}/ exited with ${exitCode}.`);
  }
}
