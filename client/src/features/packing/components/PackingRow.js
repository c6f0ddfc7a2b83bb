import { isPackedForUser } from '@roamfold/domain/packing';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { createStyles } from '../../../styles/theme';
import { RecordMarks } from '../../syncStatus/components/RecordMarks';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useTripMember } from '../../tripData/hooks/useTripMembers';
import { usePackingEditor } from '../hooks/usePackingEditor';
import { usePackingItem } from '../hooks/usePackingItems';
import { describeItemStatus, getNamedUserId } from '../packingTexts';

const SCOPE_ICONS = { everyone: 'people-outline', private: 'lock-closed-outline' };

function ItemControls({ tripId, item, onEdit }) {
  const styles = useStyles();
  const { userId } = useAccount();
  const trip = useTrip(tripId);
  const editor = usePackingEditor(tripId);
  const person = useTripMember(trip, getNamedUserId(item, trip));
  const personName = person?.userId === userId ? 'you' : person?.name;
  const status = trip.type === 'group' && describeItemStatus(item, trip, personName);
  const quantityText = item.quantity > 1 && `×${item.quantity}`;
  const isPacked = isPackedForUser(item, userId);

  return (
    <>
      <Checkbox
        label={[item.name, quantityText, status].filter(Boolean).join(', ')}
        isChecked={isPacked}
        onChange={(isChecked) => editor.setPacked(item, isChecked)}
        style={styles.checkbox}
      >
        <View style={styles.text}>
          <Text variant="strong" color={isPacked ? 'textMuted' : 'text'}>
            {item.name}
          </Text>
          {status && (
            <Row gap="xs">
              {person ? (
                <Avatar {...person} size={16} />
              ) : (
                <Icon name={SCOPE_ICONS[item.scope]} size={14} color="textMuted" />
              )}
              <Text variant="meta" color="textMuted" numberOfLines={1} style={styles.text}>
                {status}
              </Text>
            </Row>
          )}
        </View>
        {quantityText && <Badge label={quantityText} />}
      </Checkbox>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Edit ${item.name}`}
        color="textMuted"
        onPress={() => onEdit(item)}
      />
    </>
  );
}

export const PackingRow = memo(function PackingRow({ tripId, id, scope, isFirst, isLast, onEdit }) {
  const styles = useStyles();
  const item = usePackingItem(tripId, { id, scope });
  if (!item) return null;
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <ItemControls tripId={tripId} item={item} onEdit={onEdit} />
      <RecordMarks tripId={tripId} record={item} />
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  // As tall as two lines, so that the list does not shift when a tick adds the status line.
  checkbox: { flex: 1, minHeight: 56, paddingVertical: spacing.sm, paddingLeft: spacing.lg },
  text: { flex: 1 },
}));
