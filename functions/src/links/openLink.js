import { onRequest } from 'firebase-functions/https';
import { renderLinkPage } from './linkPage.js';

/** The optional WEB_APP_URL is the origin of the hosted web build. */
export const openLink = onRequest((request, response) => {
  const { status, html } = renderLinkPage(request.path, process.env.WEB_APP_URL);
  response.status(status).set('Cache-Control', 'public, max-age=3600').send(html);
});
