import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@roamfold/domain/text';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../components/Button';
import { showNotice } from '../../../components/Notice';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { selectQueueSummary } from '../../../sync/selectors';
import { useConflict, useConflictNotices } from '../hooks/useConflict';

/** Announces the trip's latest conflict once, and leads to the review screen while any is open. */
export function ReviewButton({ tripId }) {
  const navigation = useNavigation();
  const notices = useConflictNotices(tripId);
  const rejectedCount = useSelector(
    (state) => selectQueueSummary(state, tripId).rejectedEntries.length,
  );
  const changeCount = notices.length + rejectedCount;
  if (changeCount === 0) return null;
  return (
    <>
      {notices.length > 0 && <ConflictAnnouncer tripId={tripId} notice={notices[0]} />}
      <IconButton
        icon="alert-circle"
        color={rejectedCount > 0 ? 'danger' : 'accentText'}
        label={`Review ${formatCount(changeCount, 'change')}`}
        onPress={() => navigation.navigate('ReviewChanges', { tripId })}
      />
    </>
  );
}

function ConflictAnnouncer({ tripId, notice }) {
  const { message, isWinnerKnown, restoreOwnValue } = useConflict(tripId, notice);
  const [announcedAt, setAnnouncedAt] = useDeviceValue(`announcedConflict:${tripId}`);
  const shouldAnnounce = isWinnerKnown && notice.createdAt > announcedAt;
  const announceConflict = useEffectEvent(() => {
    setAnnouncedAt(notice.createdAt);
    showNotice({ message, action: { label: 'Restore mine', onPress: restoreOwnValue } });
  });
  useEffect(() => {
    if (shouldAnnounce) announceConflict();
  }, [shouldAnnounce]);
  return null;
}
