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
  const { paint } = useTheme();
  const colouring = [paint.ground(ground), paint.shadow];

  return (
    <View style={[styles.card, colouring, style]} role="group" aria-label={title} {...props}>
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
