import { getAppUrl } from '../launcher/environment.js';
import { findExecutable } from '../launcher/prerequisites.js';
import { LaunchError } from '../launcher/processes.js';

export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new LaunchError('Chromium is missing: install it, or set CHROMIUM_PATH.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

export function getContextOptions(ports) {
  return {
    baseURL: getAppUrl(ports),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
  };
}
