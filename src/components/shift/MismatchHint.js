import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useWording } from '../../contexts/WordingContext';
import { valueSoFar } from '../../domain/entry/fieldRules';
import { useFieldRules } from '../../hooks/useEntryForm';
import { Button } from '../Button';
import { layout } from '../layout';
import { Hint } from '../Text';

/** Many drivers log only some trips, so a difference is pointed out and never blocks. */
export function MismatchHint({ tripSum }) {
  const { t, format, write } = useWording();
  const { setValue } = useFormContext();
  const revenue = valueSoFar(useFieldRules().amount(), useWatch({ name: 'revenue' }));
  if (revenue === tripSum) return null;

  return (
    <View style={layout.stack}>
      {revenue !== null && (
        <Hint>{t('shift.mismatch', { amount: format.money(Math.abs(revenue - tripSum)) })}</Hint>
      )}
      <Button
        kind="outlined"
        label={t('shift.useTripSum')}
        onPress={() => setValue('revenue', write.amount(tripSum), { shouldValidate: true })}
      />
    </View>
  );
}
