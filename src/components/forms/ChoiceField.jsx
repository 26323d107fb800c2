import { useController } from 'react-hook-form';
import { Chip } from '../controls/Chip';
import { Row } from '../layout/Flex';
import { FieldFrame } from './FieldFrame';

/** Picks one of a few `options` (`{ value, label }`), all in view as chips. */
export function ChoiceField({ name, label, hint, options }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame
      ref={field.ref}
      label={label}
      error={fieldState.error}
      hint={hint}
    >
      <Row role="radiogroup" aria-label={label} rowGap={0} canWrap>
        {options.map(option => {
          const isSelected = option.value === field.value;
          return (
            <Chip
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              isSelected={isSelected}
              onPress={() => field.onChange(option.value)}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}
