import { Fragment, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useWording } from '../../contexts/WordingContext';
import { Suggestions } from '../fields/Suggestions';
import { TextField } from '../fields/TextField';

const NAMES = ['pickupPlace', 'dropoffPlace'];

/** Suggestions follow the driver from pickup to drop-off, so that two taps can fill both. */
export function PlaceFields({ suggestions }) {
  const { t } = useWording();
  const { setFocus } = useFormContext();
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
          onPicked={() => (index === 0 ? setFocus(NAMES[1]) : setActive(null))}
        />
      )}
    </Fragment>
  ));
}
