import { useState } from 'react';
import { useWording } from '../contexts/WordingContext';
import { useOpenSetting } from '../hooks/useOpenSetting';
import { PayWorking } from './PayWorking';
import { Sheet } from './Sheet';
import { Tile } from './Tile';

export function ShiftsTile({ figures }) {
  const { t } = useWording();
  const counts = { done: figures.shiftCount, planned: figures.remainingShifts };
  return (
    <Tile label={t('figure.shiftCount')} phrase={t('home.donePlanned', counts)} tone="onSurface" />
  );
}

export function AmountTile({ figures, name, ...props }) {
  const { t, format } = useWording();
  return <Tile label={t(`figure.${name}`)} value={format.money(figures[name])} {...props} />;
}

/** A figure that needs a setting first, which a tap opens. */
export function UnsetTile({ setting, ...props }) {
  const { t } = useWording();
  const openSetting = useOpenSetting();
  return <Tile {...props} phrase={t('home.setInSettings')} onPress={() => openSetting(setting)} />;
}

export function PayTile({ figures: { working } }) {
  const { t, format } = useWording();
  const [showsWorking, setShowsWorking] = useState(false);
  if (!working) return <UnsetTile label={t('figure.pay')} setting="rate" />;

  return (
    <>
      <Tile
        label={t('figure.pay')}
        value={format.money(working.pay)}
        tone="tertiary"
        onPress={() => setShowsWorking(true)}
      />
      {showsWorking && (
        <Sheet title={t('working.title')} onClose={() => setShowsWorking(false)}>
          <PayWorking working={working} />
        </Sheet>
      )}
    </>
  );
}
