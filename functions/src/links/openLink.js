import { onRequest } from 'firebase-functions/https';
import { defineString } from 'firebase-functions/params';
import { renderLinkPage } from './linkPage.js';

const webAppUrl = defineString('WEB_APP_URL', {
  default: '',
  description: 'The origin of the hosted web build, if there is one.',
});

export const openLink = onRequest((request, response) => {
  const { status, html } = renderLinkPage(request.path, webAppUrl.value());
  response.status(status).set('Cache-Control', 'public, max-age=3600').send(html);
});
