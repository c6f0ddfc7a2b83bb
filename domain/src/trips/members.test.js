import { getColorIndex, MAX_MEMBER_COUNT } from './members.js';

test('a member keeps their own colour unless another member has it', () => {
  const ownIndex = getColorIndex('ana');
  const nextIndex = (ownIndex + 1) % MAX_MEMBER_COUNT;
  expect(getColorIndex('ana', [nextIndex])).toBe(ownIndex);
  expect(getColorIndex('ana', [ownIndex])).toBe(nextIndex);
});

test('the members of a full trip have distinct colours', () => {
  const usedIndexes = [];
  while (usedIndexes.length < MAX_MEMBER_COUNT) usedIndexes.push(getColorIndex('ana', usedIndexes));
  expect(new Set(usedIndexes)).toEqual(new Set(Array(MAX_MEMBER_COUNT).keys()));
});
