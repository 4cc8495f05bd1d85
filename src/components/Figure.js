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

/** An amount in its `variant`, or a smaller one where large text would break it across lines. */
export function Figure({ variant, isLive, children, ...props }) {
  const { fonts } = useTheme();
  const growth = Math.max(LARGE_TEXT, useWindowDimensions().fontScale);
  const room = (useCardWidth() - GAP.sm) / (children.length * CHARACTER_EMS * growth);
  const fitting = LARGEST_FIRST.slice(LARGEST_FIRST.indexOf(variant)).find(
    (candidate) => fonts[candidate].fontSize <= room,
  );
  const Words = isLive ? LiveText : Text;

  return (
    <Words variant={fitting ?? 'titleSmall'} {...props}>
      {children}
    </Words>
  );
}
