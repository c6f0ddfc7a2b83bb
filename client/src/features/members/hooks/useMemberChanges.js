import { formatCount } from '@roamfold/domain/text';
import { useServerAction } from '../../../components/useServerAction';
import { generateInviteCode } from '../../../services/inviteCodes';
import { useSession } from '../../../store/SessionProvider';
import { selectQueueSummary } from '../../../sync/selectors';

/** The changes of membership, each after a confirmation. */
export function useMemberChanges({ id: tripId, journeyId, title }) {
  const { store } = useSession();
  const { runAction, pendingAction } = useServerAction();
  const journeyText = journeyId ? ' This applies to every part of the journey.' : '';

  function confirmChange({ action, input, successMessage, message, ...dialog }) {
    const confirmation = { ...dialog, message: message + journeyText };
    return runAction(action, { tripId, ...input }, { confirmation, successMessage });
  }

  function describeLeaving() {
    const { pendingCount } = selectQueueSummary(store.getState(), tripId);
    const warning = `You have ${formatCount(pendingCount, 'unsent change')}, which won’t be saved. `;
    return `${pendingCount > 0 ? warning : ''}What you added stays with the group. Coming back takes an invitation.`;
  }

  return {
    pendingAction,
    removeMember: ({ userId, name }) =>
      confirmChange({
        title: `Remove ${name}?`,
        message:
          'What they added stays. The invite code is replaced, so the old one stops working.',
        confirmLabel: 'Remove',
        action: 'removeMember',
        input: { userId, replacementCode: generateInviteCode() },
        successMessage: `${name} was removed`,
      }),
    transferOwnership: ({ userId, name }) =>
      confirmChange({
        title: `Make ${name} the owner?`,
        message: 'Only they will be able to remove members, publish the story and delete the trip.',
        confirmLabel: 'Transfer ownership',
        isDestructive: false,
        action: 'transferOwnership',
        input: { userId },
        successMessage: `${name} is now the owner`,
      }),
    leaveTrip: () =>
      confirmChange({
        title: 'Leave this trip?',
        message: describeLeaving(),
        confirmLabel: 'Leave',
        action: 'leaveTrip',
        successMessage: `You left “${title}”`,
      }),
  };
}
