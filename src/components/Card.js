import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, RADIUS } from '../constants/theme';
import { layout } from './layout';
import { Text } from './Text';

export const Heading = (props) => (
  <Text variant="titleMedium" role="heading" aria-level={2} style={layout.shrink} {...props} />
);

/** `aside` stands at the right of the title. */
export function Card({ title, aside, ground = 'surfaceVariant', style, children, ...props }) {
  const { colors } = useTheme();
  const paint = { backgroundColor: colors[ground], boxShadow: colors.cardShadow };

  return (
    <View style={[styles.card, paint, style]} role="group" aria-label={title} {...props}>
      {title && (
        <View style={layout.spread}>
          <Heading>{title}</Heading>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.md, gap: GAP.sm, borderRadius: RADIUS.card },
});
