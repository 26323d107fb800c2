import { useController } from 'react-hook-form';
import { ListGroup } from '../content/ListRow';
import { SwitchRow } from '../controls/SwitchRow';

export function SwitchField({ name, label, hint }) {
  const { field } = useController({ name });
  return (
    <ListGroup>
      <SwitchRow
        title={label}
        subtitle={hint}
        value={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}
