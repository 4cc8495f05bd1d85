import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Ignores touches on `children` for DOUBLE_TAP_TIMEOUT_MS after they mount or regain focus, so that
 * the second tap of a double tap does not press a button that replaced the first one.
 */
export function DoubleTapGuard({ children }) {
  const [isBlocked, setIsBlocked] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timeoutId);
        setIsBlocked(true);
      };
    }, []),
  );

  // Without `collapsable={false}`, unblocking would flatten the view and reparent `children`.
  return (
    <View collapsable={false} style={isBlocked && styles.blocked}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'none' } });
