import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useMemo } from 'react';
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
  const form = useForm({ resolver: valibotResolver(schema), defaultValues, mode: 'onTouched' });

  // The library rechecks only the field that changed, but another's error may depend on it.
  useEffect(() => {
    function recheck({ errors }) {
      const wrongFields = Object.keys(errors);
      if (wrongFields.length) form.trigger(wrongFields);
    }
    return form.subscribe({ formState: { values: true }, callback: recheck });
  }, [form]);

  return form;
}
