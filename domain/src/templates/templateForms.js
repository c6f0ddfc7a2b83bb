import { z } from 'zod/v3';
import { convertStopsToSchedule } from '../journeys/index.js';
import { convertPlaceToLeg } from '../tripForms/index.js';
import { createDaySections, createPackingSections } from './templateContent.js';
import {
  guideSectionsSchema,
  listTemplateItems,
  templateKindSchema,
  templateTitleSchema,
  visibilitySchema,
} from './templateSchemas.js';

export const templateFieldsSchema = z.object({
  kind: templateKindSchema,
  title: templateTitleSchema,
  visibility: visibilitySchema,
});

const createFormSchema = (shape) => templateFieldsSchema.extend(shape).passthrough();

/** Each item passes its own schema in its own form, so these check only the lists. */
export const EDITOR_SCHEMAS = {
  itinerary: createFormSchema({ stops: z.array(z.any()).min(1, 'Add your first stop.') }),
  packing: createFormSchema({ items: z.array(z.any()).min(1, 'Add something to pack.') }),
  guide: createFormSchema({ sections: guideSectionsSchema }),
};

export const EMPTY_GUIDE_SECTION = { heading: '', text: '', photos: [] };

export const getTemplateDayId = (dayNumber) => `day-${dayNumber}`;

/** Returns the editor's values, whose `destination` and `stops` are also those of New Trip. */
export function convertTemplateToValues({
  kind,
  title = '',
  visibility = 'private',
  legs = [],
  sections = [],
}) {
  let dayNumber = 0;
  const stops = legs.map(({ dayCount, ...leg }, index) => ({
    ...leg,
    id: `leg-${index + 1}`,
    dayIds: Array.from({ length: dayCount }, () => getTemplateDayId((dayNumber += 1))),
  }));
  const listSections = (sectionKind) => (kind === sectionKind ? sections : []);
  return {
    kind,
    title,
    visibility,
    destination: legs.length > 0 ? { ...legs[0], name: legs[0].destinationName } : null,
    stops,
    dayDocuments: Object.fromEntries(
      listSections('itinerary').map((day) => [
        getTemplateDayId(day.dayNumber),
        { items: day.items },
      ]),
    ),
    items: listTemplateItems({ sections: listSections('packing') }),
    sections: sections.length > 0 ? listSections('guide') : [EMPTY_GUIDE_SECTION],
  };
}

export function convertValuesToTemplate(values, defaultTimezone) {
  const { kind, title, destination, dayDocuments, items, sections } = values;
  if (kind === 'itinerary') {
    const { legs, dayIds } = convertStopsToSchedule(values);
    return { kind, title, legs, sections: createDaySections(dayIds, dayDocuments) };
  }
  const legs = destination ? [convertPlaceToLeg(destination, 1, defaultTimezone)] : [];
  const orderedItems = items.map((item, position) => ({ ...item, position }));
  return {
    kind,
    title,
    legs,
    sections: kind === 'guide' ? sections : createPackingSections(orderedItems),
  };
}

/** Returns the items of `dayDocuments` whose day is not among `dayIds`. */
export function listUnscheduledItems(dayDocuments, dayIds) {
  return Object.entries(dayDocuments).flatMap(([dayId, { items }]) =>
    dayIds.includes(dayId) ? [] : items,
  );
}
