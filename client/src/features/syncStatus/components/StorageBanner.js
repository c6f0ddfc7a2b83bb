import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { selectHasStorageFailure } from '../../../sync/selectors';

export function StorageBanner({ style }) {
  if (!useSelector(selectHasStorageFailure)) return null;
  return (
    <Banner
      tone="danger"
      message="This device’s storage is full or failing. Keep Roamfold open until your changes are saved."
      style={style}
    />
  );
}
