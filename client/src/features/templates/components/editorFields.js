import {
  createItemFormSchema,
  getItemFormValues,
  getPlaceDetail,
  itineraryItemSchema,
  MAX_DAY_ITEM_COUNT,
} from '@roamfold/domain/itinerary';
import {
  MAX_PACKING_ITEM_COUNT,
  PACKING_CATEGORIES,
  packingContentSchema,
} from '@roamfold/domain/packing';
import { listUnscheduledItems } from '@roamfold/domain/templates';
import { formatCount, joinDetails } from '@roamfold/domain/text';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Field } from '../../../components/form/Field';
import { ControlledField } from '../../../components/form/fields';
import { ItemFields } from '../../itinerary/components/ItemFields';
import { RouteInput } from '../../journeys/components/RouteInput';
import { PackingItemFields } from '../../packing/components/PackingItemFields';
import { formatPackingItem } from '../../packing/packingTexts';
import { ItemListEditor } from './ItemListEditor';

const ITINERARY_ITEM_TYPE = {
  schema: createItemFormSchema(itineraryItemSchema),
  getValues: getItemFormValues,
  describeItem: ({ title, time, placeName }) => ({
    title,
    subtitle: joinDetails(time, getPlaceDetail({ title, placeName })),
  }),
  Fields: ItemFields,
};

const PACKING_ITEM_TYPE = {
  schema: packingContentSchema,
  getValues: (item) => ({ name: '', category: PACKING_CATEGORIES.at(-1), quantity: 1, ...item }),
  describeItem: (item) => ({ title: formatPackingItem(item), subtitle: item.category }),
  Fields: PackingItemFields,
};

export function ItineraryFields({ control, header, footer }) {
  const stops = useWatch({ control, name: 'stops' });
  const [savedStops] = useState(stops);
  const { value: dayDocuments, onChange } = useController({ control, name: 'dayDocuments' }).field;
  const days = stops.flatMap((stop) => stop.dayIds.map((dayId) => ({ dayId, stop })));
  const unscheduledItems = listUnscheduledItems(
    dayDocuments,
    days.map(({ dayId }) => dayId),
  );
  const sections = days.map(({ dayId, stop }, index) => ({
    key: dayId,
    heading: `Day ${index + 1} · ${stop.destinationName}`,
    data: dayDocuments[dayId]?.items ?? [],
    context: { near: stop },
    onChange: (items) => onChange({ ...dayDocuments, [dayId]: { items } }),
  }));
  const routeFields = (
    <>
      {header}
      <ControlledField
        as={RouteInput}
        control={control}
        name="stops"
        label="Stops and days"
        savedStops={savedStops}
      />
      {unscheduledItems.length > 0 && (
        <Banner
          tone="accent"
          message={`Saving drops ${formatCount(unscheduledItems.length, 'item')} of the days you removed.`}
        />
      )}
    </>
  );
  return (
    <ItemListEditor
      sections={sections}
      itemType={ITINERARY_ITEM_TYPE}
      maxCount={MAX_DAY_ITEM_COUNT}
      header={routeFields}
      footer={footer}
    />
  );
}

export function PackingFields({ control, header, footer }) {
  const {
    field: { value: items, onChange },
    fieldState,
  } = useController({ control, name: 'items' });
  const section = {
    key: 'items',
    heading: 'Things to pack',
    data: items,
    context: { listItems: items },
    onChange,
  };
  return (
    <ItemListEditor
      sections={[section]}
      itemType={PACKING_ITEM_TYPE}
      maxCount={MAX_PACKING_ITEM_COUNT}
      header={header}
      footer={
        <>
          {fieldState.error && <Field error={fieldState.error.message} />}
          {footer}
        </>
      }
    />
  );
}
