import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, RADIUS } from '../constants/theme';
import { useCardWidth } from '../hooks/useCardWidth';
import { Figure } from './Figure';
import { Tap } from './Tap';
import { Hint, Text } from './Text';

/**
 * A label over its figure. Two share a row until a figure needs more room. `phrase` stands in
 * where there are words instead of a figure.
 */
export function Tile({ label, value, phrase, caption, tone = 'primary', onPress }) {
  const { paint } = useTheme();
  const words = { maxWidth: (useCardWidth() - GAP.sm) / 2 - 2 * GAP.xs - 2 };
  const Frame = onPress ? Tap : View;
  const colouring = [paint.ground('surface'), paint.border('outlineVariant')];

  return (
    <Frame
      accessible
      aria-label={[label, value, phrase, caption].filter(Boolean).join(', ')}
      style={[styles.tile, colouring]}
      {...(onPress ? { onPress } : { role: 'group' })}
    >
      <Hint centered style={words}>
        {label}
      </Hint>
      {value && (
        <Figure variant="titleLarge" tone={tone} centered>
          {value}
        </Figure>
      )}
      {phrase && (
        <Text variant="titleSmall" tone={tone} centered style={[styles.phrase, words]}>
          {phrase}
        </Text>
      )}
      {caption && (
        <Hint variant="bodySmall" centered style={words}>
          {caption}
        </Hint>
      )}
    </Frame>
  );
}

export const Tiles = ({ children }) => <View style={styles.tiles}>{children}</View>;

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP.sm, columnGap: '2%' },
  tile: {
    flexGrow: 1,
    minWidth: '48.9%',
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: GAP.xs,
    paddingVertical: GAP.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  phrase: { paddingVertical: GAP.xs },
});
