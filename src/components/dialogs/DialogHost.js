import { useShownDialogs } from '../../contexts/DialogContext';
import { Covered } from '../Covered';
import { ProgressDialog } from './ProgressDialog';
import { QuestionDialog } from './QuestionDialog';
import { Toast } from './Toast';

/** Draws toasts and dialogs above the app and its sheets. */
export function DialogHost({ children }) {
  const { question, toast, progress } = useShownDialogs();
  return (
    <>
      <Covered isCovered={Boolean(question || progress)}>
        {children}
        {toast && <Toast key={toast.serial} {...toast} />}
      </Covered>
      {progress && <ProgressDialog {...progress} />}
      {question && <QuestionDialog {...question} />}
    </>
  );
}
