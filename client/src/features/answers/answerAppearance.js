import { ANSWER_CHOICES, hasAnswers, tallyAnswers } from '@roamfold/domain/answers';

export const ANSWER_OPTIONS = [
  { choice: 'must', icon: 'star', tone: 'accent' },
  { choice: 'happy', icon: 'thumbs-up', tone: 'teal' },
  { choice: 'skip', icon: 'remove-circle', tone: 'neutral' },
].map((option) => ({ ...option, label: ANSWER_CHOICES[option.choice].label }));

/** "2 Must do, 1 Skip" for screen readers, or null without answers. */
export function describeTally(item, memberIds) {
  if (!hasAnswers(item, memberIds)) return null;
  const tally = tallyAnswers(item, memberIds);
  return ANSWER_OPTIONS.filter(({ choice }) => tally[choice].length > 0)
    .map(({ choice, label }) => `${tally[choice].length} ${label}`)
    .join(', ');
}
