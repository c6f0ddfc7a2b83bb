import { openBrowserAsync } from 'expo-web-browser';

/** Opens an http or https `url` in the in-app browser, or in a new window on the web. */
export function openInAppBrowser(url) {
  return openBrowserAsync(url, { windowFeatures: { noopener: true, noreferrer: true } });
}
