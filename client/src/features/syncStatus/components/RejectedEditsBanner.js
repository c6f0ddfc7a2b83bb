import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@roamfold/domain/text';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { selectRejectedEntries } from '../../../sync/selectors';
import { selectOrphanedDraftKeys } from '../orphanedDrafts';

export function RejectedEditsBanner({ style }) {
  const navigation = useNavigation();
  const rejectedCount = useSelector(
    (state) => selectRejectedEntries(state).length + selectOrphanedDraftKeys(state).length,
  );
  if (rejectedCount === 0) return null;
  return (
    <Banner
      tone="danger"
      message={`${formatCount(rejectedCount, 'change')} couldn’t be saved.`}
      action={{ label: 'Review', onPress: () => navigation.navigate('ReviewChanges') }}
      style={style}
    />
  );
}
