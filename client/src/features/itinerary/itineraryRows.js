/**
 * Row heights by type at the default font scale. They are fixed so that every row's offset is known
 * without rendering it: day chips jump exactly, and remote edits cause no scroll jump.
 */
const ROW_HEIGHTS = { leg: 56, header: 60, booking: 58, item: 76, footer: 52 };

/** Flattens `days` into `{ key, type, day, item?, itemIndex?, entry?, height, offset }` rows. */
export function buildItineraryRows(days, fontScale = 1, bookingEntriesByDate = new Map()) {
  const rows = [];
  let offset = 0;
  function appendRow(row) {
    const height = Math.ceil(ROW_HEIGHTS[row.type] * fontScale);
    rows.push({ ...row, height, offset });
    offset += height;
  }
  const hasSeveralLegs = days[0].leg !== days.at(-1).leg;
  for (const day of days) {
    if (hasSeveralLegs && day.leg !== rows.at(-1)?.day.leg) {
      appendRow({ key: `leg:${day.leg.id}`, type: 'leg', day });
    }
    appendRow({ key: `header:${day.id}`, type: 'header', day });
    for (const entry of bookingEntriesByDate.get(day.date) ?? []) {
      appendRow({
        key: `${entry.role}:${entry.booking.id}:${day.id}`,
        type: 'booking',
        day,
        entry,
      });
    }
    day.items.forEach((item, itemIndex) =>
      appendRow({ key: item.id, type: 'item', day, item, itemIndex }),
    );
    appendRow({ key: `footer:${day.id}`, type: 'footer', day });
  }
  return rows;
}

/** Returns the row that contains the vertical `offset`. */
export function findRowAtOffset(rows, offset) {
  return rows.find((row) => row.offset + row.height > offset) ?? rows.at(-1);
}

/**
 * Returns the `{ targetDayId, afterItemId }` of the item at `sourceIndex` when it is dropped at
 * `targetIndex`, or null when its position is unchanged.
 */
export function getDropTarget(rows, sourceIndex, targetIndex) {
  const { day: sourceDay, itemIndex } = rows[sourceIndex];
  const precedingRows = rows
    .filter((_, index) => index !== sourceIndex)
    .slice(0, Math.max(targetIndex, 1));
  const targetDayId = precedingRows.at(-1).day.id;
  const previousItemRow = precedingRows.findLast(
    (row) => row.type === 'item' && row.day.id === targetDayId,
  );
  const afterItemId = previousItemRow?.item.id ?? null;
  const isUnchanged =
    targetDayId === sourceDay.id && afterItemId === (sourceDay.items[itemIndex - 1]?.id ?? null);
  return isUnchanged ? null : { targetDayId, afterItemId };
}

/** Returns the offset at which `nextRows` show what `previousRows` showed at `scrollOffset`. */
export function getAnchoredOffset(previousRows, nextRows, scrollOffset) {
  if (scrollOffset <= 0) return scrollOffset;
  const nextOffsets = new Map(nextRows.map((row) => [row.key, row.offset]));
  const firstIndex = previousRows.indexOf(findRowAtOffset(previousRows, scrollOffset));
  // Of the first two visible rows, the one that shifted less is not the one that was moved.
  const [shift = 0] = previousRows
    .slice(firstIndex)
    .filter((row) => nextOffsets.has(row.key))
    .slice(0, 2)
    .map((row) => nextOffsets.get(row.key) - row.offset)
    .sort((first, second) => Math.abs(first) - Math.abs(second));
  return scrollOffset + shift;
}
