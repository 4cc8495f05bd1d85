import { useController } from 'react-hook-form';
import { useWording } from '../../contexts/WordingContext';
import { weekdaysFrom } from '../../domain/dates';
import { toggled } from '../../domain/lists';
import { Choices } from '../Chip';
import { Grid } from '../Grid';
import { SwitchRow } from '../Row';

/** Chips bound to a form. A list value takes several; an optional one clears on a second tap. */
export function ChoiceField({ name, isOptional, Control = Choices, ...props }) {
  const { value, onChange } = useController({ name }).field;

  function choose(tapped) {
    if (Array.isArray(value)) onChange(toggled(value, tapped).sort());
    else onChange(isOptional && tapped === value ? null : tapped);
  }
  return <Control chosen={value} onChoose={choose} {...props} />;
}

export function WeekdaysField({ label }) {
  const { format, firstWeekday } = useWording();
  const options = weekdaysFrom(firstWeekday).map((value) => ({
    value,
    label: format.weekday(value),
  }));
  return (
    <ChoiceField
      name="weekdays"
      label={label}
      options={options}
      Control={Grid}
      variant="labelMedium"
    />
  );
}

export function SwitchField({ name, ...props }) {
  const { value, onChange } = useController({ name }).field;
  return <SwitchRow isOn={value} onToggle={onChange} {...props} />;
}
