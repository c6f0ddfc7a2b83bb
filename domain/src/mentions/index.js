import { z } from 'zod/v3';
import { getHandleKey } from '../accounts/index.js';

const MAX_COMMENT_LENGTH = 1000;
const MAX_MENTION_COUNT = 20;

/** Stored text names a person as `<@uid>`, so that a rename or a deleted account shows in it. */
const STORED_MENTION_PATTERN = /<@([A-Za-z0-9][\w-]{0,127})>/g;

/** The prefix, a space, punctuation or an emoji, excludes an e-mail address and a link's path. */
const TYPED_MENTION_PATTERN = /(^|[\s([“‘"',;:!?\udc00-\udfff]|\ufe0f)@(\w+)/g;
const PARTIAL_MENTION_PATTERN = /(?:^|[\s([“‘"',;:!?\udc00-\udfff]|\ufe0f)@([^\s@]*)$/;

/** No typed mention is shorter, so encoding never takes a valid comment over the limit. */
const SHORTEST_MENTION = '@abc';

function countMentions(text) {
  return [...text.matchAll(STORED_MENTION_PATTERN), ...text.matchAll(TYPED_MENTION_PATTERN)].length;
}

/** A comment as typed or as stored. */
export const commentTextSchema = z
  .string()
  .trim()
  .min(1, 'Write a comment first.')
  .refine(
    (text) => text.replace(STORED_MENTION_PATTERN, SHORTEST_MENTION).length <= MAX_COMMENT_LENGTH,
    `A comment can have up to ${MAX_COMMENT_LENGTH.toLocaleString('en-US')} characters.`,
  )
  .refine(
    (text) => countMentions(text) <= MAX_MENTION_COUNT,
    `A comment can mention up to ${MAX_MENTION_COUNT} people.`,
  );

/** Returns the distinct handle keys that `typedText` mentions. */
export function listMentionedHandleKeys(typedText) {
  const matches = typedText.matchAll(TYPED_MENTION_PATTERN);
  return [...new Set(Array.from(matches, ([, , handle]) => getHandleKey(handle)))];
}

/** Converts the `@handle` of each of `people` (`{ userId, handle }`). Others stay plain text. */
export function encodeMentions(typedText, people) {
  return typedText.replace(TYPED_MENTION_PATTERN, (match, prefix, typedHandle) => {
    const person = people.find(
      ({ handle }) => handle && getHandleKey(handle) === getHandleKey(typedHandle),
    );
    return person ? `${prefix}<@${person.userId}>` : match;
  });
}

/** Replaces each stored mention with `@` and `getLabel(userId)`. */
export function decodeMentions(storedText, getLabel) {
  return storedText.replace(STORED_MENTION_PATTERN, (_match, userId) => `@${getLabel(userId)}`);
}

/** Splits stored text into `{ text }` and `{ userId }` segments. */
export function splitMentions(storedText) {
  return storedText
    .split(STORED_MENTION_PATTERN)
    .map((part, index) => (index % 2 === 1 ? { userId: part } : { text: part }))
    .filter(({ text }) => text !== '');
}

export function listMentionedUserIds(storedText) {
  return [...new Set(splitMentions(storedText).flatMap(({ userId }) => userId ?? []))];
}

/** Returns what follows the `@` of a mention that ends `textBeforeCursor`, or null. */
export function getMentionQuery(textBeforeCursor) {
  return PARTIAL_MENTION_PATTERN.exec(textBeforeCursor)?.[1] ?? null;
}
