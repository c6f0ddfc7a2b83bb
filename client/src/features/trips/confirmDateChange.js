import { formatCount } from '@roamfold/domain/text';
import { formatWeekdayDate } from '@roamfold/domain/time';
import { previewDateChange } from '@roamfold/domain/tripForms';
import { confirmAction, showDialog } from '../../components/Dialog';

function askWhetherToKeepItemDates(startDate) {
  return showDialog({
    title: 'Move the plan too?',
    message: `The trip now starts on ${formatWeekdayDate(startDate)}. Your plans can move with it, or stay on the dates they have now.`,
    actions: [
      { value: false, label: 'Move the plan' },
      { value: true, label: 'Keep its dates', variant: 'secondary' },
    ],
  });
}

async function confirmMergedItems({ leadingItemCount, trailingItemCount, dayCount }) {
  const moves = [
    [leadingItemCount, 1],
    [trailingItemCount, dayCount],
  ]
    .filter(([itemCount]) => itemCount > 0)
    .map(
      ([itemCount, dayNumber]) => `${formatCount(itemCount, 'item')} will move to Day ${dayNumber}`,
    );
  if (moves.length === 0) return true;
  return confirmAction({
    title: 'Shorten the trip?',
    message: `Some days with plans are being removed. ${moves.join(' and ')}. Nothing is deleted.`,
    confirmLabel: 'Shorten trip',
  });
}

/** Asks what new dates require. Resolves to `{ shouldKeepItemDates }`, or null when cancelled. */
export async function confirmDateChange(trip, days, { startDate, endDate }) {
  const { canKeepItemDates } = previewDateChange(trip, days, { startDate, endDate });
  const shouldKeepItemDates = canKeepItemDates && (await askWhetherToKeepItemDates(startDate));
  if (shouldKeepItemDates === null) return null;
  const preview = previewDateChange(trip, days, { startDate, endDate, shouldKeepItemDates });
  return (await confirmMergedItems(preview)) ? { shouldKeepItemDates } : null;
}
