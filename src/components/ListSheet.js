import { View } from 'react-native';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Hint } from './Text';

/** Picks one of a list of { value, label, example }. */
export function ListSheet({ title, hint, options, chosen, onChoose, onClose }) {
  function choose(value) {
    onClose();
    onChoose(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {hint && <Hint>{hint}</Hint>}
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label, example }) => (
          <Row
            key={value}
            role="radio"
            isChosen={value === chosen}
            icon={value === chosen ? 'radiobox-marked' : 'radiobox-blank'}
            iconTone={value === chosen ? 'primary' : undefined}
            title={label}
            amount={example}
            onPress={() => choose(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
