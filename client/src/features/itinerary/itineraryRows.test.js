import { buildItineraryRows, getAnchoredOffset, getDropTarget } from './itineraryRows';

/** Each argument is a day, and each of its letters an item id. */
function buildRows(...dayLetters) {
  return buildItineraryRows(
    dayLetters.map((letters, index) => ({
      id: `day-${index + 1}`,
      items: [...letters].map((id) => ({ id })),
    })),
  );
}

function getOffset(rows, key) {
  return rows.find((row) => row.key === key).offset;
}

describe('getDropTarget', () => {
  // 0 header, 1 A, 2 B, 3 footer, 4 header, 5 C, 6 footer, 7 header, 8 footer
  const rows = buildRows('AB', 'C', '');

  test.each([
    ['below its neighbour', 1, 2, { targetDayId: 'day-1', afterItemId: 'B' }],
    ['above the first header', 2, 0, { targetDayId: 'day-1', afterItemId: null }],
    ['below the next header', 1, 4, { targetDayId: 'day-2', afterItemId: null }],
    ['below another footer', 1, 6, { targetDayId: 'day-2', afterItemId: 'C' }],
    ['above its own header', 5, 4, { targetDayId: 'day-1', afterItemId: 'B' }],
    ['into an empty day', 1, 8, { targetDayId: 'day-3', afterItemId: null }],
    ['below its own footer', 2, 3, null],
    ['at its own index', 1, 1, null],
  ])('an item dropped %s', (_name, sourceIndex, targetIndex, expectedTarget) => {
    expect(getDropTarget(rows, sourceIndex, targetIndex)).toEqual(expectedTarget);
  });
});

describe('getAnchoredOffset', () => {
  const rows = buildRows('AB', 'CDE', 'F');
  const scrollOffset = getOffset(rows, 'C') + 10;

  test.each([
    ['added above', buildRows('ABX', 'CDE', 'F')],
    ['deleted above', buildRows('A', 'CDE', 'F')],
    ['added below', buildRows('AB', 'CDE', 'FX')],
    ['moved away from the top of the screen', buildRows('AB', 'DE', 'FC')],
  ])('visible rows stay still when an item is %s', (_name, nextRows) => {
    expect(getOffset(nextRows, 'D') - getAnchoredOffset(rows, nextRows, scrollOffset)).toBe(
      getOffset(rows, 'D') - scrollOffset,
    );
  });
});
