import { useFormContext } from 'react-hook-form';
import { useWording } from '../../contexts/WordingContext';
import { readTime } from '../../domain/entry/typedText';
import { onPlainDay, timeOf } from '../../domain/times';
import { IconButton } from '../Button';
import { TextField } from './TextField';
import { usePicker } from './usePicker';

/** Takes typing or the picker, and echoes a typed time that reads differently once understood. */
export function TimeField({ name, label, ...props }) {
  const { t, format, is24Hour } = useWording();
  const { getValues, setValue } = useFormContext();
  const picker = usePicker({
    mode: 'time',
    label,
    onPick: (moment) =>
      setValue(name, format.time(timeOf(moment)), { shouldValidate: true, shouldDirty: true }),
  });

  const openPicker = () =>
    picker.open(onPlainDay(readTime(getValues(name)).value ?? timeOf(new Date())));

  function echo(text) {
    const { value } = readTime(text);
    return value && format.time(value) !== text && format.time(value);
  }

  return (
    <>
      <TextField
        name={name}
        label={label}
        // Digits alone serve a 24-hour clock; "pm" needs letters.
        keyboardType={is24Hour ? 'number-pad' : 'numbers-and-punctuation'}
        selectTextOnFocus
        hintFor={echo}
        button={
          <IconButton
            icon="clock-outline"
            label={t('editor.pick', { label })}
            onPress={openPicker}
          />
        }
        {...props}
      />
      {picker.sheet}
    </>
  );
}
