import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { PresenceAvatars } from '../../presence/components/PresenceAvatars';
import { TripShortcut } from '../../today/components/TripShortcut';
import { useTripActions } from '../hooks/useTripActions';
import { HUB_ACTIONS } from '../hubActions';

/** A solo trip has no members to show, so its shortcut takes their room. */
export function MemberBar({ trip, onJump }) {
  const actions = useTripActions(trip, HUB_ACTIONS);
  const isSolo = trip.type === 'solo';
  const needsMembers = !isSolo && trip.memberIds.length === 1;
  return (
    <Row>
      {isSolo ? (
        <TripShortcut isCompact trip={trip} style={styles.fill} />
      ) : (
        <PresenceAvatars trip={trip} onJump={onJump} />
      )}
      {actions.map((action) =>
        needsMembers && action.label === 'Invite' ? (
          <Button key={action.label} isCompact variant="secondary" {...action} />
        ) : (
          <IconButton key={action.label} variant="secondary" {...action} />
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
