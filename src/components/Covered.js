import { View } from 'react-native';
import { layout } from './layout';

/** Keeps screen readers and the keyboard out of what a sheet or a dialog covers. */
export function Covered({ isCovered, children }) {
  // If it could be flattened, each change would move all its children to another native view.
  return (
    <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={layout.fill}>
      {children}
    </View>
  );
}
