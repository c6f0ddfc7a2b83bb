/**
 * The app paths that shared links open. A pattern admits only characters that are safe in HTML.
 * The page reads no data, so it cannot reveal whether a code or a post exists.
 */
const LINK_KINDS = [
  {
    pattern: /^\/join\/([A-Z0-9]{8})$/,
    title: 'You’re invited on a trip',
    describe: (code) => `Open Roamfold to see the trip, or tap Join there and enter ${code}.`,
  },
  {
    pattern: /^\/posts\/([\w-]{1,128})$/,
    title: 'A journey worth a look',
    describe: () => 'Open Roamfold to read this post.',
  },
];

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; text-align: center;
    background: linear-gradient(#31557e, #28486d); color: #172c43; font: 16px/1.45 system-ui; }
  main { margin: 24px; padding: 28px; max-width: 320px; border-radius: 28px; background: #faf7f2; }
  h1 { margin: 4px 0; font-size: 26px; line-height: 1.2; }
  a { display: block; margin-top: 8px; padding: 14px; border-radius: 14px; color: inherit;
    font-weight: 600; text-decoration: none; }
  a:first-of-type { background: #ff9f1c; }`;

function renderPage({ title, description, links }) {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta property="og:site_name" content="Roamfold">
  <meta property="og:title" content="${title}">
  <meta property="og:description" content="${description}">
  <title>${title} · Roamfold</title>
  <style>${STYLE}</style>
  <main>
    <strong>Roamfold</strong>
    <h1>${title}</h1>
    <p>${description}</p>
    ${links.map(([label, url]) => `<a href="${encodeURI(url)}">${label}</a>`).join('')}
  </main>
</html>`;
}

/** Returns `{ status, html }`. `webAppUrl` is empty when the web build is not hosted. */
export function renderLinkPage(path, webAppUrl) {
  const kind = LINK_KINDS.find(({ pattern }) => pattern.test(path));
  if (!kind) {
    const description = 'Ask the sender to share it again.';
    const html = renderPage({ title: 'This link is incomplete', description, links: [] });
    return { status: 404, html };
  }
  const links = [['Open in the app', `roamfold:/${path}`]];
  if (webAppUrl) links.push(['Continue in the browser', new URL(path, webAppUrl).href]);
  const description = kind.describe(kind.pattern.exec(path)[1]);
  return { status: 200, html: renderPage({ title: kind.title, description, links }) };
}
