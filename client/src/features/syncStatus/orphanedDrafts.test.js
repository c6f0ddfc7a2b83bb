import { selectOrphanedDraftKeys } from './orphanedDrafts';

const deviceValues = {
  'draft:listed': { kind: 'journal', params: { tripId: 'listed' } },
  'draft:deleted': { kind: 'journal', params: { tripId: 'deleted' } },
  'draft:template': { kind: 'template' },
  'draft:discarded': null,
};
const selectKeys = (listedTrips) =>
  selectOrphanedDraftKeys({ deviceValues, sync: { listedTrips, queues: {}, departures: {} } });

test('a journal draft is orphaned once the loaded trip list lacks its trip', () => {
  expect(selectKeys(null)).toEqual([]);
  expect(selectKeys({ listed: { id: 'listed' } })).toEqual(['draft:deleted']);
});
