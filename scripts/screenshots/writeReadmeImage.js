import sharp from 'sharp';

import { openAppPage } from '../../dev/browser/appPages.js';
import { getContextOptions } from '../../dev/browser/browserOptions.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../dev/demoData/demoAccounts.js';
import { getTestPorts } from '../../dev/launcher/environment.js';
import { resolvePath } from '../support/paths.js';
import { CAPTURES } from './captures.js';
import { openScenario } from './openScenario.js';

const CAPTURE_NAMES = ['demo-Trips', 'demo-TripHub-itinerary', 'demo-JourneyOverview', 'demo-Feed'];
const CONTEXT_OPTIONS = { deviceScaleFactor: 1.5 };
const STYLE = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 4px; }
  img { width: 390px; border-radius: 20px; box-shadow: 0 0 0 2px #84909f55; }
`;

/** Opens the Lisbon trip as two other members, so that the image shows their presence. */
async function openMemberPages({ browser }) {
  for (const [name, dayId] of Object.entries({ leo: 'day-1', priya: 'day-2' })) {
    const context = await browser.newContext(getContextOptions(getTestPorts()));
    const account = { ...DEMO_ACCOUNTS[name], password: DEMO_PASSWORD };
    const page = await openAppPage(context, account, { path: `/trips/demo-lisbon?dayId=${dayId}` });
    await page.getByRole('tab', { name: 'Itinerary' }).waitFor();
  }
}

/** Writes four screens side by side to docs/screenshot.png. */
export async function writeReadmeImage(app) {
  await openMemberPages(app);
  const scenario = await openScenario(app, 'demo', CONTEXT_OPTIONS);
  let html = `<style>${STYLE}</style>`;
  for (const captureName of CAPTURE_NAMES) {
    await scenario.showCapture(CAPTURES.find(({ name }) => name === captureName));
    const image = await scenario.page.screenshot();
    html += `<img src="data:image/png;base64,${image.toString('base64')}">`;
  }
  const page = await scenario.page.context().newPage();
  await page.setContent(`<!doctype html>${html}`);
  await sharp(await page.screenshot({ fullPage: true, omitBackground: true }))
    .png({ palette: true })
    .toFile(resolvePath('docs/screenshot.png'));
  await scenario.close();
}
