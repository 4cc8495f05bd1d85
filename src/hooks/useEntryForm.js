import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useWording } from '../contexts/WordingContext';
import { fieldRules } from '../domain/entry/fieldRules';
import { useToday } from './useClock';

export function useFieldRules() {
  const { t, scale, currency, decimalMark } = useWording();
  const today = useToday();
  return useMemo(() => {
    const explain = (error, values) => t(`fieldError.${error}`, values);
    return fieldRules({ scale, currency, decimalMark, today, explain });
  }, [t, scale, currency, decimalMark, today]);
}

/** A form checked by `schemaOf(rules)` on blur and on save. */
export function useEntryForm(schemaOf, defaultValues) {
  const schema = schemaOf(useFieldRules());
  return useForm({ resolver: valibotResolver(schema), defaultValues, mode: 'onTouched' });
}
