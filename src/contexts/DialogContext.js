import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { guardedContext } from './guardedContext';

const [ShownContext, useShownDialogs] = guardedContext('ShownDialogs');
const [DialogContext, useDialogs] = guardedContext('Dialogs');
export { useDialogs, useShownDialogs };

// An Undo is handed the one that it pushed off the screen, so that it can offer that next.
const inPlaceOf = (last, { message, onUndo, displaced = last?.onUndo && last }) => ({
  message,
  onUndo: onUndo && (() => onUndo(displaced)),
  serial: (last?.serial ?? 0) + 1,
});

export function DialogProvider({ children }) {
  const [questions, setQuestions] = useState([]);
  const [toast, setToast] = useState(null);
  const [toastPosition, setToastPosition] = useState('bottom');
  const [progress, setProgress] = useState(null);

  const dialogs = useMemo(
    () => ({
      /**
       * Shows { title, message, choices: [{ label, value, kind }], isRequired }.
       * Resolves to the chosen value, or to undefined when it is dismissed.
       */
      ask: (question) =>
        new Promise((resolve) => {
          const asked = {
            ...question,
            answer(value) {
              setQuestions((waiting) => waiting.filter((other) => other !== asked));
              resolve(value);
            },
          };
          // Paper's dialog would sit under the keyboard.
          Keyboard.dismiss();
          setQuestions((waiting) => [...waiting, asked]);
        }),

      /** Shows { message, onUndo(displaced) }, or with null takes the message down. */
      toast: (next) => setToast((last) => next && inPlaceOf(last, next)),

      /** Sets `toastPosition` to 'top' or 'bottom'. */
      setToastPosition,

      /** Blocks the screen while `job(onProgress)` runs. */
      async during(title, job) {
        setProgress({ title, percent: 0 });
        try {
          return await job((fraction) => {
            const percent = Math.floor(fraction * 100);
            setProgress((shown) => (shown && percent > shown.percent ? { title, percent } : shown));
          });
        } finally {
          setProgress(null);
        }
      },
    }),
    [],
  );
  const shown = useMemo(
    () => ({ question: questions[0], toast, toastPosition, progress }),
    [questions, toast, toastPosition, progress],
  );

  return (
    <DialogContext value={dialogs}>
      <ShownContext value={shown}>{children}</ShownContext>
    </DialogContext>
  );
}
