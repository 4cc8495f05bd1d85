import { useFieldArray, useFormState } from 'react-hook-form';
import { useWording } from '../../contexts/WordingContext';
import { TIER_MODES } from '../../constants/choices';
import { BLANK_TIER } from '../../domain/entry/payForm';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { ChoiceField } from '../fields/ChoiceFields';
import { FieldError, FieldPair } from '../fields/FieldFrame';
import { AmountField, DecimalField } from '../fields/NumberFields';
import { optionsOf } from '../options';
import { Hint } from '../Text';

export function TierFields() {
  const { t } = useWording();
  const { fields, append, remove } = useFieldArray({ name: 'tiers' });
  const { tiers: error } = useFormState({ name: 'tiers' }).errors;

  return (
    <Card title={t('pay.tiers')}>
      <Hint>{t('pay.tiersHint')}</Hint>
      {fields.map(({ id }, index) => (
        <FieldPair key={id}>
          <AmountField
            name={`tiers.${index}.from`}
            label={t('pay.tierFrom', { tier: index + 1 })}
            next={`tiers.${index}.rate`}
            isPaired
          />
          <DecimalField
            name={`tiers.${index}.rate`}
            label={t('pay.tierRate', { tier: index + 1 })}
            button={
              <IconButton
                icon="delete-outline"
                tone="error"
                label={t('pay.removeTier', { tier: index + 1 })}
                onPress={() => remove(index)}
              />
            }
            isPaired
          />
        </FieldPair>
      ))}
      <FieldError message={error?.root?.message ?? error?.message} />
      <Button
        kind="outlined"
        icon="plus"
        label={t('pay.addTier')}
        onPress={() => append(BLANK_TIER)}
      />
      {fields.length > 0 && (
        <ChoiceField
          name="mode"
          label={t('pay.mode')}
          options={optionsOf(t, 'pay.modes', TIER_MODES)}
        />
      )}
    </Card>
  );
}
