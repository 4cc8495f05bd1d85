import { useController } from 'react-hook-form';
import { toggled } from '../../domain/lists';
import { Choices } from '../Chip';
import { SwitchRow } from '../Row';

/** Chips bound to a form. A list value takes several; an optional one clears on a second tap. */
export function ChoiceField({ name, isOptional, ...props }) {
  const { value, onChange } = useController({ name }).field;

  function choose(tapped) {
    if (Array.isArray(value)) onChange(toggled(value, tapped).sort());
    else onChange(isOptional && tapped === value ? null : tapped);
  }
  return <Choices chosen={value} onChoose={choose} {...props} />;
}

export function SwitchField({ name, ...props }) {
  const { value, onChange } = useController({ name }).field;
  return <SwitchRow isOn={value} onToggle={onChange} {...props} />;
}
