import { memo } from 'react';
import { View } from 'react-native';
import { useWording } from '../../contexts/WordingContext';
import { Card } from '../Card';
import { FigureLine } from '../Row';
import { Hint } from '../Text';

export const AroundNow = memo(function AroundNow({ places }) {
  const { t, format } = useWording();
  return (
    <Card title={t('running.aroundNow')}>
      <Hint>{t('running.aroundNowHint')}</Hint>
      {places.map(({ key, average, count }) => (
        <View key={key}>
          <FigureLine label={key} value={format.money(average)} tone="secondary" />
          <Hint>{t('count.trips', { count })}</Hint>
        </View>
      ))}
    </Card>
  );
});
