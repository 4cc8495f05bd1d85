import { memo } from 'react';
import { StyleSheet, TouchableHighlight, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CURRENCIES } from '../../constants/currencies';
import { GAP, GRID_TEXT_GROWTH, RADIUS } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/** Not `Tap`: Pressable delays `onPressOut` by up to 130 ms, into the next key's press. */
function Key({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <TouchableHighlight
      accessibilityRole="button"
      underlayColor={colors.primaryContainer}
      activeOpacity={1}
      delayPressIn={0}
      style={[styles.key, style]}
      {...props}
    />
  );
}

/**
 * `onActiveKeyChange` gets a key on touch-down, and null when that touch ends. `onKeyPress` gets it
 * on release, unless the touch left the key or became a scroll.
 */
export const Keypad = memo(function Keypad({ keyHeight, onActiveKeyChange, onKeyPress, onAdd }) {
  const { colors, paint } = useTheme();
  const { t, currency, decimalMark } = useWording();
  const rows = [...DIGIT_ROWS, ['0', CURRENCIES[currency].digits ? '.' : '00']];
  const inputKeyStyle = [
    { minHeight: keyHeight },
    paint.ground('surface'),
    paint.border('outlineVariant'),
  ];
  const getKeyHandlers = (key) => ({
    onPressIn: () => onActiveKeyChange(key),
    onPressOut: () => onActiveKeyChange(null),
    onPress: () => onKeyPress(key),
  });

  return (
    <View style={styles.row}>
      <View style={styles.digits}>
        {rows.map((keys) => (
          <View key={keys[0]} style={styles.row}>
            {keys.map((key) => (
              <Key
                key={key}
                aria-label={key === '.' ? t('running.decimalPoint') : undefined}
                style={[layout.fill, inputKeyStyle]}
                {...getKeyHandlers(key)}
              >
                <Text variant="headlineSmall" maxFontSizeMultiplier={GRID_TEXT_GROWTH}>
                  {key === '.' ? decimalMark : key}
                </Text>
              </Key>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.commands}>
        <Key aria-label={t('running.erase')} style={inputKeyStyle} {...getKeyHandlers('erase')}>
          <Icon name="backspace-outline" />
        </Key>
        <Key
          onPress={onAdd}
          underlayColor={colors.secondaryPressed}
          style={[layout.fill, paint.ground('secondary'), paint.border('secondary')]}
        >
          <View style={styles.addLabel}>
            <Icon name="plus" tone="onSecondary" />
            <Text
              variant="titleSmall"
              tone="onSecondary"
              centered
              maxFontSizeMultiplier={GRID_TEXT_GROWTH}
            >
              {t('running.addFare')}
            </Text>
          </View>
        </Key>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP.xs },
  digits: { flex: 7, gap: GAP.xs },
  commands: { flex: 3, gap: GAP.xs },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  addLabel: { alignItems: 'center', alignSelf: 'stretch' },
});
