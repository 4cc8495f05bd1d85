import { useEffect, useEffectEvent } from 'react';
import { FormProvider } from 'react-hook-form';
import { useWording } from '../../contexts/WordingContext';
import { valueSoFar } from '../../domain/entry/fieldRules';
import { filtersAsTyped, filtersForm } from '../../domain/entry/searchForm';
import { NO_CRITERIA } from '../../domain/search/matching';
import { useEntryForm, useFieldRules } from '../../hooks/useEntryForm';
import { Button, ButtonRow } from '../Button';
import { ChoiceField, WeekdaysField } from '../fields/ChoiceFields';
import { DateField } from '../fields/DateField';
import { FieldPair } from '../fields/FieldFrame';
import { AmountField } from '../fields/NumberFields';
import { TextField } from '../fields/TextField';
import { TimeField } from '../fields/TimeField';
import { fareSourceOptions } from '../options';
import { Sheet } from '../Sheet';
import { Hint } from '../Text';

// Maps a changed field to the field that displays its range error. `amountMax` validates on blur
// instead, because it is below `amountMin` while its first digits are typed.
const RANGE_ERROR_FIELDS = { amountMin: 'amountMax', dateFrom: 'dateTo', dateTo: 'dateTo' };

/** Filters apply as they are typed, whenever they all make sense. */
export function FiltersSheet({ criteria, countLabel, onChange, onClose }) {
  const rules = useFieldRules();
  const { t, write } = useWording();
  const form = useEntryForm(filtersForm, filtersAsTyped(criteria, write));

  const applyChange = useEffectEvent(({ name, values }) => {
    const filters = valueSoFar(filtersForm(rules), values);
    if (filters) {
      form.clearErrors();
      onChange(filters);
    } else if (name in RANGE_ERROR_FIELDS) {
      form.trigger(RANGE_ERROR_FIELDS[name]);
    }
  });
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: (change) => applyChange(change) }),
    [form],
  );

  const footer = (
    <>
      <Hint centered>{countLabel}</Hint>
      <ButtonRow>
        <Button
          kind="outlined"
          grows
          label={t('common.clear')}
          onPress={() => form.reset(filtersAsTyped(NO_CRITERIA, write))}
        />
        <Button kind="filled" grows label={t('common.done')} onPress={form.handleSubmit(onClose)} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title={t('search.filters')} onClose={onClose} footer={footer}>
      <FormProvider {...form}>
        <WeekdaysField label={t('search.weekdays')} />
        <FieldPair>
          <TimeField name="timeFrom" label={t('search.timeFrom')} next="timeTo" isPaired />
          <TimeField name="timeTo" label={t('search.timeTo')} isPaired />
        </FieldPair>
        <FieldPair>
          <AmountField name="amountMin" label={t('search.amountMin')} next="amountMax" isPaired />
          <AmountField name="amountMax" label={t('search.amountMax')} isPaired />
        </FieldPair>
        <TextField name="pickupPlace" label={t('trip.pickupPlace')} />
        <ChoiceField
          name="fareSource"
          label={t('trip.fareSource')}
          options={fareSourceOptions(t)}
          isOptional
        />
        <FieldPair>
          <DateField name="dateFrom" label={t('search.dateFrom')} isOptional isPaired />
          <DateField name="dateTo" label={t('search.dateTo')} isOptional isPaired />
        </FieldPair>
      </FormProvider>
    </Sheet>
  );
}
