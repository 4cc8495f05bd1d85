import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../constants/theme';
import { useWording } from '../contexts/WordingContext';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export const SafetyReminder = memo(function SafetyReminder() {
  const { t } = useWording();
  return (
    <View style={styles.reminder}>
      <Icon name="car-brake-parking" tone="tertiary" size="small" />
      <Text variant="bodyMedium" tone="tertiary" style={layout.shrink}>
        {t('safety.reminder')}
      </Text>
    </View>
  );
});

const POINTS = {
  parked: 'car-brake-parking',
  law: 'scale-balance',
  reference: 'information-outline',
};

export function SafetyNotice() {
  const { t } = useWording();
  return (
    <Card title={t('safety.title')}>
      {Object.entries(POINTS).map(([point, icon]) => (
        <View key={point} style={styles.point}>
          <Icon name={icon} tone="tertiary" />
          <Text style={layout.fill}>{t(`safety.${point}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  reminder: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP.xs },
  point: { flexDirection: 'row', gap: GAP.sm + GAP.xs },
});
