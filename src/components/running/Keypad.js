import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CURRENCIES } from '../../constants/currencies';
import { GAP, GRID_TEXT_GROWTH, RADIUS } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export const Keypad = memo(function Keypad({ keyHeight, onKey, onAdd }) {
  const { colors, paint } = useTheme();
  const { t, currency, decimalMark } = useWording();
  const rows = [...DIGIT_ROWS, ['0', CURRENCIES[currency].digits ? '.' : '00']];
  const plain = {
    minHeight: keyHeight,
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };

  return (
    <View style={styles.row}>
      <View style={styles.digits}>
        {rows.map((keys) => (
          <View key={keys[0]} style={styles.row}>
            {keys.map((key) => (
              <Tap
                key={key}
                aria-label={key === '.' ? t('running.decimalPoint') : undefined}
                onPress={() => onKey(key)}
                style={[styles.key, styles.grows, plain]}
              >
                <Text variant="headlineSmall" maxFontSizeMultiplier={GRID_TEXT_GROWTH}>
                  {key === '.' ? decimalMark : key}
                </Text>
              </Tap>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.commands}>
        <Tap
          aria-label={t('running.erase')}
          onPress={() => onKey('erase')}
          style={[styles.key, plain]}
        >
          <Icon name="backspace-outline" />
        </Tap>
        <Tap
          onPress={onAdd}
          style={[styles.key, styles.grows, paint.ground('secondary'), paint.border('secondary')]}
        >
          <Icon name="plus" tone="onSecondary" />
          <Text
            variant="titleSmall"
            tone="onSecondary"
            centered
            maxFontSizeMultiplier={GRID_TEXT_GROWTH}
          >
            {t('running.addFare')}
          </Text>
        </Tap>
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
    paddingHorizontal: GAP.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  grows: { flex: 1 },
});
