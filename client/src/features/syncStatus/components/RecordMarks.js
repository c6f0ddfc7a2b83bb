import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSession } from '../../../store/SessionProvider';
import { createStyles, useTheme } from '../../../styles/theme';
import { selectQueueSummary } from '../../../sync/selectors';
import { ChangeHighlight } from '../../activity/components/ChangeHighlight';
import { selectPreviousVisitTime } from '../../activity/hooks/useTripVisit';
import { usePresentUserIds } from '../../presence/hooks/usePresence';
import { describeEditors } from '../../presence/presenceTexts';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useTripMembers } from '../../tripData/hooks/useTripMembers';

/** An edit that is on its way needs no mark: it would flicker on every tap. */
function useQueueStatus(tripId, recordId) {
  const isOnline = useIsOnline();
  return useSelector((state) => {
    const status = selectQueueSummary(state, tripId).recordStatuses.get(recordId);
    const isSending = isOnline && !state.sync.failingTripIds[tripId];
    return status === 'pending' && isSending ? undefined : status;
  });
}

/**
 * The last child of a record's card. Without changing its size, it shows who is editing the record,
 * another member's new change, and an edit that is waiting or was refused.
 */
export function RecordMarks({ tripId, record }) {
  const styles = useStyles();
  const { userId } = useSession();
  const editorIds = usePresentUserIds(tripId, 'recordId', record.id);
  const queueStatus = useQueueStatus(tripId, record.id);
  const isNewChange = useSelector(
    (state) =>
      record.updatedBy !== userId && record.savedAt > selectPreviousVisitTime(state, tripId),
  );
  if (!isNewChange && !queueStatus && editorIds.length === 0) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {isNewChange && <ChangeHighlight key={record.savedAt} tripId={tripId} record={record} />}
      <View style={styles.tags}>
        {editorIds.length > 0 && <EditorsTag tripId={tripId} editorIds={editorIds} />}
        {queueStatus === 'pending' && <StatusTag tone="accent" icon="time" label="Not sent yet" />}
        {queueStatus === 'rejected' && <RetryTag tripId={tripId} />}
      </View>
    </View>
  );
}

function EditorsTag({ tripId, editorIds }) {
  const editors = useTripMembers(useTrip(tripId), editorIds);
  const label = describeEditors(editors);
  return <Tag icon="pencil" label={label} color="onMember" backgroundColor={editors[0].color} />;
}

function RetryTag({ tripId }) {
  const navigation = useNavigation();
  return (
    <Touchable
      label="Not saved. Retry"
      hitSlop={14}
      onPress={() => navigation.navigate('ReviewChanges', { tripId })}
    >
      <StatusTag tone="danger" icon="refresh" label="Not saved · Retry" />
    </Touchable>
  );
}

function StatusTag({ tone, ...tagProps }) {
  const { colors, tones } = useTheme();
  const { background, foreground } = tones[tone];
  return <Tag {...tagProps} color={foreground} backgroundColor={colors[background]} />;
}

function Tag({ icon, label, color, backgroundColor }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Icon name={icon} size={10} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  overlay: { pointerEvents: 'box-none' },
  tags: {
    position: 'absolute',
    top: -6,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  tag: {
    maxWidth: 200,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
}));
