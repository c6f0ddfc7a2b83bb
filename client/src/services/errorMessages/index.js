import { accountMessages } from './accounts';
import { commonMessages } from './common';
import { generationMessages } from './generation';
import { groupMessages } from './groups';
import { journeyMessages } from './journeys';
import { mediaMessages } from './media';
import { socialMessages } from './social';
import { templateMessages } from './templates';
import { tripMessages } from './trips';

/** Reason code to text, or to a function of the error's details. */
const MESSAGES = {
  ...commonMessages,
  ...tripMessages,
  ...groupMessages,
  ...journeyMessages,
  ...generationMessages,
  ...accountMessages,
  ...socialMessages,
  ...templateMessages,
  ...mediaMessages,
};

/** Returns the text that users see for `error`, never its technical message. */
export function getErrorMessage(error) {
  const message = MESSAGES[error?.reason] ?? 'Something went wrong. Please try again.';
  return typeof message === 'function' ? message(error.details ?? {}) : message;
}
