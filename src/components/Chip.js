import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, RADIUS, TOUCH_TARGET } from '../constants/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { choiceRoles } from './options';
import { Tap } from './Tap';
import { Hint, Text } from './Text';

/** A chosen chip gets a tick, so that colour is not the only signal. */
export function Chip({ label, icon, iconTone = 'primary', endIcon, isChosen, children, ...props }) {
  const { paint } = useTheme();
  const tone = isChosen ? 'onSecondaryContainer' : 'onSurface';
  const leading = isChosen ? 'check' : icon;
  const colouring = isChosen
    ? [paint.ground('secondaryContainer'), paint.border('secondary')]
    : [paint.ground('surface'), paint.border('outline')];

  return (
    <Tap aria-checked={isChosen} style={styles.target} {...props}>
      <View style={[styles.chip, children && styles.wraps, colouring]}>
        {leading && <Icon name={leading} size="small" tone={isChosen ? tone : iconTone} />}
        <Text variant="labelLarge" tone={tone} style={layout.shrink}>
          {label}
        </Text>
        {children}
        {endIcon && <Icon name={endIcon} size="small" />}
      </View>
    </Tap>
  );
}

/** Chips that wrap, or with `scrolls` stay on one line. */
export function ChipRow({ scrolls, ...props }) {
  const row = <View style={[styles.row, !scrolls && styles.wraps]} {...props} />;
  if (!scrolls) return row;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

/**
 * Chips for { value, label, icon } options. `label` is shown above them; `name` only names the
 * group for screen readers.
 */
export function Choices({ label, name = label, options, chosen, onChoose, scrolls }) {
  const { groupRole, role, isChosen } = choiceRoles(chosen);
  return (
    <View>
      {label && <Hint>{label}</Hint>}
      <ChipRow role={groupRole} aria-label={name} scrolls={scrolls}>
        {options.map(({ value, ...option }) => (
          <Chip
            key={value}
            role={role}
            isChosen={isChosen(value)}
            onPress={() => onChoose(value)}
            {...option}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: GAP.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: GAP.xs,
    minHeight: TOUCH_TARGET - GAP.sm,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: GAP.sm + GAP.xs,
    paddingVertical: GAP.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', columnGap: GAP.sm },
  wraps: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
