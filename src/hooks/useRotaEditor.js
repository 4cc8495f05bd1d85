import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { rotaAsOffered, rotaForm, rotaOf, rotaPatterns } from '../domain/entry/rotaForm';
import { cycleFrom, rotaPreview, rotaRange } from '../domain/rota';
import { useAttempt } from './useAttempt';
import { useEditor } from './useEditor';

export function useRotaEditor(today) {
  const { book } = useLogbook();
  const actions = useLogbookActions();
  const { t, firstWeekday } = useWording();
  const { attemptUndoable } = useAttempt();
  const [remembered] = useState(book.settings.rota);
  const { form, submit, setDefaultValue } = useEditor(
    (rules) => rotaForm(rules, remembered),
    () => rotaAsOffered(book, today),
  );

  const values = useWatch({ control: form.control });
  const rota = rotaOf(values, remembered);
  const range = rotaRange(values.span, values.start, book.settings.periodStartDay, today);

  // Keeps the prefilled `cycle` in phase with `start` until the cycle field is displayed.
  useEffect(() => {
    if (remembered && values.pattern !== 'custom')
      setDefaultValue('cycle', cycleFrom(remembered, values.start));
  }, [remembered, values.pattern, values.start, setDefaultValue]);

  return {
    form,
    pattern: values.pattern,
    patterns: rotaPatterns(remembered),
    hasWorkday: Boolean(rota),
    preview: rota && range.start <= range.end && rotaPreview(book, rota, range, firstWeekday),
    fill: () =>
      submit(() => attemptUndoable(() => actions.fillRota(rota, range), t('rota.filled'))),
  };
}
