import { listPackingEssentials } from '@roamfold/domain/packing';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/States';
import { useAccount } from '../../../hooks/useAccount';
import { GenerateButton } from '../../generation/components/GenerateButton';
import { useTrip } from '../../tripData/hooks/useTrip';
import { attemptEdit } from '../../tripData/hooks/useTripEditor';
import { PackingFormSheet } from '../components/PackingFormSheet';
import { PackingList } from '../components/PackingList';
import { QuickAddBar } from '../components/QuickAddBar';
import { usePackingEditor } from '../hooks/usePackingEditor';
import { usePackingItems } from '../hooks/usePackingItems';
import { listPackingRows } from '../packingRows';

function EmptyPackingList({ tripId }) {
  const trip = useTrip(tripId);
  const editor = usePackingEditor(tripId);
  const options = { dayCount: trip.dayIds.length, isGroup: trip.type === 'group' };
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
      <EmptyState
        icon="briefcase-outline"
        title="Nothing to pack yet"
        message="Add things below as you think of them, or start from the usual ones."
        action={{
          label: 'Add the essentials',
          variant: 'primary',
          onPress: () => attemptEdit(() => editor.addItems(listPackingEssentials(options))),
        }}
      >
        <GenerateButton tripId={tripId} kind="packing" />
      </EmptyState>
    </ScrollView>
  );
}

export function PackingTab({ tripId }) {
  const { userId } = useAccount();
  const items = usePackingItems(tripId);
  const [filterName, setFilterName] = useState('all');
  // PackingFormSheet props. The item is kept as it was when the form opened: it is the edit's base.
  const [formProps, setFormProps] = useState(null);
  const openEditForm = useCallback((item) => setFormProps({ item }), []);
  const rows = useMemo(
    () => listPackingRows(items, filterName, userId),
    [items, filterName, userId],
  );

  return (
    <>
      {items.length === 0 ? (
        <EmptyPackingList tripId={tripId} />
      ) : (
        <PackingList
          tripId={tripId}
          rows={rows}
          filterName={filterName}
          onFilterChange={setFilterName}
          onEditItem={openEditForm}
        />
      )}
      <QuickAddBar tripId={tripId} items={items} onOpenForm={setFormProps} />
      {formProps && (
        <PackingFormSheet tripId={tripId} {...formProps} onClose={() => setFormProps(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
