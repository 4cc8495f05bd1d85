import { StyleSheet, View } from 'react-native';
import { GAP } from '../constants/theme';
import { useWording } from '../contexts/WordingContext';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

export function EmptyState({ icon, message, children }) {
  return (
    <View style={styles.empty}>
      {icon ? <Icon name={icon} size="large" tone="outline" /> : <Spinner size="large" />}
      <Text tone="onSurfaceVariant" centered>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** Stands in for figures that would be wrong until the older months have been read. */
export function StillLoading() {
  const { t } = useWording();
  return <EmptyState message={t('common.loading')} />;
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: GAP.sm, paddingVertical: GAP.md },
});
