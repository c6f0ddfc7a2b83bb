import {
  getGroupPackingProgress,
  getUserPackingProgress,
  isOwnPackingItem,
} from '@roamfold/domain/packing';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { GenerateButton } from '../../generation/components/GenerateButton';
import { useTrip } from '../../tripData/hooks/useTrip';
import { usePackingItems } from '../hooks/usePackingItems';
import { PACKING_FILTERS } from '../packingRows';

function ProgressMeter({ label, color, packedCount, itemCount }) {
  return (
    <Stack gap="xs" style={styles.meter}>
      <Row align="baseline" style={styles.caption}>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text variant="strong">{`${packedCount} of ${itemCount}`}</Text>
      </Row>
      <ProgressBar
        label={label}
        value={packedCount}
        max={itemCount}
        color={packedCount === itemCount ? 'success' : color}
      />
    </Stack>
  );
}

export function PackingHeader({ tripId, filterName, onFilterChange }) {
  const { userId } = useAccount();
  const { type, memberIds } = useTrip(tripId);
  const items = usePackingItems(tripId);
  const isGroup = type === 'group';
  const ownItems = isGroup ? items.filter((item) => isOwnPackingItem(item, userId)) : items;
  const filterOptions = Object.entries(PACKING_FILTERS)
    .filter(([, { isGroupOnly }]) => isGroup || !isGroupOnly)
    .map(([value, { label }]) => ({ value, label }));

  return (
    <Stack gap="md">
      <Card>
        <Row gap="xl" align="flex-end">
          <ProgressMeter
            label={isGroup ? 'You' : 'Packed'}
            {...getUserPackingProgress(ownItems, userId)}
          />
          {isGroup && (
            <ProgressMeter
              label="Group"
              color="teal"
              {...getGroupPackingProgress(items, memberIds)}
            />
          )}
        </Row>
      </Card>
      <Row style={styles.controls}>
        <ChipGroup
          label="Show"
          options={filterOptions}
          value={filterName}
          onChange={onFilterChange}
        />
        <GenerateButton tripId={tripId} kind="packing" isInToolbar />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', flexWrap: 'wrap' },
  meter: { flex: 1 },
  caption: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
});
