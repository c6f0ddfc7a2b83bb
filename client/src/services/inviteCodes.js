import { createInviteCode, INVITE_CODE_LENGTH } from '@roamfold/domain/invites';
import { getRandomBytes } from 'expo-crypto';

export function generateInviteCode() {
  return createInviteCode(getRandomBytes(INVITE_CODE_LENGTH));
}
