import { getLaunchOptions } from '../dev/browser/browserOptions.js';
import { runCommand, runProcess } from '../dev/launcher/processes.js';
import { serveTestApp, startTestEmulators } from '../dev/launcher/testStack.js';

await runCommand(async () => {
  const env = { CHROMIUM_PATH: getLaunchOptions().executablePath };
  await startTestEmulators();
  await serveTestApp();
  return runProcess('playwright', ['test', ...process.argv.slice(2)], { env });
});
