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
  // 0 Ideas, 1 header, 2 A, 3 B, 4 footer, 5 header, 6 C, 7 footer, 8 header, 9 footer
  const rows = buildRows('AB', 'C', '');

  test.each([
    ['below its neighbour', 2, 3, { targetDayId: 'day-1', afterItemId: 'B' }],
    ['above the collapsed Ideas', 3, 0, { targetDayId: 'day-1', afterItemId: null }],
    ['below the next header', 2, 5, { targetDayId: 'day-2', afterItemId: null }],
    ['below another footer', 2, 7, { targetDayId: 'day-2', afterItemId: 'C' }],
    ['above its own header', 6, 5, { targetDayId: 'day-1', afterItemId: 'B' }],
    ['into an empty day', 2, 9, { targetDayId: 'day-3', afterItemId: null }],
    ['below its own footer', 3, 4, null],
    ['at its own index', 2, 2, null],
  ])('an item dropped %s', (_name, sourceIndex, targetIndex, expectedTarget) => {
    expect(getDropTarget(rows, sourceIndex, targetIndex)).toEqual(expectedTarget);
  });

  test('items move between expanded Ideas and days, but ideas are not reordered', () => {
    // 0 Ideas, 1 X, 2 Y, 3 footer, 4 header, 5 A, 6 footer
    const ideaRows = buildItineraryRows([{ id: 'day-1', items: [{ id: 'A' }] }], {
      ideas: [{ id: 'X' }, { id: 'Y' }],
    });
    expect(getDropTarget(ideaRows, 1, 5)).toEqual({ targetDayId: 'day-1', afterItemId: 'A' });
    expect(getDropTarget(ideaRows, 5, 2)).toEqual({ targetDayId: 'ideas', afterItemId: null });
    expect(getDropTarget(ideaRows, 1, 2)).toBeNull();
  });
});

test('one member’s plan lists what they are going to, with the numbers of the whole day', () => {
  const records = [
    { id: 'A', participantIds: ['ben'] },
    { id: 'B', participantIds: ['ana', 'ben'] },
    { id: 'C', participantIds: null },
  ];
  const rows = buildItineraryRows([{ id: 'day-1', date: '2027-06-01', items: records }], {
    bookingEntriesByDate: new Map([['2027-06-01', records.map((booking) => ({ booking }))]]),
    planMemberId: 'ana',
  });
  expect(rows.flatMap(({ entry }) => entry?.booking.id ?? [])).toEqual(['B', 'C']);
  expect(rows.flatMap(({ itemIndex }) => itemIndex ?? [])).toEqual([1, 2]);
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
