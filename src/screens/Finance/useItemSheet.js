import { useState } from 'react';
import { useSheet } from '../../components';

/** One sheet for a whole list. A sheet inside a recycled row would keep the form state of another item. */
export function useItemSheet() {
  const sheet = useSheet();
  const [item, setItem] = useState(null);

  function openSheet(selectedItem) {
    setItem(selectedItem);
    sheet.open();
  }

  return { sheet, item, openSheet };
}
