import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 180_000;

/** A failure whose message is the whole diagnosis, printed without a stack trace. */
export class LaunchError extends Error {}

const cleanups = [];
let exitPromise;

/** Cleanups run in reverse order of registration when the command ends, for whatever reason. */
export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

export function exitCommand(exitCode, message) {
  exitPromise ??= (async () => {
    if (message) console.error(message);
    while (cleanups.length > 0) {
      await Promise.resolve().then(cleanups.pop()).catch(console.error);
    }
    process.exit(exitCode);
  })();
  return exitPromise;
}

/** Runs a command's `main`, then the cleanups, and exits with the code that `main` returns. */
export async function runCommand(main) {
  const handleError = (error) =>
    exitCommand(1, error instanceof LaunchError ? error.message : error);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitCommand(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', handleError);
  await main().then((exitCode = 0) => exitCommand(exitCode), handleError);
}

/** Starts a child process that is interrupted and awaited when the command ends. */
export function startProcess(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const exitCodePromise = once(child, 'exit').then(([exitCode]) => exitCode ?? 1);
  registerCleanup(() => {
    child.kill('SIGINT');
    return exitCodePromise;
  });
  return { child, exitCodePromise };
}

/** Runs a child process to its end and returns its exit code. */
export function runProcess(command, args, options) {
  return startProcess(command, args, options).exitCodePromise;
}

export async function waitUntil(description, isConditionMet) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (Date.now() > deadline) {
      throw new LaunchError(`Timed out after ${STARTUP_TIMEOUT_MS} ms waiting for ${description}.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
