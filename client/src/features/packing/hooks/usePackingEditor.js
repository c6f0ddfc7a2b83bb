import { getPackingKind, packingItemKind, planPackingAddition } from '@roamfold/domain/packing';
import { getFieldChanges } from '@roamfold/domain/records';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { showNotice } from '../../../components/Notice';
import { createId } from '../../../services/ids';
import { selectTripDocuments } from '../../../sync/tripView';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';
import { describeAddition } from '../packingTexts';

function createPackingEditor(editor, listGroupItems) {
  const setPacked = ({ id, scope }, isPacked) =>
    attemptEdit(() => editor.runMutation('setPackingItemPacked', { id, scope, isPacked }));
  const createItem = (fields) => editor.createRecord(getPackingKind(fields.scope), fields);

  /** A private item has no activity entry to undo, so it is created again. */
  function restorePrivateItem(item) {
    const restoredItem = { ...item, id: createId() };
    if (attemptEdit(() => createItem(restoredItem)) && item.packed) setPacked(restoredItem, true);
  }

  return {
    setPacked,
    createItem,

    updateItem(baseItem, values) {
      const { id, scope } = baseItem;
      const kind = getPackingKind(scope);
      if (kind === getPackingKind(values.scope)) return editor.updateRecord(kind, baseItem, values);
      const { changes } = getFieldChanges(kind, baseItem, values);
      return editor.runMutation('movePackingItem', { id, scope, changes });
    },

    deleteItem(item) {
      const kind = getPackingKind(item.scope);
      if (!editor.deleteRecord(kind, item) || kind.isUndoable) return;
      const action = { label: 'Undo', onPress: () => restorePrivateItem(item) };
      showNotice({ message: `Deleted ${kind.getLabel(item)}`, action });
    },

    /** Adds `items` to the group's list, or replaces it, and shows the outcome with Undo. */
    addItems(items, { shouldReplace = false } = {}) {
      const knownItems = listGroupItems();
      const plan = planPackingAddition(shouldReplace ? [] : knownItems, items);
      const message = describeAddition(plan);
      if (plan.addedItems.length === 0) return showNotice({ message });
      const knownItemIds = knownItems.map(({ id }) => id);
      const args = { items: plan.addedItems, knownItemIds, shouldReplace };
      editor.offerUndo(editor.runMutation('addPackingItems', args), message);
    },
  };
}

/** `createItem`, `updateItem` and `addItems` throw a refusal; the others show it as a notice. */
export function usePackingEditor(tripId) {
  const editor = useTripEditor(tripId);
  const store = useStore();
  return useMemo(() => {
    const listGroupItems = () =>
      Object.values(
        selectTripDocuments(store.getState(), tripId)[packingItemKind.collectionName] ?? {},
      );
    return createPackingEditor(editor, listGroupItems);
  }, [editor, store, tripId]);
}
