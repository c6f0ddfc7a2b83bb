import { isMatchingHead } from '@roamfold/domain/records';

const MIN_INCREMENTAL_RECORD_COUNT = 10;

const hasManyRecords = (records) => Object.keys(records).length >= MIN_INCREMENTAL_RECORD_COUNT;

/**
 * Listens to a collection that has a head. Once the device holds many of its records, it listens
 * only for those saved later.
 */
export function listenToIncrementalCollection(sourceGroup, query, knownRecords = {}) {
  let source;
  let isNarrowed;
  let hasMismatched = false;
  let records;

  function startQuery(baseRecords) {
    source?.stop();
    isNarrowed = hasManyRecords(baseRecords);
    if (!isNarrowed) {
      source = sourceGroup.startQuery(query, (value) => (records = value));
      return;
    }
    const lastSavedAt = Math.max(...Object.values(baseRecords).map(({ savedAt }) => savedAt));
    source = sourceGroup.startQuery(
      { ...query, where: [['savedAt', '>', lastSavedAt]] },
      (value) => (records = { ...baseRecords, ...value }),
    );
  }

  startQuery(knownRecords);

  return {
    getDocuments: () => records,
    /**
     * A deletion, a commit out of time order or a damaged cache shows as a mismatch with `head`.
     * The query then stays whole, so that further deletions do not read every record again.
     */
    restartOnMismatch(head) {
      if (!isNarrowed || isMatchingHead(head, Object.values(records))) return;
      hasMismatched = true;
      startQuery({});
    },
    narrowQuery() {
      if (!isNarrowed && !hasMismatched && hasManyRecords(records)) startQuery(records);
    },
  };
}
