import { describeSaveStatus } from './describeSaveStatus';

test.each([
  [{ isOnline: true, uploadCount: 0 }, 'Saved'],
  [{ isOnline: true, uploadCount: 2 }, 'Sending 2 photos…'],
  [{ isOnline: true, uploadCount: 1, hasUploadError: true }, '1 photo to send'],
  [{ isOnline: false, uploadCount: 2 }, '2 photos to send'],
])('with no pending edit, %j reads %j', (conditions, expectedText) => {
  const queueSummary = { pendingCount: 0, rejectedEntries: [] };
  expect(describeSaveStatus(queueSummary, conditions).text).toBe(expectedText);
});
