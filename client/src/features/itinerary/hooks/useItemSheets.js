import { useCallback, useState } from 'react';
import { ItemFormSheet } from '../components/ItemFormSheet';
import { ItemSheet } from '../components/ItemSheet';

/** The sheets that show, edit and add the items of `days`. The caller renders `sheets`. */
export function useItemSheets(tripId, days) {
  const [selectedItemId, setSelectedItemId] = useState(null);
  // `{ day, item? }`. The item is kept as it was when the form opened: it is the base of the edit.
  const [formTarget, setFormTarget] = useState(null);
  const openNewItemForm = useCallback((day) => setFormTarget({ day }), []);

  function openEditForm(target) {
    setSelectedItemId(null);
    setFormTarget(target);
  }

  const sheets = (
    <>
      {selectedItemId && (
        <ItemSheet
          tripId={tripId}
          days={days}
          itemId={selectedItemId}
          onEdit={openEditForm}
          onClose={() => setSelectedItemId(null)}
        />
      )}
      {formTarget && (
        <ItemFormSheet tripId={tripId} {...formTarget} onClose={() => setFormTarget(null)} />
      )}
    </>
  );

  return {
    sheets,
    openItemId: selectedItemId ?? formTarget?.item?.id,
    openItem: setSelectedItemId,
    openNewItemForm,
  };
}
