// One entry for both: Metro moves code that two lazy chunks share into the first download.
export { CoverArtwork } from './CoverArtwork';
export { FittedMap } from './FittedMap';
