import { useNavigation } from '@react-navigation/native';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useThread } from '../hooks/useThreads';
import { ThreadRow } from './ThreadRow';

/** The item sheet's section that opens the item's comments. */
export function ItemDiscussionLink({ tripId, item, onClose }) {
  const navigation = useNavigation();
  const { type } = useTrip(tripId);
  const thread = useThread(tripId, item.id);

  function openThread() {
    onClose();
    navigation.push('Discussion', { tripId, itemId: item.id });
  }

  return type === 'group' && <ThreadRow title="Comments" thread={thread} onPress={openThread} />;
}
