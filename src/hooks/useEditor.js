import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { valueSoFar } from '../domain/entry/fieldRules';
import { NONE } from '../domain/lists';
import { useAttempt } from './useAttempt';
import { useEntryForm, useFieldRules } from './useEntryForm';
import { useOneAtATime } from './useOneAtATime';

const isSameValue = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * What every full-screen editor does: it keeps a draft that outlives a kill, asks before input is
 * thrown away, and saves once however often Save is tapped.
 */
export function useEditor(schemaOf, initialValues, unsavedTrips = NONE) {
  const navigation = useNavigation();
  const { name, params: { draft, ...params } = {} } = useRoute();
  const { drafts } = useServices();
  const { confirmDiscard } = useAttempt();
  const rules = useFieldRules();
  const oneAtATime = useOneAtATime();

  const [defaultValues, setDefaultValues] = useState(initialValues);
  const form = useEntryForm(schemaOf, draft?.values ?? defaultValues);
  const editedFields = useRef(new Set());
  const isFinished = useRef(false);

  const unsavedInput = useEffectEvent(() => {
    const values = form.getValues();
    const isChanged = Object.keys(defaultValues).some(
      (field) => !isSameValue(values[field], defaultValues[field]),
    );
    return !isFinished.current && (isChanged || unsavedTrips.length)
      ? { values, unsavedTrips }
      : null;
  });

  const keepDraft = useEffectEvent(() => {
    if (!isFinished.current) drafts.keep({ name, params, input: unsavedInput() });
  });
  useEffect(() => {
    keepDraft();
    return form.subscribe({ formState: { values: true }, callback: () => keepDraft() });
  }, [form, unsavedTrips, defaultValues]);

  const beforeLeaving = useEffectEvent(async (event) => {
    if (unsavedInput()) {
      event.preventDefault();
      if (!(await confirmDiscard())) return;
      // React Navigation does not raise the event again for this action.
      navigation.dispatch(event.data.action);
    }
    isFinished.current = true;
    drafts.drop(name);
  });
  useEffect(
    () => navigation.addListener('beforeRemove', (event) => beforeLeaving(event)),
    [navigation],
  );

  /** Runs `job`, and moves on if it resolves to true. */
  const finishWith = (job, moveOn = navigation.goBack) =>
    oneAtATime(async () => {
      if (isFinished.current || !(await job())) return;
      isFinished.current = true;
      moveOn();
    });

  // `handleSubmit` redraws the whole form, which is only worth it to show errors.
  function submit(save, moveOn) {
    const finish = (values) => finishWith(() => save(values), moveOn);
    const values = valueSoFar(schemaOf(rules), form.getValues());
    return values ? finish(values) : form.handleSubmit(finish)();
  }

  /** Changes a field's default, and its value too unless the driver has edited it. */
  function setDefaultValue(field, value) {
    if (isSameValue(value, defaultValues[field])) return;
    if (!isSameValue(form.getValues(field), defaultValues[field])) editedFields.current.add(field);
    if (!editedFields.current.has(field)) form.setValue(field, value);
    setDefaultValues((previous) => ({ ...previous, [field]: value }));
  }

  return { form, submit, finishWith, setDefaultValue };
}
