import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useSession } from '../../store/SessionProvider';
import { createStyles } from '../../styles/theme';
import { selectIsUploadQueued } from '../../sync/uploadState';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { showErrorNotice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';

/** Drawn over a photo until it is uploaded: waiting, its progress, or a retry button. */
export function UploadBadge({ mediaKey, photoName }) {
  const isQueued = useSelector((state) => selectIsUploadQueued(state, mediaKey));
  return isQueued ? <UploadStatus mediaKey={mediaKey} photoName={photoName} /> : null;
}

function UploadStatus({ mediaKey, photoName }) {
  const styles = useStyles();
  const { media, store } = useSession();
  const attempt = useSelector((state) => state.uploadAttempts[mediaKey]);

  async function retryUpload() {
    await media.retryUploads([mediaKey]);
    const error = store.getState().uploadAttempts[mediaKey]?.error;
    if (error) showErrorNotice(error);
  }

  if (attempt?.error) {
    return (
      <Touchable label={`Retry uploading ${photoName}`} onPress={retryUpload} style={styles.retry}>
        <Badge tone="danger" icon="refresh" label="Retry" />
      </Touchable>
    );
  }
  if (attempt) {
    return (
      <ProgressBar label={`Uploading ${photoName}`} value={attempt.progress} style={styles.bar} />
    );
  }
  return (
    <View accessible role="img" aria-label={`Waiting to upload ${photoName}`} style={styles.queued}>
      <Icon name="cloud-upload-outline" size={15} color="onImage" />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  retry: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    justifyContent: 'flex-end',
  },
  bar: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm, height: 5 },
  queued: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.imageScrim,
    pointerEvents: 'none',
  },
}));
