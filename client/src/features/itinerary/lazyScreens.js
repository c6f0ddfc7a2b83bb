// One chunk: both show the item sheets, and code shared by two chunks loads at launch.
export { IdeasScreen } from '../ideas/screens/IdeasScreen';
export { ItineraryTab } from './screens/ItineraryTab';
