import { getLaunchOptions } from '../dev/browser/browserOptions.js';
import { serveTestApp, startTestEmulators } from '../dev/launcher/testStack.js';
import { runCommand, runProcess } from './support/processes.js';

await runCommand(async () => {
  const env = { CHROMIUM_PATH: getLaunchOptions().executablePath };
  await startTestEmulators();
  await serveTestApp();
  return runProcess('playwright', ['test', ...process.argv.slice(2)], { env });
});
