const UNKNOWN_OUTCOME_REASONS = ['timeout', 'unreachable'];

/** Calls `startGeneration`. Also resolves if the response was lost but the job exists. */
export async function requestJob({ backend, database }, input) {
  try {
    await backend.call('startGeneration', input);
  } catch (error) {
    if (!UNKNOWN_OUTCOME_REASONS.includes(error.reason)) throw error;
    // The rules deny the read of a job that does not exist.
    const path = `trips/${input.tripId}/aiJobs/${input.jobId}`;
    if (!(await database.getDocument(path).catch(() => null))) throw error;
  }
}
