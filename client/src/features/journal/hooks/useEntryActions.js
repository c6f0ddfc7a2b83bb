import { useNavigation } from '@react-navigation/native';
import { hasPosition } from '@roamfold/domain/geo';
import { getJournalKind } from '@roamfold/domain/journal';
import { openPlaceWithNotice } from '../../../components/externalApps';
import { showNotice } from '../../../components/Notice';
import { useSession } from '../../../store/SessionProvider';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';

/** Longer than the notice that offers Undo. */
const UNSENT_PHOTO_RETENTION_MS = 30_000;

/** Returns the `ActionMenu` actions of an entry. */
export function useEntryActions(tripId, entry) {
  const navigation = useNavigation();
  const { userId, context, media } = useSession();
  const editor = useTripEditor(tripId);
  const isAuthor = entry.authorId === userId;
  const kind = getJournalKind(entry.visibility);

  /** Activity holds no journal text, so Undo creates the entry again from this copy. */
  function deleteEntry() {
    if (!editor.deleteRecord(kind, entry)) return;
    const discardPhotos = () => media.discardPhotos(entry.photoKeys);
    const cancelDiscard = context.scope.setTimer(discardPhotos, UNSENT_PHOTO_RETENTION_MS);
    const restoreEntry = () =>
      attemptEdit(() => editor.createRecord(kind, entry)) && cancelDiscard();
    showNotice({ message: 'Entry deleted', action: { label: 'Undo', onPress: restoreEntry } });
  }

  return [
    isAuthor && {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('JournalComposer', { tripId, entryId: entry.id }),
    },
    isAuthor &&
      !kind.isPrivate && {
        label: 'Publish as a tip',
        icon: 'bulb-outline',
        onPress: () => navigation.navigate('Publish', { tripId, entryId: entry.id }),
      },
    hasPosition(entry) && {
      label: 'Show on the trip map',
      icon: 'map-outline',
      onPress: () => navigation.navigate('TripMap', { tripId, layer: 'journal', stopId: entry.id }),
    },
    entry.placeName && {
      label: 'Open in Maps',
      icon: 'navigate-outline',
      onPress: () => openPlaceWithNotice({ ...entry, name: entry.placeName }),
    },
    isAuthor && {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteEntry,
    },
  ];
}
