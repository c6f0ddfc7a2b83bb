import { MAX_MEMBER_COUNT } from '@roamfold/domain/trips';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { EmptyState, OfflineState } from '../../../components/States';
import { useAccount } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/errorMessages';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip, useTripRecords } from '../../tripData/hooks/useTrip';
import { InviteByHandle } from '../components/InviteByHandle';
import { InviteCodeCard } from '../components/InviteCodeCard';
import { PendingInvitations } from '../components/PendingInvitations';
import { useReplaceInviteCodeMutation } from '../invitesApi';

function Invite({ tripId, navigation }) {
  const trip = useTrip(tripId);
  const isOwner = trip.ownerId === useAccount().userId;
  const isOnline = useIsOnline();
  const [replaceCode, { error, isLoading, isSuccess }] = useReplaceInviteCodeMutation();
  const isOnServer = useSelector(({ sync }) => Boolean(sync.listedTrips?.[tripId]));
  const hasJournal = useTripRecords(tripId, 'journalEntries').length > 0;
  const memberCount = trip.memberIds.length;

  // A solo trip becomes a group trip with its first code, so there the owner asks for it.
  const shouldCreateCode =
    isOwner && isOnline && isOnServer && trip.type === 'group' && !trip.inviteCode;
  useEffect(() => {
    if (shouldCreateCode) replaceCode(tripId);
  }, [shouldCreateCode, replaceCode, tripId]);

  async function confirmReplacement() {
    const isConfirmed = await confirmAction({
      title: 'Make a new code?',
      message: 'The current code stops working. Everyone who has joined stays on the trip.',
      confirmLabel: 'Replace code',
    });
    if (isConfirmed) replaceCode(tripId);
  }

  return (
    <Screen title="Invite" subtitle={trip.title} isScrollable>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {memberCount >= MAX_MEMBER_COUNT && (
        <Banner tone="accent" message={getErrorMessage({ reason: 'trip-full' })} />
      )}
      {memberCount === 1 && hasJournal && (
        <Banner
          icon="eye-outline"
          message="Anyone who joins can read your journal, except entries marked “Only me”."
        />
      )}
      {isOnServer && memberCount < MAX_MEMBER_COUNT && <InviteByHandle trip={trip} />}
      {!trip.inviteCode && !isOwner && (
        <Banner message="Ask the trip’s owner for a code or link to share." />
      )}
      {!trip.inviteCode && isOwner && !isOnline && (
        <OfflineState message="Making an invite code needs a connection." />
      )}
      {!trip.inviteCode && isOwner && isOnline && (
        <EmptyState
          icon="people-outline"
          title="Plan it together"
          message="Friends join with a code, and you see each other’s changes live."
          action={{
            label: 'Create invite code',
            isLoading: isLoading || isSuccess,
            onPress: () => replaceCode(tripId),
          }}
        />
      )}
      {trip.inviteCode && (
        <>
          <InviteCodeCard trip={trip} />
          {isOwner && (
            <Button
              variant="plain"
              icon="refresh"
              label="Make a new code"
              isLoading={isLoading}
              onPress={confirmReplacement}
            />
          )}
        </>
      )}
      {isOnServer && <PendingInvitations trip={trip} />}
      <ListRow
        icon="people-outline"
        title="Members"
        subtitle={`${memberCount} of ${MAX_MEMBER_COUNT}`}
        hasChevron
        onPress={() => navigation.navigate('Members', { tripId }, { pop: true })}
      />
    </Screen>
  );
}

export const InviteScreen = createTripScreen('Invite', Invite);
