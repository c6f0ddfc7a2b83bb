import { hasAnswers } from '@roamfold/domain/answers';
import { IDEAS_DAY_ID } from '@roamfold/domain/itinerary';
import { hasParticipants, isParticipant } from '@roamfold/domain/participants';
import { dequal } from 'dequal/lite';

/**
 * Row heights by type at the default font scale. They are fixed so that every row's offset is known
 * without rendering it: day chips jump exactly, and remote edits cause no scroll jump.
 */
const ROW_HEIGHTS = {
  ideasHeader: 52,
  idea: 76,
  ideasFooter: 52,
  leg: 56,
  header: 60,
  booking: 58,
  item: 76,
  footer: 52,
};
const TALLY_HEIGHT = 26;
const PARTICIPANTS_HEIGHT = 18;

function getRowHeight({ type, item }, memberIds) {
  const tallyHeight = item && hasAnswers(item, memberIds) ? TALLY_HEIGHT : 0;
  const participantsHeight = item && hasParticipants(item) ? PARTICIPANTS_HEIGHT : 0;
  return ROW_HEIGHTS[type] + tallyHeight + participantsHeight;
}

/**
 * Flattens `days` into `{ key, type, day, item?, itemIndex?, entry?, height, offset }` rows. The
 * Ideas rows come first and scroll as part of the first day.
 *
 * @param [options.ideas] The ideas to list; without it the section is collapsed.
 * @param [options.planMemberId] Leaves out the items and bookings that this member is not going to.
 */
export function buildItineraryRows(days, options = {}) {
  const { fontScale = 1, bookingEntriesByDate, ideas, memberIds = [], planMemberId } = options;
  const isInPlan = (record) => !planMemberId || isParticipant(record, planMemberId);
  const rows = [];
  let offset = 0;
  function appendRow(row) {
    const height = Math.ceil(getRowHeight(row, memberIds) * fontScale);
    rows.push({ ...row, height, offset });
    offset += height;
  }

  appendRow({ key: 'header:ideas', type: 'ideasHeader', day: days[0] });
  if (ideas) {
    ideas.forEach((item) => appendRow({ key: item.id, type: 'idea', day: days[0], item }));
    appendRow({ key: 'footer:ideas', type: 'ideasFooter', day: days[0] });
  }

  const hasSeveralLegs = days[0].leg !== days.at(-1).leg;
  for (const [dayIndex, day] of days.entries()) {
    if (hasSeveralLegs && day.leg !== days[dayIndex - 1]?.leg) {
      appendRow({ key: `leg:${day.leg.id}`, type: 'leg', day });
    }
    const listedItemCount = day.items.filter(isInPlan).length;
    appendRow({ key: `header:${day.id}`, type: 'header', day, listedItemCount });
    for (const entry of bookingEntriesByDate?.get(day.date) ?? []) {
      const key = `${entry.role}:${entry.booking.id}:${day.id}`;
      if (isInPlan(entry.booking)) appendRow({ key, type: 'booking', day, entry });
    }
    for (const [itemIndex, item] of day.items.entries()) {
      if (isInPlan(item)) appendRow({ key: item.id, type: 'item', day, item, itemIndex });
    }
    appendRow({ key: `footer:${day.id}`, type: 'footer', day });
  }
  return rows;
}

/** Returns the row that contains the vertical `offset`. */
export function findRowAtOffset(rows, offset) {
  return rows.find((row) => row.offset + row.height > offset) ?? rows.at(-1);
}

/** Collapsed Ideas take no drop, so overshooting the top of the first day unschedules nothing. */
function getPositionAtIndex(otherRows, index) {
  const precedingRows = otherRows.slice(0, Math.max(index, 1));
  const ideasFooterIndex = otherRows.findIndex(({ type }) => type === 'ideasFooter');
  if (precedingRows.length - 1 <= ideasFooterIndex) {
    return { targetDayId: IDEAS_DAY_ID, afterItemId: null };
  }
  const targetDayId = precedingRows.at(-1).day.id;
  const previousItemRow = precedingRows.findLast(
    (row) => row.type === 'item' && row.day.id === targetDayId,
  );
  return { targetDayId, afterItemId: previousItemRow?.item.id ?? null };
}

/**
 * Returns the `{ targetDayId, afterItemId }` of the item at `sourceIndex` when it is dropped at
 * `targetIndex`, or null when its position is unchanged.
 */
export function getDropTarget(rows, sourceIndex, targetIndex) {
  const otherRows = rows.filter((_, index) => index !== sourceIndex);
  const target = getPositionAtIndex(otherRows, targetIndex);
  return dequal(target, getPositionAtIndex(otherRows, sourceIndex)) ? null : target;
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
