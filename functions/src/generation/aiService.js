import { setTimeout as waitForDelay } from 'node:timers/promises';
import { assertCondition, ReasonError } from '@roamfold/domain/errors';
import { defineSecret, defineString } from 'firebase-functions/params';

const BUSY_STATUSES = [429, 503];
const MAX_ATTEMPT_COUNT = 3;

const baseUrlParameter = defineString('AI_BASE_URL', { default: '' });
const modelParameter = defineString('AI_MODEL', { default: '' });
export const aiApiKey = defineSecret('AI_API_KEY');

/** A client for the OpenAI-compatible chat completions protocol. */
export function createAiService({ baseUrl, model, getApiKey }) {
  function postRequest(messages, signal) {
    return fetch(`${baseUrl.replace(/\/+$/, '')}/chat/completions`, {
      method: 'POST',
      headers: { authorization: `Bearer ${getApiKey()}`, 'content-type': 'application/json' },
      body: JSON.stringify({ model, messages, response_format: { type: 'json_object' } }),
      signal,
    }).catch((error) => {
      throw new ReasonError('ai-unreachable', error.cause?.message ?? error.message);
    });
  }

  return {
    /** Resolves to `{ content, finishReason }`. `onResponse` runs for any HTTP response. */
    async completeChat(messages, { signal, onResponse }) {
      for (let attemptCount = 1; ; attemptCount += 1) {
        const response = await postRequest(messages, signal);
        onResponse();
        if (response.ok) {
          const [choice] = (await response.json()).choices;
          return { content: choice.message.content ?? '', finishReason: choice.finish_reason };
        }
        const message = `the AI service answered ${response.status}`;
        assertCondition(BUSY_STATUSES.includes(response.status), 'ai-failed', message);
        assertCondition(attemptCount < MAX_ATTEMPT_COUNT, 'ai-busy', message);
        const retryAfterSeconds = Number.parseFloat(response.headers.get('retry-after'));
        const delaySeconds = Number.isNaN(retryAfterSeconds) ? attemptCount : retryAfterSeconds;
        await waitForDelay(delaySeconds * 1000, undefined, { signal });
      }
    },
  };
}

/** Returns null when no service is configured. */
export function getConfiguredAiService() {
  const [baseUrl, model] = [baseUrlParameter.value(), modelParameter.value()];
  return baseUrl ? createAiService({ baseUrl, model, getApiKey: () => aiApiKey.value() }) : null;
}
