import { Fragment, useState } from 'react';
import { useWording } from '../../contexts/WordingContext';
import { Suggestions } from '../fields/Suggestions';
import { TextField } from '../fields/TextField';

const NAMES = ['pickupPlace', 'dropoffPlace'];

/** Suggestions follow the driver from pickup to drop-off, so that two taps can fill both. */
export function PlaceFields({ suggestions }) {
  const { t } = useWording();
  const [active, setActive] = useState(NAMES[0]);

  return NAMES.map((name, index) => (
    <Fragment key={name}>
      <TextField
        name={name}
        label={t(`trip.${name}`)}
        next={NAMES[index + 1]}
        onFocus={() => setActive(name)}
      />
      {active === name && (
        <Suggestions
          name={name}
          candidates={suggestions[name]}
          onPicked={() => setActive(NAMES[index + 1])}
        />
      )}
    </Fragment>
  ));
}
