import { useWording } from '../../contexts/WordingContext';
import { valueSoFar } from '../../domain/entry/fieldRules';
import { periodAmount } from '../../domain/entry/payForm';
import { useFieldRules } from '../../hooks/useEntryForm';
import { TextField } from './TextField';

/** Echoes the amount as it will be saved. While it is blank, `hint` or the currency stands there. */
export function AmountField({ hint, ...props }) {
  const { format, scale, currency } = useWording();
  const rules = useFieldRules();

  function echo(text) {
    const amount = valueSoFar(periodAmount(rules, null), text);
    return amount === null ? (hint ?? currency) : format.money(amount);
  }
  return <TextField inputMode={scale ? 'decimal' : 'numeric'} hintFor={echo} {...props} />;
}

export const CountField = (props) => <TextField inputMode="numeric" {...props} />;

export const DecimalField = ({ hint, ...props }) => (
  <TextField inputMode="decimal" hintFor={() => hint} {...props} />
);
