export { previewDateChange } from './previewDateChange.js';
export {
  convertPlaceToLeg,
  createTripArguments,
  newTripFormSchema,
  STYLE_TAGS,
  suggestTripTitle,
  tripSettingsFormSchema,
} from './tripFormSchemas.js';
