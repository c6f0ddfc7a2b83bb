import { formatCount } from '@roamfold/domain/text';
import { confirmAction } from '../../components/Dialog';
import { showNotice } from '../../components/Notice';
import { generateInviteCode } from '../../services/inviteCodes';
import { useSession } from '../../store/SessionProvider';
import { selectQueueSummary } from '../../sync/selectors';
import { useMembershipAction } from './useMembershipAction';

/** The changes of membership, each after a confirmation. */
export function useMemberChanges({ id: tripId, journeyId, title }) {
  const { store } = useSession();
  const { runAction, pendingAction } = useMembershipAction();
  const journeyText = journeyId ? ' This applies to every part of the journey.' : '';

  async function confirmChange({ action, input, successMessage, message, ...dialog }) {
    const isConfirmed = await confirmAction({ ...dialog, message: message + journeyText });
    if (isConfirmed && (await runAction(action, { tripId, ...input }))) {
      showNotice({ message: successMessage, tone: 'success' });
    }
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
        isDestructive: true,
        action: 'removeMember',
        input: { userId, replacementCode: generateInviteCode() },
        successMessage: `${name} was removed`,
      }),
    transferOwnership: ({ userId, name }) =>
      confirmChange({
        title: `Make ${name} the owner?`,
        message: 'Only they will be able to remove members, publish the story and delete the trip.',
        confirmLabel: 'Transfer ownership',
        action: 'transferOwnership',
        input: { userId },
        successMessage: `${name} is now the owner`,
      }),
    leaveTrip: () =>
      confirmChange({
        title: 'Leave this trip?',
        message: describeLeaving(),
        confirmLabel: 'Leave',
        isDestructive: true,
        action: 'leaveTrip',
        successMessage: `You left “${title}”`,
      }),
  };
}
