import { useFormContext, useWatch } from 'react-hook-form';
import { useWording } from '../../contexts/WordingContext';
import { narrowTo } from '../../domain/suggestions';
import { Chip, ChipRow } from '../Chip';

/** Earlier entries for a field, narrowing as it is typed in. */
export function Suggestions({ name, candidates, onPicked }) {
  const { t } = useWording();
  const { setValue } = useFormContext();
  const matches = narrowTo(candidates, useWatch({ name }) ?? '');

  function pick(text) {
    setValue(name, text, { shouldValidate: true });
    onPicked();
  }

  return (
    matches.length > 0 && (
      <ChipRow scrolls role="group" aria-label={t('editor.suggestions')}>
        {matches.map((text) => (
          <Chip key={text} label={text} onPress={() => pick(text)} />
        ))}
      </ChipRow>
    )
  );
}
