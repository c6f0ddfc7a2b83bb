import { MAX_JOURNEY_PART_COUNT } from '@roamfold/domain/journeys';

export const journeyMessages = {
  'journey-continued': 'This journey has a next part already. Continue from its last one.',
  'journey-too-long': `A journey can have up to ${MAX_JOURNEY_PART_COUNT} parts.`,
  'journey-part-unavailable':
    'The journey’s other parts change too, and aren’t on this device yet. Try again when you’re online.',
  'unsent-changes': 'This needs a connection, and your latest changes to be saved first.',
};
