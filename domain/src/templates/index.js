export { listNewTripMutations, listTemplateDayIds, removeTemplateCodes } from './applyTemplate.js';
export {
  buildTemplateContent,
  convertTripToTemplate,
  getSearchText,
  getTemplateTotals,
  pickTemplateContent,
  templateDraftSchema,
} from './templateContent.js';
export {
  convertTemplateToValues,
  convertValuesToTemplate,
  EDITOR_SCHEMAS,
  EMPTY_GUIDE_SECTION,
  listUnscheduledItems,
  templateFieldsSchema,
} from './templateForms.js';
export {
  listTemplateItems,
  MAX_GUIDE_SECTION_COUNT,
  MAX_SECTION_PHOTO_COUNT,
  MAX_TEMPLATE_COUNT,
  templateContentSchema,
  templateKindSchema,
  visibilitySchema,
} from './templateSchemas.js';
