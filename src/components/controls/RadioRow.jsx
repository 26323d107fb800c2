import { Icon } from '../content/Icon';
import { ListRow } from '../content/ListRow';

/** A ListRow that is one of several exclusive choices. */
export function RadioRow({ isSelected, ...props }) {
  const indicator = isSelected ? (
    <Icon name="radiobox-marked" color="primary" />
  ) : (
    <Icon name="radiobox-blank" />
  );
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={indicator}
      hasChevron={false}
      {...props}
    />
  );
}
