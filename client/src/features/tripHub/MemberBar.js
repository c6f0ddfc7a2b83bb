import { IconButton } from '../../components/Button';
import { Row } from '../../components/Stack';
import { PresenceAvatars } from '../presence/PresenceAvatars';
import { HUB_ACTIONS } from './hubActions';
import { useTripActions } from './useTripActions';

export function MemberBar({ trip, onJump }) {
  const actions = useTripActions(trip, HUB_ACTIONS);
  return (
    <Row>
      <PresenceAvatars trip={trip} onJump={onJump} />
      {actions.map((action) => (
        <IconButton key={action.label} variant="secondary" {...action} />
      ))}
    </Row>
  );
}
