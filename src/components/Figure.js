import { useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP } from '../constants/theme';
import { useCardWidth } from '../hooks/useCardWidth';
import { LiveText, Text } from './Text';

const LARGEST_FIRST = [
  'displaySmall',
  'headlineMedium',
  'headlineSmall',
  'titleLarge',
  'titleMedium',
];
const CHARACTER_EMS = 0.58;
const LARGE_TEXT = 1.5;

/**
 * An amount in its `variant`, or a smaller one where large text would break it across lines.
 * `reservedWidth` is the part of the card's width that other content on the same line takes.
 */
export function Figure({ variant, isLive, reservedWidth = 0, children, ...props }) {
  const { fonts } = useTheme();
  const uncappedFontScale = Math.max(LARGE_TEXT, useWindowDimensions().fontScale);
  const fontScale = Math.min(uncappedFontScale, props.maxFontSizeMultiplier ?? Infinity);
  const availableWidth = useCardWidth() - GAP.sm - reservedWidth;
  const maxFontSize = availableWidth / (children.length * CHARACTER_EMS * fontScale);
  const fittingVariant = LARGEST_FIRST.slice(LARGEST_FIRST.indexOf(variant)).find(
    (candidate) => fonts[candidate].fontSize <= maxFontSize,
  );
  const TextComponent = isLive ? LiveText : Text;

  return (
    <TextComponent variant={fittingVariant ?? 'titleSmall'} {...props}>
      {children}
    </TextComponent>
  );
}
