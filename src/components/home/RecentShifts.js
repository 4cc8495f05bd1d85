import { memo } from 'react';
import { useWording } from '../../contexts/WordingContext';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { Card } from '../Card';
import { ShiftRow } from '../RecordRows';

export const RecentShifts = memo(function RecentShifts({ shifts }) {
  const { t } = useWording();
  const open = useOpenEditor();
  return (
    <Card title={t('home.recentShifts')}>
      {shifts.map((shift) => (
        <ShiftRow key={shift.id} shift={shift} onOpen={open.shift} />
      ))}
    </Card>
  );
});
