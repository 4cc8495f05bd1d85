import { useRef } from 'react';
import { useDialogs } from '../contexts/DialogContext';
import { useWording } from '../contexts/WordingContext';
import { useOpenEditor } from './useOpenEditor';

/** "End shift". It first asks about a fare that is still on the keypad, which `keypadRef` holds. */
export function useShiftEnding(shift) {
  const dialogs = useDialogs();
  const { t, format } = useWording();
  const open = useOpenEditor();
  const keypadRef = useRef(null);

  async function settle({ fare, add, clear }) {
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

  async function end() {
    if (!keypadRef.current.fare || (await settle(keypadRef.current))) open.shift(shift);
  }
  return { keypadRef, end };
}
