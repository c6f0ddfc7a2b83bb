export const DEFAULT_PACKING_CATEGORY = 'Other';

const KEYWORDS_BY_CATEGORY = {
  Documents: 'passport|visa|ticket|pass|insurance|licen[cs]e|id|card|cash|wallet|certificate',
  Clothes:
    'shirt|top|sock|shoe|boot|sandal|trainer|sneaker|jacket|(rain)?coat|jumper|sweater|fleece|' +
    'trouser|jean|short|dress|skirt|underwear|swim(suit|wear)|p[ay]jama|hat|cap|scarf|glove|belt',
  Toiletries:
    'tooth(brush|paste)|shampoo|conditioner|soap|deodorant|razor|sunscreen|cream|(hair)?brush',
  Electronics:
    'phone|charger|cable|adapt[eo]r|(head|ear)phone|camera|laptop|e-reader|power bank|batter(y|ie)',
  Health: 'medicine|medication|painkiller|pill|plaster|first.aid kit|repellent|vitamin|lens',
  Gear: 'bag|(back|day)pack|bottle|umbrella|towel|tent|torch|flashlight|(pad)?lock|sunglass|pillow',
};

/** The suggested categories, in display order. A category may also be any other text. */
export const PACKING_CATEGORIES = [...Object.keys(KEYWORDS_BY_CATEGORY), DEFAULT_PACKING_CATEGORY];

/** Returns the form in which two names or categories are compared. */
export function getPackingKey(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Classifies by the last word, which names the thing: a "camera bag" is a bag. */
export function suggestPackingCategory(name) {
  const isMatch = (category) =>
    new RegExp(`\\b(${KEYWORDS_BY_CATEGORY[category]})(e?s)?$`, 'i').test(name.trim());
  return Object.keys(KEYWORDS_BY_CATEGORY).find(isMatch) ?? DEFAULT_PACKING_CATEGORY;
}

/** Returns `[{ category, items }]`: suggested categories, then custom ones, then the default. */
export function groupPackingItems(items) {
  const createEntry = (category) => [getPackingKey(category), { category, items: [] }];
  const groups = new Map(PACKING_CATEGORIES.map(createEntry));
  const sortedItems = [...items].sort(
    (first, second) => first.position - second.position || (first.id < second.id ? -1 : 1),
  );
  const categories = new Set(items.map(({ category }) => category));
  const keysByCategory = new Map([...categories].map((name) => [name, getPackingKey(name)]));
  for (const item of sortedItems) {
    const key = keysByCategory.get(item.category);
    if (!groups.has(key)) groups.set(...createEntry(item.category));
    groups.get(key).items.push(item);
  }
  const isDefault = ({ category }) => category === DEFAULT_PACKING_CATEGORY;
  return [...groups.values()]
    .filter((group) => group.items.length > 0)
    .sort((first, second) => isDefault(first) - isDefault(second));
}
