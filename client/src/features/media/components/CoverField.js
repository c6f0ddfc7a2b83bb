import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { UploadBadge } from '../../../components/media/UploadBadge';
import { useSession } from '../../../store/SessionProvider';
import { radii, spacing } from '../../../styles/tokens';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';
import { useStagedPhoto } from '../hooks/useSinglePhoto';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { TripCover } from './TripCover';

/** Changes the trip's cover at once, also offline, whatever becomes of the form around it. */
export function CoverField({ trip }) {
  const { media } = useSession();
  const editor = useTripEditor(trip.id);
  const { pickPhoto, isBusy } = useStagedPhoto();

  function setCover(coverKey) {
    if (!attemptEdit(() => editor.runMutation('setTripCover', { coverKey }))) return;
    if (trip.coverKey) media.discardPhotos([trip.coverKey]);
    if (coverKey) media.enqueueUploads([coverKey]);
  }

  async function chooseCover(source) {
    const coverKey = await pickPhoto(source);
    if (coverKey) setCover(coverKey);
  }

  return (
    <Field label="Cover photo">
      <TripCover trip={trip} style={styles.cover}>
        {trip.coverKey && <UploadBadge mediaKey={trip.coverKey} photoName="the cover photo" />}
      </TripCover>
      <PhotoSourceButtons onSelect={chooseCover} isDisabled={isBusy}>
        {trip.coverKey && (
          <IconButton
            variant="secondary"
            icon="trash-outline"
            label="Remove cover photo"
            onPress={() => setCover(null)}
          />
        )}
      </PhotoSourceButtons>
    </Field>
  );
}

const styles = StyleSheet.create({
  cover: { height: 148, marginBottom: spacing.xs, borderRadius: radii.lg },
});
