import { formatCount } from '@roamfold/domain/text';
import { shallowEqual, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/errorMessages';
import { useSession } from '../../../store/SessionProvider';
import { selectUploadError, selectUploadKeys } from '../../../sync/uploadState';

/** Reports uploads that are held up, since their badges may be far down a list. */
export function UnsentPhotosBanner({ style }) {
  const { media } = useSession();
  const isOnline = useIsOnline();
  const keys = useSelector(selectUploadKeys, shallowEqual);
  const error = useSelector(selectUploadError);
  if (keys.length === 0 || (isOnline && !error)) return null;
  return (
    <Banner
      tone="accent"
      icon="cloud-upload-outline"
      title={`${formatCount(keys.length, 'photo')} only on this device`}
      message={
        isOnline ? getErrorMessage(error) : 'Open Roamfold when you have signal to send them.'
      }
      action={isOnline && { label: 'Retry', onPress: () => media.retryUploads(keys) }}
      style={style}
    />
  );
}
