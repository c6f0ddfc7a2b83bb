import { z } from 'zod/v3';

export const INVITE_CODE_LENGTH = 8;
export const MAX_PENDING_INVITATION_COUNT = 40;

/** 32 symbols, so a byte maps to one without bias. It omits 0, O, 1 and I, which look alike. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export function createInviteCode(randomBytes) {
  return Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** Accepts a code in any letter case, with spaces or punctuation, or text that holds its link. */
export const inviteCodeSchema = z
  .string()
  .transform((text) => /\/join\/(\w+)/.exec(text)?.[1] ?? text)
  .transform((text) =>
    text
      .normalize('NFKC')
      .replace(/[^\p{L}\p{N}]/gu, '')
      .toUpperCase(),
  )
  .pipe(
    z
      .string()
      .length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`)
      .regex(
        new RegExp(`^[${ALPHABET}]*$`),
        'Check the code: it has only letters and digits, and never 0, 1, I or O.',
      ),
  );
