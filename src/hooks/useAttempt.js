import { useMemo } from 'react';
import { useDialogs } from '../contexts/DialogContext';
import { useWording } from '../contexts/WordingContext';
import { failureInWords } from '../i18n/phrases';

/** Ways to run an action so that the driver always hears of a failure. */
export function useAttempt() {
  const dialogs = useDialogs();
  const wording = useWording();

  return useMemo(() => {
    const { t } = wording;

    const tell = (title, message) =>
      dialogs.ask({ title, message, choices: [{ label: t('common.ok'), kind: 'filled' }] });

    const confirm = ({
      title,
      message,
      label,
      kind = 'filled',
      cancelLabel = t('common.cancel'),
    }) =>
      dialogs.ask({
        title,
        message,
        choices: [{ label: cancelLabel }, { label, kind, value: true }],
      });

    /** Resolves to whether the action worked. `failure` names its title in the string tables. */
    async function attempt(action, failure = 'save') {
      try {
        await action();
        return true;
      } catch (error) {
        const advice = t(failure === 'save' ? 'failure.saveAdvice' : 'failure.advice');
        tell(t(`failure.${failure}`), failureInWords(wording, error, advice));
        return false;
      }
    }

    /** For an action that resolves to its own undo. */
    const attemptUndoable = (action, message) =>
      attempt(async () => {
        const undo = await action();
        async function onUndo(displaced) {
          // A failed undo is offered again, since it holds the only copy.
          const next = (await attempt(undo)) ? displaced : { message, onUndo, displaced };
          if (next) dialogs.toast(next);
        }
        dialogs.toast({ message, onUndo });
      });

    /** Asks, removes, and offers Undo under the message `done`. */
    const confirmRemoval = async (action, { done, ...question }) =>
      (await confirm({ label: t('common.delete'), kind: 'danger', ...question })) &&
      attemptUndoable(action, done);

    const confirmDiscard = () =>
      confirm({
        title: t('editor.discardTitle'),
        message: t('editor.discardMessage'),
        label: t('common.discard'),
        cancelLabel: t('editor.keepEditing'),
        kind: 'danger',
      });

    return { attempt, attemptUndoable, confirm, confirmRemoval, confirmDiscard, tell };
  }, [dialogs, wording]);
}
