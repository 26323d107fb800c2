import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Holds the ids that are selected in a list. While `isActive`, going back ends the selection instead. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const isActive = selectedIds !== null;
  const ids = selectedIds ?? [];

  function endSelection() {
    setSelectedIds(null);
  }

  function toggleId(id) {
    setSelectedIds(
      ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id],
    );
  }

  usePreventRemove(isActive, endSelection);
  return { isActive, ids, selectIds: setSelectedIds, toggleId, endSelection };
}
