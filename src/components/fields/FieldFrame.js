import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Hint } from '../Text';

export function FieldError({ message }) {
  useAnnouncement(message);
  return (
    Boolean(message) && (
      <Hint tone="error" role="alert">
        {message}
      </Hint>
    )
  );
}

/** The label stands above the field, where it can wrap; the error or the hint stands below. */
export function FieldFrame({ label, error, hint, isPaired, children }) {
  return (
    <View style={[styles.field, isPaired && styles.paired]}>
      <Hint aria-hidden>{label}</Hint>
      {children}
      {error ? <FieldError message={error} /> : Boolean(hint) && <Hint>{hint}</Hint>}
    </View>
  );
}

/** Two `isPaired` fields side by side, or stacked on a narrow phone. */
export const FieldPair = ({ children }) => <View style={styles.pair}>{children}</View>;

const NARROWEST_FIELD = 144;

const styles = StyleSheet.create({
  field: { gap: GAP.xs },
  paired: { flexGrow: 1, flexBasis: NARROWEST_FIELD },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
});
