/**
 * An expected failure with a stable reason code. `message` is for logs; the client maps `reason`
 * and `details` to the text that users see.
 */
export class ReasonError extends Error {
  constructor(reason, message = reason, details = {}) {
    super(message);
    this.name = 'ReasonError';
    this.reason = reason;
    this.details = details;
  }
}

/** Throws a ReasonError unless `condition` is truthy. */
export function assertCondition(condition, reason, message, details) {
  if (!condition) throw new ReasonError(reason, message, details);
}
