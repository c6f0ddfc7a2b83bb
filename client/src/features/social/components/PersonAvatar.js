import { Avatar } from '../../../components/Avatar';

export function PersonAvatar({ person: { id, displayName, avatarKey }, size }) {
  return <Avatar userId={id} name={displayName} avatarKey={avatarKey} size={size} />;
}
