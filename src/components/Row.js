import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { GAP, TOUCH_TARGET } from '../constants/theme';
import { Figure } from './Figure';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tap } from './Tap';
import { Hint, Text } from './Text';

function RowContent({ icon, iconTone, leading, title, description, note, amount }) {
  return (
    <>
      {leading ?? (icon && <Icon name={icon} tone={iconTone} />)}
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text style={layout.shrink}>{title}</Text>
          {amount && (
            <Text variant="titleMedium" style={layout.pushRight}>
              {amount}
            </Text>
          )}
        </View>
        {Boolean(description) && <Hint>{description}</Hint>}
        {Boolean(note) && <Hint numberOfLines={2}>{note}</Hint>}
      </View>
    </>
  );
}

/** A list row: an icon, a title over its description, and an amount or a chevron. */
export function Row({ onPress, role, isChosen, ...content }) {
  return (
    <Tap onPress={onPress} role={role} aria-checked={isChosen} style={styles.row}>
      <RowContent {...content} />
      {!content.amount && !role && <Icon name="chevron-right" />}
    </Tap>
  );
}

/** The whole row toggles under a thumb; screen readers get just the switch. */
export function SwitchRow({ isOn, onToggle, ...content }) {
  return (
    <View style={layout.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onToggle(!isOn)}
        style={[styles.row, layout.fill]}
      >
        <RowContent {...content} />
      </Pressable>
      <Switch accessibilityLabel={content.title} value={isOn} onValueChange={onToggle} />
    </View>
  );
}

/** One line of a sum: a label at the left and its figure at the right. */
export function FigureLine({ label, value, isTotal, tone }) {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={layout.spread}>
      <Text variant={isTotal ? 'titleMedium' : 'bodyLarge'} style={layout.shrink}>
        {label}
      </Text>
      <Figure variant={isTotal ? 'titleLarge' : 'titleMedium'} tone={tone} style={layout.pushRight}>
        {value}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm + GAP.xs,
    minHeight: TOUCH_TARGET,
    paddingVertical: GAP.xs,
  },
});
