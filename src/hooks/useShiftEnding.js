import { useDialogs } from '../contexts/DialogContext';
import { useFareEntryRef } from '../contexts/FareEntryRefContext';
import { useWording } from '../contexts/WordingContext';
import { useOpenEditor } from './useOpenEditor';

/** Returns `endShift(shift)`, which confirms a pending keypad fare and then opens the editor. */
export function useShiftEnding() {
  const dialogs = useDialogs();
  const { t, format } = useWording();
  const open = useOpenEditor();
  const fareEntryRef = useFareEntryRef();

  /** Resolves to false if the dialog is dismissed or the fare cannot be stored. */
  async function confirmPendingFare({ fare, add, clear }) {
    const choice = await dialogs.ask({
      title: t('running.addFirst', { amount: format.money(fare) }),
      choices: [
        { label: t('common.discard'), value: 'discard' },
        { label: t('running.addFare'), kind: 'filled', value: 'add' },
      ],
    });
    if (choice === 'add') return add();
    if (choice === 'discard') clear();
    return Boolean(choice);
  }

  return async function endShift(shift) {
    const entry = fareEntryRef.current;
    if (!entry?.fare || (await confirmPendingFare(entry))) open.shift(shift);
  };
}
