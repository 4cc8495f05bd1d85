import { useController } from 'react-hook-form';
import { DAY_MARKS } from '../../constants/choices';
import { MARK_LOOKS } from '../../constants/icons';
import { useWording } from '../../contexts/WordingContext';
import { Button, ButtonRow } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { Hint } from '../Text';

const markAfter = (mark) => DAY_MARKS[(DAY_MARKS.indexOf(mark) + 1) % DAY_MARKS.length];

/** Builds a cycle at one tap a day. A tap on a day already in it changes that day. */
export function CycleField() {
  const { t } = useWording();
  const { value: cycle, onChange } = useController({ name: 'cycle' }).field;
  const changeDay = (position) =>
    onChange(cycle.map((mark, index) => (index === position ? markAfter(mark) : mark)));

  return (
    <>
      <Hint>{t('rota.cycleHint')}</Hint>
      <ChipRow>
        {DAY_MARKS.map((mark) => (
          <Chip
            key={mark}
            icon="plus"
            label={t(`mark.${mark}`)}
            aria-label={t('rota.add', { mark: t(`mark.${mark}`) })}
            onPress={() => onChange([...cycle, mark])}
          />
        ))}
      </ChipRow>
      {cycle.length > 0 && (
        <>
          <Hint>{t('rota.repeats', { count: cycle.length })}</Hint>
          <ChipRow>
            {cycle.map((mark, index) => (
              <Chip
                key={index}
                icon={MARK_LOOKS[mark].icon}
                iconTone={MARK_LOOKS[mark].tone}
                label={index + 1}
                aria-label={t('rota.day', { day: index + 1, mark: t(`mark.${mark}`) })}
                onPress={() => changeDay(index)}
              />
            ))}
          </ChipRow>
          <ButtonRow>
            <Button
              icon="backspace-outline"
              label={t('rota.removeLast')}
              onPress={() => onChange(cycle.slice(0, -1))}
            />
            <Button label={t('common.clear')} onPress={() => onChange([])} />
          </ButtonRow>
        </>
      )}
    </>
  );
}
