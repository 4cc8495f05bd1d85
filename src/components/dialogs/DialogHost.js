import { useShownDialogs } from '../../contexts/DialogContext';
import { Covered } from '../Covered';
import { ProgressDialog } from './ProgressDialog';
import { QuestionDialog } from './QuestionDialog';
import { Toast } from './Toast';

/** Draws toasts and dialogs above the app and its sheets. */
export function DialogHost({ children }) {
  const { question, toast, toastPosition, progress } = useShownDialogs();
  return (
    <>
      <Covered isCovered={Boolean(question || progress)}>
        {children}
        {toast && <Toast key={toast.serial} {...toast} position={toastPosition} />}
      </Covered>
      {progress && <ProgressDialog {...progress} />}
      {question && <QuestionDialog {...question} />}
    </>
  );
}
