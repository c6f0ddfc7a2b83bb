import { z } from 'zod/v3';
import { displayNameSchema } from '../accounts/index.js';
import { listWords } from '../journal/index.js';
import { createOptionalTextSchema, idSchema } from '../validation/index.js';

export const MAX_BIO_LENGTH = 160;
export const MAX_FOLLOWING_COUNT = 5000;
export const MAX_PEOPLE_QUERY_LENGTH = 60;

const RANK_BOOST_MS = 12 * 60 * 60 * 1000;

export const REPORT_REASON_LABELS = {
  spam: 'Spam or a scam',
  harassment: 'Harassment or hate',
  explicit: 'Nudity or violence',
  privacy: 'Private information',
  impersonation: 'Impersonation',
  other: 'Something else',
};

export const reportFieldsSchema = z.object({
  reason: z.enum(Object.keys(REPORT_REASON_LABELS), { message: 'Choose a reason.' }),
  details: createOptionalTextSchema('The details', 1000),
});

export const profileFieldsSchema = z.object({
  displayName: displayNameSchema,
  bio: createOptionalTextSchema('A bio', MAX_BIO_LENGTH).transform((bio) => bio ?? ''),
  avatarKey: idSchema.nullable().default(null),
  shouldApproveFollowers: z.boolean().default(false),
});

/** Discover's sort value. Each doubling of the likes counts as much as being 12 hours newer. */
export function getPostRank(createdAt, likeCount) {
  return createdAt + Math.round(Math.log2(1 + Math.max(0, likeCount)) * RANK_BOOST_MS);
}

/** Discover's filter value: a town's with `destinationName`, otherwise its country's. */
export function getDestinationKey({ countryCode, destinationName }) {
  return `${countryCode ?? ''}/${listWords(destinationName ?? '').join('-')}`;
}

export function listDestinationKeys(legs) {
  const countries = legs.flatMap(({ countryCode }) => (countryCode ? { countryCode } : []));
  return [...new Set([...countries, ...legs].map(getDestinationKey))];
}

/** Returns every prefix of each word of the name and handle, and of the handle as one word. */
export function listPersonSearchTerms({ displayName, handle }) {
  const words = [...listWords(`${displayName} ${handle}`), listWords(handle).join('')];
  const listPrefixes = (characters) =>
    characters.map((_, index) => characters.slice(0, index + 1).join(''));
  return [...new Set(words.flatMap((word) => listPrefixes([...word])))];
}
