export { ANSWER_CHOICES, answerMutations, MAX_ANSWER_REASON_LENGTH } from './answerMutations.js';
export { getAnswer, hasAnswers, sortBySupport, summarizeAnswers, tallyAnswers } from './tally.js';
