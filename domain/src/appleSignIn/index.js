/** The app path to which the relay function forwards Apple's answer. */
export const APPLE_RETURN_PATH = 'apple-sign-in';

/** A `state` with this prefix returns to the web app, any other to the phone app. */
export const APPLE_WEB_STATE_PREFIX = 'web-';
