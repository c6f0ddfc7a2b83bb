import { MAX_MEMBER_COUNT } from '@roamfold/domain/trips';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../styles/tokens';
import { PendingInvitations } from '../../invites/components/PendingInvitations';
import { usePresentUserIds } from '../../presence/hooks/usePresence';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useTripMembers } from '../../tripData/hooks/useTripMembers';
import { useMemberChanges } from '../hooks/useMemberChanges';

function Members({ tripId, navigation }) {
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const trip = useTrip(tripId);
  const members = useTripMembers(trip);
  const presentUserIds = usePresentUserIds(tripId, 'isPresent', true);
  const { pendingAction, removeMember, transferOwnership, leaveTrip } = useMemberChanges(trip);
  const [menuMember, setMenuMember] = useState(null);
  const isOwner = trip.ownerId === userId;

  function renderTrailing(member) {
    if (member.userId === trip.ownerId) return <Badge tone="accent" icon="key" label="Owner" />;
    return (
      isOwner && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Manage ${member.name}`}
          isDisabled={pendingAction !== null}
          onPress={() => setMenuMember(member)}
        />
      )
    );
  }

  return (
    <Screen
      title="Members"
      subtitle={`${members.length} of ${MAX_MEMBER_COUNT} · ${trip.title}`}
      isScrollable
      actions={
        <IconButton
          icon="person-add-outline"
          label="Invite people"
          onPress={() => navigation.navigate('Invite', { tripId }, { pop: true })}
        />
      }
    >
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="Changing members needs a connection." />
      )}
      <Card style={styles.list}>
        {members.map((member) => (
          <ListRow
            key={member.userId}
            leading={<Avatar {...member} isOnline={presentUserIds.includes(member.userId)} />}
            title={member.name}
            subtitle={member.userId === userId ? 'You' : member.handle && `@${member.handle}`}
            trailing={renderTrailing(member)}
          />
        ))}
      </Card>
      <PendingInvitations trip={trip} />
      {!isOwner && (
        <Button
          variant="danger"
          icon="exit-outline"
          label="Leave trip"
          isLoading={pendingAction === 'leaveTrip'}
          onPress={leaveTrip}
        />
      )}
      {isOwner && members.length > 1 && (
        <Text variant="meta" color="textMuted" align="center">
          To leave this trip, make someone else its owner first.
        </Text>
      )}
      {menuMember && (
        <ActionMenu
          title={menuMember.name}
          onClose={() => setMenuMember(null)}
          actions={[
            {
              label: 'Make owner',
              icon: 'key-outline',
              onPress: () => transferOwnership(menuMember),
            },
            {
              label: 'Remove from trip',
              icon: 'person-remove-outline',
              isDestructive: true,
              onPress: () => removeMember(menuMember),
            },
          ]}
        />
      )}
    </Screen>
  );
}

export const MembersScreen = createTripScreen('Members', Members);

const styles = StyleSheet.create({ list: { paddingVertical: spacing.sm } });
