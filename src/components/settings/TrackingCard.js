import { useState } from 'react';
import { TRACKABLES } from '../../constants/choices';
import { useLogbook, useLogbookActions } from '../../contexts/LogbookContext';
import { useWording } from '../../contexts/WordingContext';
import { showsEarnings } from '../../domain/earnings';
import { yearOf } from '../../domain/periods';
import { useAttempt } from '../../hooks/useAttempt';
import { useToday } from '../../hooks/useClock';
import { Card } from '../Card';
import { Row, SwitchRow } from '../Row';
import { YearStartSheet } from './CalendarSheets';
import { DistanceUnitSetting } from './ListSettings';

const ICONS = {
  expenses: 'gas-station',
  tips: 'hand-coin-outline',
  breaks: 'coffee-outline',
  tripCount: 'counter',
  distance: 'map-marker-distance',
};

export function YearStartSetting() {
  const { yearStart } = useLogbook().book.settings;
  const { t, format } = useWording();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="calendar-start"
        title={t('settings.yearStart')}
        description={format.date(yearOf(today, yearStart).start)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <YearStartSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function TrackingCard() {
  const { settings } = useLogbook().book;
  const { t } = useWording();
  const actions = useLogbookActions();
  const { attempt } = useAttempt();

  return (
    <Card title={t('settings.tracking')}>
      {TRACKABLES.map((name) => (
        <SwitchRow
          key={name}
          icon={ICONS[name]}
          title={t(`track.${name}`)}
          description={t(`track.${name}Hint`)}
          isOn={settings.tracked.includes(name)}
          onToggle={() => attempt(() => actions.toggleTracked(name))}
        />
      ))}
      {settings.tracked.includes('distance') && <DistanceUnitSetting />}
      {showsEarnings(settings) && <YearStartSetting />}
    </Card>
  );
}
