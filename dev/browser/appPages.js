/** Runs in the page. Only a tab's first load signs in, so a reload uses the app's persistence. */
function injectLaunchOptions({ credentials, isPanelHidden }) {
  if (!location.protocol.startsWith('http')) return;
  const isFirstLoad = !sessionStorage.getItem('hasLoaded');
  sessionStorage.setItem('hasLoaded', 'true');
  globalThis.roamfoldLaunchOptions = {
    ...globalThis.roamfoldLaunchOptions,
    isPanelHidden,
    credentials: isFirstLoad && credentials,
  };
}

/** Opens the dev entry in a new tab of `context`, signed in as `account` unless that is null. */
export async function openAppPage(context, account, { path = '/', isPanelHidden = true } = {}) {
  const page = await context.newPage();
  const credentials = account && { email: account.email, password: account.password };
  await page.addInitScript(injectLaunchOptions, { credentials, isPanelHidden });
  await page.goto(path, { timeout: 180_000 });
  return page;
}

/**
 * Disconnects or reconnects the page's browser context. The app's own files stay available, as
 * they are on a phone, so that the page can be reloaded offline.
 */
export async function setPageOffline(page, isOffline) {
  const context = page.context();
  const appFilePattern = `${new URL(page.url()).origin}/**`;
  if (isOffline) {
    await context.route(appFilePattern, async (route) => {
      const response = await fetch(route.request().url());
      const body = Buffer.from(await response.arrayBuffer());
      const contentType = response.headers.get('content-type');
      await route.fulfill({ status: response.status, contentType, body });
    });
  }
  await context.setOffline(isOffline);
  // A request in flight goes on to the network, so its handler's late answer must be ignored.
  if (!isOffline) await context.unrouteAll({ behavior: 'ignoreErrors' });
}
