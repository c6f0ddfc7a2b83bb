// One chunk: these screens share most of their code, and code shared by two chunks loads at launch.
export { JournalTab } from '../journal/JournalTab';
export { ComposerScreen as JournalComposer } from '../journal/screens/ComposerScreen';
export { EntryScreen as JournalEntry } from '../journal/screens/EntryScreen';
export { TodayScreen as Today } from '../today/TodayScreen';
export { TripMapScreen as TripMap } from '../tripMap/TripMapScreen';
export { DuplicateTripScreen as DuplicateTrip } from './screens/DuplicateTripScreen';
export { MemoriesScreen as Memories } from './screens/MemoriesScreen';
export { RecapScreen as Recap } from './screens/RecapScreen';
export { SearchScreen as TripSearch } from './screens/SearchScreen';
