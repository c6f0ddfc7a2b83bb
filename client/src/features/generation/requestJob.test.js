import { requestJob } from './requestJob.js';

function requestWithFailure(reason, jobId) {
  const backend = { call: () => Promise.reject({ reason }) };
  const getDocument = (path) =>
    path === 'trips/trip/aiJobs/stored'
      ? Promise.resolve({ status: 'pending' })
      : Promise.reject({ reason: 'permission-denied' });
  return requestJob({ backend, database: { getDocument } }, { tripId: 'trip', jobId });
}

test('a call that timed out succeeds only if it created the job', async () => {
  await expect(requestWithFailure('timeout', 'stored')).resolves.toBeUndefined();
  await expect(requestWithFailure('timeout', 'missing')).rejects.toEqual({ reason: 'timeout' });
});

test('a refusal is passed on', async () => {
  const reason = 'generation-limit';
  await expect(requestWithFailure(reason, 'stored')).rejects.toEqual({ reason });
});
