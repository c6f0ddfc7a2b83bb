import { randomUUID } from 'node:crypto';

/** Adds an item per title. `titlesByDay[0]` holds the titles of day 1. */
export function addItineraryItems(account, tripId, titlesByDay) {
  const mutations = titlesByDay.flatMap((titles, dayIndex) =>
    titles.map((title) => ({
      name: 'createItineraryItem',
      args: { id: randomUUID(), dayId: `day-${dayIndex + 1}`, fields: { title } },
    })),
  );
  return account.pushMutations(tripId, mutations);
}

export function getDayTitles(page, dayNumber) {
  return page.getByTestId(`day-${dayNumber}-item`).getByTestId('item-title');
}

export async function getStoredDayTitles(api, tripId, dayNumber) {
  const day = await api.getDocument(`trips/${tripId}/days/day-${dayNumber}`);
  return day?.items.map(({ title }) => title) ?? [];
}

function getItemRow(page, title) {
  return page.getByTestId(/^day-\d+-item$/).filter({ has: page.getByText(title, { exact: true }) });
}

/** Drags the item `title` onto the item `targetTitle`. `page.mouse.up()` then drops it. */
export async function dragItem(page, title, targetTitle) {
  const handle = getItemRow(page, title).getByTestId('drag-handle');
  await handle.hover();
  const { x, y, width, height } = await getItemRow(page, targetTitle)
    .getByTestId('drag-handle')
    .boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 25 });
}
