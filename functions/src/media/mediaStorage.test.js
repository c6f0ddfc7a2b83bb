import { groupByCommit } from './mediaStorage.js';

test.each([
  [[], []],
  [[0, 0], [2]],
  [
    [1e6, 3e6, 1, 3e6],
    [2, 2],
  ],
  [
    [1, 5e6, 0],
    [1, 1, 1],
  ],
])('photos of %j bytes form groups of %j', (byteCounts, expectedSizes) => {
  const snapshots = byteCounts.map((byteCount) => new Map([['byteCount', byteCount]]));
  expect(groupByCommit(snapshots).map(({ length }) => length)).toEqual(expectedSizes);
});
