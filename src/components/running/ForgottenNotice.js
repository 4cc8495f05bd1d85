import { useWording } from '../../contexts/WordingContext';
import { Notice } from '../Notice';

export function ForgottenNotice({ shift, children }) {
  const { t, format } = useWording();
  return (
    <Notice
      kind="warning"
      icon="clock-alert-outline"
      message={t('running.forgotten', { date: format.date(shift.date, 'dayOfWeek') })}
    >
      {children}
    </Notice>
  );
}
