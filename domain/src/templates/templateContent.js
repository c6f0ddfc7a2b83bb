import { z } from 'zod/v3';
import { getCountryName } from '../countries/index.js';
import { listDayLegs, MAX_DAY_ITEM_COUNT } from '../itinerary/index.js';
import { groupPackingItems } from '../packing/index.js';
import {
  createRedactor,
  limitRedactedLength,
  pickPublicItem,
  pickPublicLeg,
  postFieldsShape,
} from '../publishing/index.js';
import { sumDayCounts } from '../trips/index.js';
import { idSchema } from '../validation/index.js';
import { listTemplateItems } from './templateSchemas.js';

export const templateDraftSchema = z.object({ ...postFieldsShape, templateId: idSchema });

const SECTION_PICKERS = {
  itinerary: ({ dayNumber, items }, redactText, dayLegs) => ({
    type: 'day',
    dayNumber,
    destinationName: dayLegs[dayNumber - 1].destinationName,
    items: items.map((item) => pickPublicItem(item, redactText)),
  }),
  packing: ({ items }, redactText) => ({
    type: 'packing',
    items: items.map(({ name, category, quantity }) => ({
      name: redactText(name),
      category: redactText(category),
      quantity,
    })),
  }),
  guide: ({ heading, text, photos }, redactText) => ({
    type: 'guide',
    heading: redactText(heading),
    text: redactText(text),
    photos: photos.map(({ key }) => ({ key })),
  }),
};

/** The allowlist of every template, private or public: a field that it does not name is dropped. */
export function pickTemplateContent(
  { kind, title, legs, sections },
  redactCodes = createRedactor([]),
) {
  const redactText = limitRedactedLength(redactCodes);
  const publicLegs = legs.map((leg) => ({
    ...pickPublicLeg(leg, redactText),
    timezone: leg.timezone,
    transport: leg.transport ?? null,
    dayCount: leg.dayCount,
  }));
  const dayLegs = listDayLegs({ legs: publicLegs });
  return {
    kind,
    title: redactText(title),
    legs: publicLegs,
    sections: sections.map((section) => SECTION_PICKERS[kind](section, redactText, dayLegs)),
  };
}

export function createDaySections(dayIds, dayDocuments) {
  return dayIds
    .map((dayId, index) => ({
      dayNumber: index + 1,
      items: dayDocuments[dayId]?.items.slice(0, MAX_DAY_ITEM_COUNT) ?? [],
    }))
    .filter(({ items }) => items.length > 0);
}

export function createPackingSections(items) {
  return groupPackingItems(items.filter(({ scope }) => scope !== 'private'));
}

/** Returns the itinerary or the shared packing list of `trip`, from its `documents` by collection. */
export function convertTripToTemplate(trip, documents, { kind, title }) {
  const { days = {}, packingItems = {} } = documents;
  const body =
    kind === 'itinerary'
      ? { legs: trip.legs, sections: createDaySections(trip.dayIds, days) }
      : {
          legs: trip.legs.slice(0, 1),
          sections: createPackingSections(Object.values(packingItems)),
        };
  return pickTemplateContent({ kind, title, ...body });
}

/** A guide's `itemCount` is its number of sections. */
export function getTemplateTotals({ kind, legs, sections }) {
  return {
    dayCount: kind === 'itinerary' ? sumDayCounts(legs) : null,
    itemCount: kind === 'guide' ? sections.length : listTemplateItems({ sections }).length,
  };
}

/** The text that the Library searches: the title, every stop and its country. */
export function getSearchText({ title, legs }) {
  const names = legs.flatMap((leg) => [leg.destinationName, getCountryName(leg.countryCode)]);
  return [title, ...names].join(' ');
}

/** The builder of a template's post. Its snapshot holds all that "Use template" needs. */
export function buildTemplateContent({ source: { template }, redactText }) {
  const { kind, title, legs, sections } = pickTemplateContent(template, redactText);
  const { dayCount, itemCount } = getTemplateTotals(template);
  return {
    templateId: template.id,
    title,
    legs,
    dateLabel: null,
    dayCount,
    sections: [
      { type: 'template', kind, legs },
      ...(legs.length > 1 ? [{ type: 'route', legs, itemCount }] : []),
      ...sections,
    ],
  };
}
