import { LaunchError } from '../../scripts/support/processes.js';
import { getAppUrl } from '../launcher/environment.js';
import { findExecutable } from '../launcher/prerequisites.js';

export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findExecutable('chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new LaunchError('Chromium is missing: install it, or set CHROMIUM_PATH.');
  }
  const loopbackOnly =
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';
  return { executablePath, args: ['--disable-gpu', '--disable-quic', loopbackOnly] };
}

export function getContextOptions(ports) {
  return {
    baseURL: getAppUrl(ports),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // A page that was reloaded offline has no address, and needs permission to reach loopback.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
  };
}
