import { getAppUrl } from './environment.js';

/**
 * Values for the functions' `define*` parameters. The emulator prompts for any parameter that has
 * no value here, even one with a default, so every parameter must be listed.
 */
export function getFunctionParameters(ports) {
  return {
    AI_BASE_URL: process.env.AI_BASE_URL ?? `http://127.0.0.1:${ports.fakeAi}/v1`,
    AI_MODEL: process.env.AI_MODEL ?? 'fake',
    PUSH_MUTATIONS_MIN_INSTANCES: 0,
    WEB_APP_URL: getAppUrl(ports),
  };
}

/** The emulator asks Secret Manager for any secret that is empty here. */
export function getFunctionSecrets() {
  return { AI_API_KEY: process.env.AI_API_KEY || 'unused', APPLE_PRIVATE_KEY: 'unused' };
}
