import { joinDetails } from '@roamfold/domain/text';
import { formatDayWithDate } from '../../itinerary/dayNames';
import { usePackingEditor } from '../../packing/hooks/usePackingEditor';
import { formatPackingItem } from '../../packing/packingTexts';
import { useItineraryAddition } from '../../tripData/hooks/useItineraryAddition';
import { useItineraryDays } from '../../tripData/hooks/useTrip';
import { SuggestionPicker } from './SuggestionPicker';

export function ItineraryPreview({ tripId, result, ...pickerProps }) {
  const days = useItineraryDays(tripId);
  const addDays = useItineraryAddition(tripId);
  const groups = result.days.map(({ dayId, items }) => {
    const day = days.find(({ id }) => id === dayId);
    return { dayId, items, title: day ? formatDayWithDate(day) : 'A day that was removed' };
  });
  return (
    <SuggestionPicker
      groups={groups}
      describeItem={({ title, time, placeName }) => [title, joinDetails(time, placeName)]}
      onAccept={addDays}
      {...pickerProps}
    />
  );
}

export function PackingPreview({ tripId, result: { items }, ...pickerProps }) {
  const editor = usePackingEditor(tripId);
  const groups = [...new Set(items.map(({ category }) => category))].map((title) => ({
    title,
    items: items.filter(({ category }) => category === title),
  }));
  return (
    <SuggestionPicker
      groups={groups}
      describeItem={(item) => [formatPackingItem(item)]}
      onAccept={(selectedGroups, options) =>
        editor.addItems(
          selectedGroups.flatMap((group) => group.items),
          options,
        )
      }
      {...pickerProps}
    />
  );
}
