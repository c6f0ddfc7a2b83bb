import { APPLE_RETURN_PATH, APPLE_WEB_STATE_PREFIX } from '@roamfold/domain/appleSignIn';
import { z } from 'zod/v3';

const MAX_FIELD_LENGTH = 4096;

const fieldSchema = z.string().max(MAX_FIELD_LENGTH);
const answerSchema = z
  .object({ code: fieldSchema, id_token: fieldSchema, error: fieldSchema })
  .partial()
  .extend({ state: fieldSchema });

/**
 * Forwards Apple's form post to one of two fixed app addresses. The values travel in the fragment,
 * which a browser sends to no server.
 */
export function relayAppleSignIn(request, response) {
  const { data: answer } = answerSchema.safeParse(request.body);
  const webAppUrl = process.env.WEB_APP_URL;
  const isWeb = answer?.state.startsWith(APPLE_WEB_STATE_PREFIX);
  if (request.method !== 'POST' || !answer || (isWeb && !webAppUrl)) {
    response.status(400).type('text').send('Start Apple sign-in from the Roamfold app.');
    return;
  }
  const appUrl = isWeb ? new URL(APPLE_RETURN_PATH, webAppUrl) : `roamfold://${APPLE_RETURN_PATH}`;
  response.set('Cache-Control', 'no-store');
  response.redirect(303, `${appUrl}#${new URLSearchParams(answer)}`);
}
