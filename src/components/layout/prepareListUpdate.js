function hasRemovedItem({ data, keyExtractor }, nextItems) {
  const nextKeys = new Set(nextItems.map(keyExtractor));
  return data.some(item => !nextKeys.has(keyExtractor(item)));
}

/**
 * Call it before `list`, a FlashList instance or null, renders `nextItems`. When an item leaves, FlashList 2.3
 * can keep its cell at a stale index, where it duplicates another row or throws "index out of bounds".
 * With recycling suspended for that render, it unmounts the cell.
 */
export function prepareListUpdate(list, nextItems) {
  if (
    list &&
    list.props.data !== nextItems &&
    hasRemovedItem(list.props, nextItems)
  ) {
    list.prepareForLayoutAnimationRender();
  }
}
