import { Portal } from 'react-native-paper';
import { useShownDialogs } from '../../contexts/DialogContext';
import { ProgressDialog } from './ProgressDialog';
import { QuestionDialog } from './QuestionDialog';
import { Toast } from './Toast';

/** Each has a portal of its own, mounted as it appears, which puts it above any open sheet. */
export function DialogHost() {
  const { question, toast, progress } = useShownDialogs();
  return (
    <>
      {toast && (
        <Portal key={toast.serial}>
          <Toast {...toast} />
        </Portal>
      )}
      {progress && (
        <Portal>
          <ProgressDialog {...progress} />
        </Portal>
      )}
      {question && (
        <Portal>
          <QuestionDialog {...question} />
        </Portal>
      )}
    </>
  );
}
