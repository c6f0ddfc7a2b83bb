import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { createFakePlan } from './fakePlans.js';

const SLOW_DELAY_MS = 40_000;
const FAILURE_MODE_PATTERN = /fake:(slow|429|503|truncated|off-schema-once|off-schema)/;

function sendCompletion(response, content, finishReason = 'stop') {
  const choice = { message: { role: 'assistant', content }, finish_reason: finishReason };
  response.setHeader('content-type', 'application/json');
  response.end(JSON.stringify({ choices: [choice] }));
}

function answerRequest({ messages }, response) {
  const data = JSON.parse(messages[1].content);
  const plan = JSON.stringify(createFakePlan(data));
  const isRetry = messages.length > 2;
  const [, mode] = FAILURE_MODE_PATTERN.exec(data.wishes) ?? [];
  if (mode === 'slow') setTimeout(sendCompletion, SLOW_DELAY_MS, response, plan).unref();
  else if (Number(mode)) response.writeHead(Number(mode), { 'retry-after': '0' }).end();
  else if (mode === 'truncated') sendCompletion(response, plan.slice(0, 40), 'length');
  else if (mode === 'off-schema' || (mode && !isRetry)) sendCompletion(response, '{"days":[]}');
  else sendCompletion(response, plan);
}

/**
 * Serves the chat completions protocol on loopback. A request whose wishes contain `fake:MODE`
 * fails in that way, so concurrent users do not affect each other.
 */
export async function startFakeAiServer(port, onRequest) {
  const server = createServer(async (request, response) => {
    try {
      const body = await readJson(request);
      onRequest?.(body);
      answerRequest(body, response);
    } catch (error) {
      response.writeHead(400).end(error.message);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
