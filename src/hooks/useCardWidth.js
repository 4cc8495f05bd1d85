import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, GAP } from '../constants/theme';

/** The width inside a card. It is known before layout, so what depends on it is drawn once. */
export function useCardWidth() {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 4 * GAP.md;
}
